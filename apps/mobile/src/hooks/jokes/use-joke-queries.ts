import type { QueryKey, UseQueryResult } from '@tanstack/react-query';

import {
  countJokesByStatus,
  countSetListsWithJoke,
  listJokes,
  type JokeCounts,
  type JokeFilter,
  type JokeSummary,
} from '@/data/jokes/joke-queries';
import { listTopics, type TopicSummary } from '@/data/jokes/topic-queries';
import { useDatabaseQuery } from '@/hooks/database/use-database-query';

export function getJokeListKey(filter: JokeFilter): QueryKey {
  return ['jokes', filter];
}

export function useJokeList(filter: JokeFilter): UseQueryResult<JokeSummary[]> {
  return useDatabaseQuery(getJokeListKey(filter), (database) => listJokes(database, filter));
}

export function useJokeCounts(filter: Omit<JokeFilter, 'status'>): UseQueryResult<JokeCounts> {
  return useDatabaseQuery(['jokeCounts', filter], (database) => countJokesByStatus(database, filter));
}

export function useJokeSetListCount(jokeId: string): UseQueryResult<number> {
  return useDatabaseQuery(['jokeSetListCount', jokeId], (database) => countSetListsWithJoke(database, jokeId));
}

export function useTopics(): UseQueryResult<TopicSummary[]> {
  return useDatabaseQuery(['topics'], listTopics);
}
