import type { Joke } from '@setlight/schema';
import { useQueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import type { JokeSummary } from '@/data/jokes/joke-queries';
import { addJokeToSetList, moveSetListItem, removeJokeFromSetList } from '@/data/set-lists/set-list-item-repository';
import { listSetListItems, type SetListItemSummary } from '@/data/set-lists/set-list-queries';
import { runWithoutRefetch } from '@/hooks/database/query-invalidation';
import { useDatabaseMutation } from '@/hooks/database/use-database-mutation';
import { useDatabaseQuery } from '@/hooks/database/use-database-query';
import { useMoveMutation } from '@/hooks/database/use-move-mutation';
import { getAvailableJokesQueryFilters } from '@/hooks/jokes/use-joke-queries';
import { useToaster } from '@/hooks/ui/use-toaster';
import type { MoveRequest } from '@/lib/ordering';

function getItemsKey(setListId: string): QueryKey {
  return ['setListItems', setListId];
}

export function useSetListItems(setListId: string): UseQueryResult<SetListItemSummary[]> {
  return useDatabaseQuery(getItemsKey(setListId), (database) => listSetListItems(database, setListId));
}

/** Returns the function that inserts `joke` at `position`, or last. */
export function useAddSetListItem(setListId: string): (joke: Pick<Joke, 'id' | 'title'>, position?: number) => void {
  const queryClient = useQueryClient();
  const { mutate } = useDatabaseMutation((database, { jokeId, position }: { jokeId: string; position?: number }) => {
    const filters = getAvailableJokesQueryFilters(setListId);
    runWithoutRefetch(filters, () => addJokeToSetList(database, { setListId, jokeId, position }));
    queryClient.setQueriesData<JokeSummary[]>(filters, (jokes) => jokes?.filter((joke) => joke.id !== jokeId));
  });

  return (joke, position) =>
    mutate(
      { jokeId: joke.id, position },
      { onSuccess: () => AccessibilityInfo.announceForAccessibility(`Added ${joke.title}`) },
    );
}

export function useMoveSetListItem(setListId: string): (request: MoveRequest) => void {
  return useMoveMutation(getItemsKey(setListId), (database, request) => moveSetListItem(database, setListId, request));
}

/** Returns the function that removes `item` and offers Undo. It rejects if the write fails. */
export function useRemoveSetListItem(setListId: string): (item: SetListItemSummary) => Promise<void> {
  const { displayToast } = useToaster();
  const { mutateAsync } = useDatabaseMutation(removeJokeFromSetList);
  const addItem = useAddSetListItem(setListId);

  return async ({ jokeId, title, position }) => {
    await mutateAsync({ setListId, jokeId });
    displayToast({
      message: `Removed “${title}”`,
      action: { label: 'Undo', onPress: () => addItem({ id: jokeId, title }, position) },
    });
  };
}
