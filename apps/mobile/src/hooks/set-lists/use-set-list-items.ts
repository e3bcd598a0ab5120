import type { Joke } from '@setlight/schema';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';

import { addJokeToSetList, moveSetListItem, removeJokeFromSetList } from '@/data/set-lists/set-list-item-repository';
import { listSetListItems, type SetListItemSummary } from '@/data/set-lists/set-list-queries';
import { useDatabaseMutation } from '@/hooks/database/use-database-mutation';
import { useDatabaseQuery } from '@/hooks/database/use-database-query';
import { useMoveMutation } from '@/hooks/database/use-move-mutation';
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
  const { mutate } = useDatabaseMutation(addJokeToSetList);
  return (joke, position) =>
    mutate(
      { setListId, jokeId: joke.id, position },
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
