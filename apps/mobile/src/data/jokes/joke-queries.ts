import type { Joke, JokeStatus } from '@setlight/schema';
import { and, asc, count, countDistinct, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { inIdList } from '@/data/database/in-id-list';
import { definePreparedQuery } from '@/data/database/prepared-query';
import { prepareRowsQuery } from '@/data/database/read-rows';
import { jokes, jokeTexts, jokeTopics, setListItems, setLists } from '@/data/database/tables';
import { getCurrentTimestamp } from '@/data/database/timestamps';
import type { JokeSortOrder } from '@/lib/jokes/joke-sort-order';
import { NO_ROW_LIMIT } from '@/lib/row-limit';

import {
  buildFilterCondition,
  listPlaceholderNames,
  resolveFilterValues,
  type JokeFilter,
  type PlaceholderName,
} from './joke-filter';
import { selectLastPerformedAt } from './joke-history-queries';

export interface JokeSummary extends Pick<Joke, 'id' | 'title' | 'status' | 'durationSec'> {
  notesPreview: string;
  /** Selected only for the sort order of this name. Null if the joke was never performed. */
  lastPerformedAt?: string | null;
}

export type JokeCounts = Record<JokeStatus | 'all', number>;

const getListQuery = definePreparedQuery((database, placeholderNames: PlaceholderName[], sortOrder: JokeSortOrder) => {
  const { orm } = database;
  const isSortedByPerformance = sortOrder === 'lastPerformedAt';
  const lastPerformedAt = (isSortedByPerformance ? selectLastPerformedAt(database) : sql<null>`null`).as(
    'last_performed_at',
  );
  const isUntimed = eq(jokes.durationSec, 0);
  const sortTerms: Record<JokeSortOrder, SQL[]> = {
    manual: [],
    updatedAt: [desc(jokes.updatedAt)],
    title: [asc(jokes.titleKey)],
    duration: [asc(isUntimed), asc(jokes.durationSec)],
    lastPerformedAt: [asc(lastPerformedAt)],
  };

  // Sorting row ids alone is several times faster when the last rows come first, as new jokes do.
  const sortedJokes = orm
    .select({ rowId: jokes.rowId, lastPerformedAt })
    .from(jokes)
    .where(buildFilterCondition(database, placeholderNames))
    .orderBy(...sortTerms[sortOrder], jokes.sortIndex)
    .limit(sql.placeholder('rowLimit'))
    .as('sorted_jokes');

  const query = orm
    .select({
      id: jokes.id,
      title: jokes.title,
      status: jokes.status,
      durationSec: jokes.durationSec,
      notesPreview: jokes.notesPreview,
      ...(isSortedByPerformance && { lastPerformedAt: sortedJokes.lastPerformedAt }),
    })
    .from(sortedJokes)
    // SQLite never reorders a cross join, so the rows keep the order of `sortedJokes`.
    .crossJoin(jokes)
    .where(eq(jokes.rowId, sortedJokes.rowId));
  return prepareRowsQuery(database, query);
});

const getCountQuery = definePreparedQuery((database, placeholderNames: PlaceholderName[]) =>
  database.orm
    .select({ all: count(), solid: sql<number>`count(*) filter (where ${eq(jokes.status, 'solid')})` })
    .from(jokes)
    .where(buildFilterCondition(database, placeholderNames))
    .prepare(),
);

/** Lists the live jokes that match `filter`. Jokes that are equal in `sortOrder` keep the user's order. */
export function listJokes(
  database: Database,
  filter: JokeFilter = {},
  sortOrder: JokeSortOrder = 'manual',
  rowLimit = NO_ROW_LIMIT,
): JokeSummary[] {
  const values = resolveFilterValues(database, filter);
  const query = getListQuery(database, listPlaceholderNames(values), sortOrder);
  return query.all({ ...values, rowLimit, now: getCurrentTimestamp() });
}

export function countJokesByStatus(database: Database, filter: Omit<JokeFilter, 'status'> = {}): JokeCounts {
  const values = resolveFilterValues(database, filter);
  const { all = 0, solid = 0 } = getCountQuery(database, listPlaceholderNames(values)).get(values) ?? {};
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
    .innerJoin(jokeTexts, eq(jokeTexts.jokeRowId, jokes.rowId))
    .where(eq(jokes.id, id))
    .get();
  if (!row) return null;

  const { rowId, titleKey, notesPreview, ...columns } = row.joke;
  const topicRows = orm
    .select()
    .from(jokeTopics)
    .where(eq(jokeTopics.jokeRowId, rowId))
    .orderBy(jokeTopics.position)
    .all();
  return { ...columns, notes: row.notes, topics: topicRows.map((topicRow) => topicRow.name) };
}
