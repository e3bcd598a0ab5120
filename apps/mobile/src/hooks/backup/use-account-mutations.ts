import type { CodeRequest } from '@/data/backup/backup-store';

import { useBackupMutation, type BackupMutation } from './use-backup-mutation';

export function useRequestCode(): BackupMutation<string, CodeRequest> {
  return useBackupMutation((controller, email: string) => controller.requestCode(email));
}

/** Starts the first backup, or finds the account's existing one, without waiting for it. */
export function useSignIn(): BackupMutation<{ email: string; code: string }> {
  return useBackupMutation(async (controller, { email, code }) => {
    await controller.signIn(email, code);
    void controller.scheduler.handleTrigger('foreground');
  });
}

export function useSignOut(): BackupMutation {
  return useBackupMutation((controller) => controller.signOut());
}

export function useDeleteAccount(): BackupMutation {
  return useBackupMutation((controller) => controller.deleteAccount());
}
