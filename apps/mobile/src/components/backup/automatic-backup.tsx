import type { ReactNode } from 'react';

import { useBackupTriggers } from '@/hooks/backup/use-backup-triggers';
import { useMergeAnnouncement } from '@/hooks/backup/use-merge-announcement';
import { useQueueAnnouncement } from '@/hooks/backup/use-queue-announcement';

import { useMergeToast } from './use-merge-toast';
import { useQueuedBackupHandler } from './use-queued-backup-handler';

/** Draws nothing. It is a component so that its subscriptions re-render nothing else. */
export function AutomaticBackup(): ReactNode {
  useBackupTriggers();
  useQueueAnnouncement(useQueuedBackupHandler());
  useMergeAnnouncement(useMergeToast());
  return null;
}
