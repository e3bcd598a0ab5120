import { jokeInputSchema, type Joke, type JokeInput, type JokeStatus } from '@setlight/schema';
import { and, eq, isNull, ne } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { inIdList } from '@/data/database/in-id-list';
import { insertRows } from '@/data/database/insert-rows';
import { moveSortedRecord, renumberSortIndexes, reserveFirstSortIndexes } from '@/data/database/sort-indexes';
import { jokes, jokeSearchTexts, jokeTexts, jokeTopics } from '@/data/database/tables';
import { createRecordTimestamps, getCurrentTimestamp, getNextUpdatedAt } from '@/data/database/timestamps';
import { runWrite } from '@/data/database/transaction';
import { updateRecord } from '@/data/database/update-record';
import { removeJokesFromAllSetLists } from '@/data/set-lists/joke-removal';
import type { MoveRequest } from '@/lib/ordering';

import { buildDerivedColumns, buildSearchText, buildTopicRows, insertJokeRows } from './joke-rows';

export interface SetStatusRequest {
  jokeIds: readonly string[];
  status: JokeStatus;
}

/** Inserts the joke first in the user's order. */
export function createJoke(database: Database, input: JokeInput): Joke {
  const joke = {
    ...jokeInputSchema.parse(input),
    ...createRecordTimestamps(),
    id: database.createUuid(),
    sortIndex: 0,
  };
  runWrite(database, () => {
    reserveFirstSortIndexes(database, jokes, 1);
    insertJokeRows(database, [joke]);
  });
  return joke;
}

function getRowId({ orm }: Database, id: string): number {
  const row = orm.select({ rowId: jokes.rowId }).from(jokes).where(eq(jokes.id, id)).get();
  if (!row) throw new Error(`No joke has id ${id}`);
  return row.rowId;
}

export function updateJoke(database: Database, id: string, input: JokeInput): void {
  const { title, notes, status, durationSec, topics } = jokeInputSchema.parse(input);
  const text = { title, notes };
  runWrite(database, () => {
    updateRecord(database, jokes, id, { title, status, durationSec, ...buildDerivedColumns(text) });
    const rowId = getRowId(database, id);
    database.orm.update(jokeTexts).set({ notes }).where(eq(jokeTexts.jokeRowId, rowId)).run();
    database.orm
      .update(jokeSearchTexts)
      .set({ searchText: buildSearchText(text) })
      .where(eq(jokeSearchTexts.jokeRowId, rowId))
      .run();
    database.orm.delete(jokeTopics).where(eq(jokeTopics.jokeRowId, rowId)).run();
    insertRows(database, jokeTopics, buildTopicRows(rowId, topics));
  });
}

export function setJokeDuration(database: Database, { id, durationSec }: Pick<Joke, 'id' | 'durationSec'>): void {
  const changes = { durationSec: jokeInputSchema.shape.durationSec.parse(durationSec) };
  runWrite(database, () => updateRecord(database, jokes, id, changes));
}

export function setJokesStatus(database: Database, { jokeIds, status }: SetStatusRequest): void {
  runWrite(database, () => {
    database.orm
      .update(jokes)
      .set({ status, updatedAt: getNextUpdatedAt(jokes) })
      .where(and(inIdList(jokes.id, jokeIds), ne(jokes.status, status)))
      .run();
  });
}

export function moveJoke(database: Database, request: MoveRequest): void {
  runWrite(database, () => moveSortedRecord(database, jokes, request));
}

export function deleteJokes(database: Database, jokeIds: readonly string[]): void {
  runWrite(database, () => {
    removeJokesFromAllSetLists(database, jokeIds);
    database.orm
      .update(jokes)
      .set({ deletedAt: getCurrentTimestamp(), updatedAt: getNextUpdatedAt(jokes) })
      .where(and(inIdList(jokes.id, jokeIds), isNull(jokes.deletedAt)))
      .run();
    renumberSortIndexes(database, jokes);
  });
}

export function deleteJoke(database: Database, id: string): void {
  deleteJokes(database, [id]);
}
