import type { Joke } from '@setlight/schema';
import { max } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { insertRows } from '@/data/database/insert-rows';
import { definePreparedQuery } from '@/data/database/prepared-query';
import { jokes, jokeTexts, jokeTopics } from '@/data/database/tables';
import { getTopicKey } from '@/lib/jokes/topics';
import { normalizeSearchText } from '@/lib/search-text';
import { getFirstLine, truncateText } from '@/lib/text';

import { insertSearchRows } from './search-index';

// One line of the widest list column.
const MAX_NOTES_PREVIEW_LENGTH = 120;

type JokeText = Pick<Joke, 'title' | 'notes'>;

export function buildDerivedColumns({ title, notes }: JokeText): { titleKey: string; notesPreview: string } {
  return {
    titleKey: normalizeSearchText(title),
    notesPreview: truncateText(getFirstLine(notes), MAX_NOTES_PREVIEW_LENGTH),
  };
}

export function buildSearchText({ title, notes }: JokeText): string {
  return normalizeSearchText(`${title}\n${notes}`);
}

export function buildTopicRows(jokeRowId: number, topics: string[]): (typeof jokeTopics.$inferInsert)[] {
  return topics.map((name, position) => ({ jokeRowId, topicKey: getTopicKey(name), name, position }));
}

const getMaxRowIdQuery = definePreparedQuery(({ orm }) =>
  orm
    .select({ maxRowId: max(jokes.rowId) })
    .from(jokes)
    .prepare(),
);

/** Inserts complete records into the joke tables. The caller owns the transaction and the sort indexes. */
export function insertJokeRows(database: Database, records: Joke[]): void {
  const firstRowId = (getMaxRowIdQuery(database).get()?.maxRowId ?? 0) + 1;
  const jokeRows = records.map((joke, index) => {
    const { notes, topics, ...columns } = joke;
    return { ...columns, ...buildDerivedColumns(joke), rowId: firstRowId + index };
  });
  const textRows = records.map(({ notes }, index) => ({ jokeRowId: firstRowId + index, notes }));
  const searchRows = records.map((joke, index) => ({
    jokeRowId: firstRowId + index,
    searchText: buildSearchText(joke),
  }));
  const topicRows = records.flatMap(({ topics }, index) => buildTopicRows(firstRowId + index, topics));
  insertRows(database, jokes, jokeRows);
  insertRows(database, jokeTexts, textRows);
  insertSearchRows(database, searchRows);
  insertRows(database, jokeTopics, topicRows);
}
