import type { Joke } from '@setlight/schema';

import type { JokeFilter } from '@/data/jokes/joke-filter';
import {
  deleteJoke,
  deleteJokes,
  moveJoke,
  setJokeDuration,
  setJokesStatus,
  type SetStatusRequest,
} from '@/data/jokes/joke-repository';
import { addTopicToJokes, type AddTopicRequest, type AddTopicResult } from '@/data/jokes/topic-repository';
import {
  useBulkDatabaseMutation,
  useDatabaseMutation,
  type DatabaseMutation,
} from '@/hooks/database/use-database-mutation';
import { useLongListMoveMutation } from '@/hooks/database/use-move-mutation';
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
  return useLongListMoveMutation(getJokeListKey(filter, 'manual'), moveJoke);
}
