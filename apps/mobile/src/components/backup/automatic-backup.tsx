import type { ReactNode } from 'react';

import { useBackupTriggers } from '@/hooks/backup/use-backup-triggers';
import { useQueueAnnouncement } from '@/hooks/backup/use-queue-announcement';

import { useQueuedBackupHandler } from './use-queued-backup-handler';

/** Draws nothing. It is a component so that its subscriptions re-render nothing else. */
export function AutomaticBackup(): ReactNode {
  useBackupTriggers();
  useQueueAnnouncement(useQueuedBackupHandler());
  return null;
}
