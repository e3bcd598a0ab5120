import { useQueryClient, type QueryKey } from '@tanstack/react-query';

import type { Database } from '@/data/database/database';
import { moveItem, type MoveRequest } from '@/lib/ordering';

import { getDatabaseQueryKey } from './query-client';
import { runWithoutRefetch } from './query-invalidation';
import { useDatabaseMutation } from './use-database-mutation';

/** Reorders the array cached under `listKey` at once, then runs `write`, and rolls back if it fails. */
export function useMoveMutation(
  listKey: QueryKey,
  write: (database: Database, request: MoveRequest) => void,
): (request: MoveRequest) => void {
  const queryClient = useQueryClient();
  const { mutate } = useDatabaseMutation(write);

  return (request) => {
    const queryKey = getDatabaseQueryKey(listKey);
    queryClient.setQueryData<{ id: string }[]>(queryKey, (items) => items && moveItem(items, request));
    mutate(request, { onError: () => void queryClient.invalidateQueries({ queryKey }) });
  };
}

/** `useMoveMutation` for a list whose rows do not contain their positions, and so need not be read again. */
export function useLongListMoveMutation(
  listKey: QueryKey,
  write: (database: Database, request: MoveRequest) => void,
): (request: MoveRequest) => void {
  const filters = { queryKey: getDatabaseQueryKey(listKey), exact: true };
  return useMoveMutation(listKey, (database, request) => runWithoutRefetch(filters, () => write(database, request)));
}
