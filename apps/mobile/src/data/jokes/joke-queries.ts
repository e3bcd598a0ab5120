import type { Joke, JokeStatus } from '@setlight/schema';
import {
  and,
  asc,
  between,
  count,
  countDistinct,
  desc,
  eq,
  inArray,
  isNull,
  notInArray,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { inIdList } from '@/data/database/in-id-list';
import { readRows } from '@/data/database/read-rows';
import { jokes, jokeTexts, jokeTopics, setListItems, setLists } from '@/data/database/tables';
import type { JokeSortOrder } from '@/lib/jokes/joke-sort-order';
import { NO_ROW_LIMIT } from '@/lib/row-limit';
import { normalizeSearchText } from '@/lib/search-text';

import { selectLastPerformedAt } from './joke-history-queries';
import { buildSearchCondition } from './joke-search';
import { selectJokeIdsWithTopic } from './topic-queries';

export interface JokeSummary extends Pick<Joke, 'id' | 'title' | 'status' | 'durationSec'> {
  notesPreview: string;
  /** Selected only for the sort order of this name. Null if the joke was never performed. */
  lastPerformedAt?: string | null;
}

export interface JokeFilter {
  searchText?: string;
  status?: JokeStatus;
  /** Matched ignoring case. */
  topic?: string;
  /** Omits longer jokes, and untimed ones. */
  maxDurationSec?: number;
  /** Omits the jokes of this set list, which leaves its available jokes. */
  excludedSetListId?: string;
}

export type JokeCounts = Record<JokeStatus | 'all', number>;

function buildFilterConditions(database: Database, filter: JokeFilter): SQL[] {
  const { orm } = database;
  const conditions = [isNull(jokes.deletedAt)];
  if (filter.status) conditions.push(eq(jokes.status, filter.status));
  if (filter.maxDurationSec !== undefined) conditions.push(between(jokes.durationSec, 1, filter.maxDurationSec));
  if (filter.topic) conditions.push(inArray(jokes.id, selectJokeIdsWithTopic(database, filter.topic)));

  const searchText = normalizeSearchText(filter.searchText ?? '').trim();
  if (searchText) conditions.push(buildSearchCondition(database, searchText));

  if (filter.excludedSetListId) {
    const isInSetList = eq(setListItems.setListId, filter.excludedSetListId);
    conditions.push(
      notInArray(jokes.id, orm.select({ id: setListItems.jokeId }).from(setListItems).where(isInSetList)),
    );
  }
  return conditions;
}

/** Lists the live jokes that match `filter`. Jokes that are equal in `sortOrder` keep the user's order. */
export function listJokes(
  database: Database,
  filter: JokeFilter = {},
  sortOrder: JokeSortOrder = 'manual',
  rowLimit = NO_ROW_LIMIT,
): JokeSummary[] {
  const lastPerformedAt = selectLastPerformedAt(database).as('last_performed_at');
  const isUntimed = eq(jokes.durationSec, 0);
  const sortTerms: Record<JokeSortOrder, SQL[]> = {
    manual: [],
    updatedAt: [desc(jokes.updatedAt)],
    title: [asc(jokes.titleKey)],
    duration: [asc(isUntimed), asc(jokes.durationSec)],
    lastPerformedAt: [asc(lastPerformedAt)],
  };

  const query = database.orm
    .select({
      id: jokes.id,
      title: jokes.title,
      status: jokes.status,
      durationSec: jokes.durationSec,
      notesPreview: jokes.notesPreview,
      ...(sortOrder === 'lastPerformedAt' && { lastPerformedAt }),
    })
    .from(jokes)
    .where(and(...buildFilterConditions(database, filter)))
    .orderBy(...sortTerms[sortOrder], jokes.sortIndex)
    .limit(rowLimit);
  return readRows(database, query);
}

export function countJokesByStatus(database: Database, filter: Omit<JokeFilter, 'status'> = {}): JokeCounts {
  const { all = 0, solid = 0 } =
    database.orm
      .select({ all: count(), solid: sql<number>`count(*) filter (where ${eq(jokes.status, 'solid')})` })
      .from(jokes)
      .where(and(...buildFilterConditions(database, filter)))
      .get() ?? {};
  return { all, solid, working: all - solid };
}

/** Counts the live set lists that contain any of the jokes. */
export function countSetListsWithJokes({ orm }: Database, jokeIds: readonly string[]): number {
  const row = orm
    .select({ setListCount: countDistinct(setLists.id) })
    .from(setListItems)
    .innerJoin(setLists, eq(setLists.id, setListItems.setListId))
    .where(and(inIdList(setListItems.jokeId, jokeIds), isNull(setLists.deletedAt)))
    .get();
  return row?.setListCount ?? 0;
}

/** Returns the joke, live or deleted, or null if it is purged or never existed. */
export function findJoke({ orm }: Database, id: string): Joke | null {
  const row = orm
    .select({ joke: jokes, notes: jokeTexts.notes })
    .from(jokes)
    .innerJoin(jokeTexts, eq(jokeTexts.jokeId, jokes.id))
    .where(eq(jokes.id, id))
    .get();
  if (!row) return null;

  const topicRows = orm.select().from(jokeTopics).where(eq(jokeTopics.jokeId, id)).orderBy(jokeTopics.position).all();
  const { titleKey, notesPreview, ...columns } = row.joke;
  return { ...columns, notes: row.notes, topics: topicRows.map((topicRow) => topicRow.name) };
}
