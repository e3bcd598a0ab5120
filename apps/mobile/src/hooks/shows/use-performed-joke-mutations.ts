import type { Joke, PerformedJoke, SetList } from '@setlight/schema';
import { useQueryClient } from '@tanstack/react-query';

import {
  appendJokeToShow,
  insertPerformedJoke,
  movePerformedJoke,
  removePerformedJoke,
  setPerformedJokeRating,
  setPerformedJokeStart,
} from '@/data/shows/performed-joke-repository';
import type { ShowDetail } from '@/data/shows/show-queries';
import { createJokeInShow, createSetListFromShow } from '@/data/shows/show-workflows';
import { getDatabaseQueryKey } from '@/hooks/database/query-client';
import { useDatabaseMutation, type DatabaseMutation } from '@/hooks/database/use-database-mutation';
import { useToaster } from '@/hooks/ui/use-toaster';
import { moveItem, type MoveRequest } from '@/lib/ordering';

import { getShowDetailKey } from './use-show-queries';

export function useSetJokeRating(): DatabaseMutation<Pick<PerformedJoke, 'id' | 'rating'>> {
  return useDatabaseMutation(setPerformedJokeRating);
}

export function useSetJokeStart(): DatabaseMutation<Pick<PerformedJoke, 'id' | 'startSec'>> {
  return useDatabaseMutation(setPerformedJokeStart);
}

export function useAppendJokeToShow(showId: string): DatabaseMutation<Pick<Joke, 'id' | 'title'>> {
  return useDatabaseMutation((database, joke) => appendJokeToShow(database, showId, joke));
}

export function useCreateJokeInShow(showId: string): DatabaseMutation<string, Joke> {
  return useDatabaseMutation((database, title) => createJokeInShow(database, showId, title));
}

export function useCreateSetListFromShow(): DatabaseMutation<string, SetList> {
  return useDatabaseMutation(createSetListFromShow);
}

/** Reorders the jokes of the cached show at once, and rolls back if the write fails. */
export function useMovePerformedJoke(showId: string): (request: MoveRequest) => void {
  const queryClient = useQueryClient();
  const queryKey = getDatabaseQueryKey(getShowDetailKey(showId));
  const { mutate } = useDatabaseMutation((database, request: MoveRequest) =>
    movePerformedJoke(database, showId, request),
  );

  return (request) => {
    queryClient.setQueryData<ShowDetail>(
      queryKey,
      (show) => show && { ...show, performedJokes: moveItem(show.performedJokes, request) },
    );
    mutate(request, { onError: () => void queryClient.invalidateQueries({ queryKey }) });
  };
}

/** Offers Undo, which also restores the joke's position, rating and start time. */
export function useRemovePerformedJoke(): DatabaseMutation<PerformedJoke> {
  const { displayToast } = useToaster();
  const { mutate: insertJoke } = useDatabaseMutation(insertPerformedJoke);

  return useDatabaseMutation((database, performedJoke) => {
    removePerformedJoke(database, performedJoke);
    displayToast({
      message: `Removed “${performedJoke.title}”`,
      action: { label: 'Undo', onPress: () => insertJoke(performedJoke) },
    });
  });
}
