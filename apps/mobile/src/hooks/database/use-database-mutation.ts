import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Database } from '@/data/database/database';
import { useBlockingMutation } from '@/hooks/ui/use-blocking-mutation';
import { useToaster } from '@/hooks/ui/use-toaster';

import { useDatabase } from './use-database';

const WRITE_ERROR_MESSAGE = 'Couldn’t save that. Check that this device has free space.';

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
      displayToast({ tone: 'error', message: WRITE_ERROR_MESSAGE });
    },
  });
}

/** `useDatabaseMutation` for a write to any number of records. The caller displays progress while it is pending. */
export function useBulkDatabaseMutation<TVariables, TResult>(
  write: (database: Database, variables: TVariables) => TResult,
): DatabaseMutation<TVariables, TResult> {
  const database = useDatabase();
  return useBlockingMutation({
    run: (variables: TVariables) => write(database, variables),
    errorMessage: WRITE_ERROR_MESSAGE,
  });
}
