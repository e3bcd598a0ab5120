import { useMutation, type MutationKey, type UseMutationResult } from '@tanstack/react-query';

import type { BackupController } from '@/data/backup/backup-controller';
import { waitForNextPaint } from '@/hooks/ui/next-paint';

import { useBackupController } from './use-backup-controller';

export type BackupMutation<TVariables = void, TResult = void> = UseMutationResult<TResult, Error, TVariables>;

/** Settles only while the user is idle, so that a slow request's toast or sheet never reaches an editor or the stage. */
export function useBackupMutation<TVariables = void, TResult = void>(
  runOperation: (controller: BackupController, variables: TVariables) => Promise<TResult>,
  mutationKey?: MutationKey,
): BackupMutation<TVariables, TResult> {
  const controller = useBackupController();
  return useMutation({
    mutationKey,
    mutationFn: async (variables: TVariables) => {
      // Work on a whole Snapshot blocks the thread, so the busy state is rendered first.
      await waitForNextPaint();
      return runOperation(controller, variables).finally(controller.scheduler.waitUntilIdle);
    },
    // The variables and the result can be a whole Snapshot.
    gcTime: 0,
  });
}
