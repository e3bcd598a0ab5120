import type { Joke } from '@setlight/schema';
import type { QueryFilters, QueryKey, UseQueryResult } from '@tanstack/react-query';

import type { JokeFilter } from '@/data/jokes/joke-filter';
import { listJokeHistory, type JokeHistoryEntry } from '@/data/jokes/joke-history-queries';
import {
  countJokesByStatus,
  countSetListsWithJokes,
  findJoke,
  listJokes,
  type JokeCounts,
  type JokeSummary,
} from '@/data/jokes/joke-queries';
import { listTopics, type TopicSummary } from '@/data/jokes/topic-queries';
import { getDatabaseQueryKey } from '@/hooks/database/query-client';
import { useDatabaseQuery, useLongListQuery } from '@/hooks/database/use-database-query';
import type { JokeSortOrder } from '@/lib/jokes/joke-sort-order';
import { INITIAL_ROW_LIMIT, NO_ROW_LIMIT } from '@/lib/row-limit';

export function getJokeListKey(filter: JokeFilter, sortOrder: JokeSortOrder, rowLimit = NO_ROW_LIMIT): QueryKey {
  return ['jokes', filter, sortOrder, rowLimit];
}

/** Matches the available jokes that the editor of the set list displays, unless the row limit truncated them. */
export function getAvailableJokesQueryFilters(setListId: string): QueryFilters {
  return {
    queryKey: getDatabaseQueryKey(['jokes', { excludedSetListId: setListId }]),
    type: 'active',
    predicate: ({ state }) => Array.isArray(state.data) && state.data.length !== INITIAL_ROW_LIMIT,
  };
}

export function useJokeList(
  filter: JokeFilter,
  sortOrder: JokeSortOrder,
  rowLimit: number,
): UseQueryResult<JokeSummary[]> {
  return useLongListQuery(getJokeListKey(filter, sortOrder, rowLimit), rowLimit, (database) =>
    listJokes(database, filter, sortOrder, rowLimit),
  );
}

export function useJokeCounts(filter: Omit<JokeFilter, 'status'>): UseQueryResult<JokeCounts> {
  return useDatabaseQuery(['jokeCounts', filter], (database) => countJokesByStatus(database, filter));
}

export function useJokeSetListCount(jokeIds: readonly string[]): UseQueryResult<number> {
  return useDatabaseQuery(['jokeSetListCount', jokeIds], (database) => countSetListsWithJokes(database, jokeIds));
}

export function useJoke(jokeId: string): UseQueryResult<Joke | null> {
  return useDatabaseQuery(['joke', jokeId], (database) => findJoke(database, jokeId));
}

export function useJokeHistory(jokeId: string): UseQueryResult<JokeHistoryEntry[]> {
  return useDatabaseQuery(['jokeHistory', jokeId], (database) => listJokeHistory(database, jokeId));
}

export function useTopics(): UseQueryResult<TopicSummary[]> {
  return useDatabaseQuery(['topics'], listTopics);
}
