import { useValue } from '@legendapp/state/react';

import type { LiveBackupState } from '@/data/backup/backup-controller';
import type { BackupState } from '@/data/backup/backup-store';

import { useBackupController } from './use-backup-controller';

export function useBackupState(): BackupState & LiveBackupState {
  const { state$, liveState$ } = useBackupController();
  return useValue(() => ({ ...state$.get(), ...liveState$.get() }));
}
