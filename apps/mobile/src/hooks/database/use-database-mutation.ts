import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Database } from '@/data/database/database';
import { useToaster } from '@/hooks/ui/use-toaster';

import { useDatabase } from './use-database';

export type DatabaseMutation<TVariables, TResult = void> = UseMutationResult<TResult, Error, TVariables>;

/** Wraps one repository function. A failure shows a toast; a commit refreshes every `useDatabaseQuery`. */
export function useDatabaseMutation<TVariables = void, TResult = void>(
  write: (database: Database, variables: TVariables) => TResult,
): DatabaseMutation<TVariables, TResult> {
  const database = useDatabase();
  const { displayToast } = useToaster();
  return useMutation({
    mutationFn: async (variables: TVariables) => write(database, variables),
    onError: (error) => {
      console.warn('Database write failed', error);
      displayToast({ tone: 'error', message: 'Couldn’t save that. Check that this device has free space.' });
    },
  });
}
