import type { Joke } from '@setlight/schema';

import type { JokeFilter } from '@/data/jokes/joke-queries';
import { deleteJoke, moveJoke, setJokeDuration } from '@/data/jokes/joke-repository';
import { useDatabaseMutation, type DatabaseMutation } from '@/hooks/database/use-database-mutation';
import { useMoveMutation } from '@/hooks/database/use-move-mutation';
import type { MoveRequest } from '@/lib/ordering';

import { getJokeListKey } from './use-joke-queries';

export function useSetJokeDuration(): DatabaseMutation<Pick<Joke, 'id' | 'durationSec'>> {
  return useDatabaseMutation(setJokeDuration);
}

export function useDeleteJoke(): DatabaseMutation<string> {
  return useDatabaseMutation(deleteJoke);
}

/** `filter` identifies the displayed list, which is reordered without waiting for the write. */
export function useMoveJoke(filter: JokeFilter): (request: MoveRequest) => void {
  return useMoveMutation(getJokeListKey(filter), moveJoke);
}
