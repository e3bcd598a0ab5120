import type { JokeStatus } from '@setlight/schema';
import { and, between, eq, inArray, isNull, notInArray, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { inJsonArray } from '@/data/database/in-id-list';
import { jokes, setListItems } from '@/data/database/tables';
import { getTopicKey } from '@/lib/jokes/topics';
import { normalizeSearchText } from '@/lib/search-text';

import { searchJokeRowIds } from './joke-search';
import { selectJokeRowIdsWithTopic } from './topic-queries';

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

export type PlaceholderName = 'status' | 'maxDurationSec' | 'topicKey' | 'excludedSetListId' | 'rowIdsJson';

type FilterValues = Partial<Record<PlaceholderName, string | number>>;

/** Returns the placeholder value of each condition that `filter` sets. */
export function resolveFilterValues(database: Database, filter: JokeFilter): FilterValues {
  const values: FilterValues = {};
  if (filter.status) values.status = filter.status;
  if (filter.maxDurationSec !== undefined) values.maxDurationSec = filter.maxDurationSec;
  if (filter.topic) values.topicKey = getTopicKey(filter.topic);
  if (filter.excludedSetListId) values.excludedSetListId = filter.excludedSetListId;

  const searchText = normalizeSearchText(filter.searchText ?? '').trim();
  if (searchText) values.rowIdsJson = searchJokeRowIds(database, searchText);
  return values;
}

export function listPlaceholderNames(values: FilterValues): PlaceholderName[] {
  return Object.keys(values) as PlaceholderName[];
}

/** Matches the live jokes that pass the condition of each of `placeholderNames`. */
export function buildFilterCondition(database: Database, placeholderNames: PlaceholderName[]): SQL | undefined {
  const excludedRowIds = database.orm
    .select({ rowId: jokes.rowId })
    .from(setListItems)
    .innerJoin(jokes, eq(jokes.id, setListItems.jokeId))
    .where(eq(setListItems.setListId, sql.placeholder('excludedSetListId')));
  const conditions: Record<PlaceholderName, SQL> = {
    status: eq(jokes.status, sql.placeholder('status')),
    maxDurationSec: between(jokes.durationSec, 1, sql.placeholder('maxDurationSec')),
    topicKey: inArray(jokes.rowId, selectJokeRowIdsWithTopic(database, sql.placeholder('topicKey'))),
    excludedSetListId: notInArray(jokes.rowId, excludedRowIds),
    rowIdsJson: inJsonArray(jokes.rowId, sql.placeholder('rowIdsJson')),
  };
  return and(isNull(jokes.deletedAt), ...placeholderNames.map((name) => conditions[name]));
}
