import { createContext } from 'react';

import type { BackupController } from '@/data/backup/backup-controller';
import { useRequiredContext } from '@/hooks/platform/use-required-context';

export const BackupControllerContext = createContext<BackupController | null>(null);

export function useBackupController(): BackupController {
  return useRequiredContext(BackupControllerContext, 'BackupControllerContext');
}
