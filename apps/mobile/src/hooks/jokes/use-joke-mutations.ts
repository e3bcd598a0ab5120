import type { Joke } from '@setlight/schema';

import type { JokeFilter } from '@/data/jokes/joke-queries';
import {
  deleteJoke,
  deleteJokes,
  moveJoke,
  setJokeDuration,
  setJokesStatus,
  type SetStatusRequest,
} from '@/data/jokes/joke-repository';
import { addTopicToJokes, type AddTopicRequest, type AddTopicResult } from '@/data/jokes/topic-repository';
import { getDatabaseQueryKey } from '@/hooks/database/query-client';
import { runWithoutRefetch } from '@/hooks/database/query-invalidation';
import {
  useBulkDatabaseMutation,
  useDatabaseMutation,
  type DatabaseMutation,
} from '@/hooks/database/use-database-mutation';
import { useMoveMutation } from '@/hooks/database/use-move-mutation';
import type { MoveRequest } from '@/lib/ordering';

import { getJokeListKey } from './use-joke-queries';

export function useSetJokeDuration(): DatabaseMutation<Pick<Joke, 'id' | 'durationSec'>> {
  return useDatabaseMutation(setJokeDuration);
}

export function useSetJokesStatus(): DatabaseMutation<SetStatusRequest> {
  return useBulkDatabaseMutation(setJokesStatus);
}

export function useAddTopicToJokes(): DatabaseMutation<AddTopicRequest, AddTopicResult> {
  return useBulkDatabaseMutation(addTopicToJokes);
}

export function useDeleteJoke(): DatabaseMutation<string> {
  return useDatabaseMutation(deleteJoke);
}

export function useDeleteJokes(): DatabaseMutation<readonly string[]> {
  return useBulkDatabaseMutation(deleteJokes);
}

/** `filter` identifies the displayed list, which is reordered without waiting for the write. */
export function useMoveJoke(filter: JokeFilter): (request: MoveRequest) => void {
  const listKey = getJokeListKey(filter, 'manual');
  const displayedList = { queryKey: getDatabaseQueryKey(listKey), exact: true };
  return useMoveMutation(listKey, (database, request) =>
    runWithoutRefetch(displayedList, () => moveJoke(database, request)),
  );
}
