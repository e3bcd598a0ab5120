import type { ReactNode } from 'react';

import { useMergeAnnouncement, useQueueAnnouncement } from '@/hooks/backup/use-backup-announcements';
import { useBackupTriggers } from '@/hooks/backup/use-backup-triggers';
import { useSearchIndexCompaction } from '@/hooks/jokes/use-search-index-compaction';

import { useMergeToast } from './use-merge-toast';
import { useQueuedBackupHandler } from './use-queued-backup-handler';

/** Renders nothing. It is a component so that its subscriptions re-render nothing else. */
export function AutomaticBackup(): ReactNode {
  useBackupTriggers(useSearchIndexCompaction());
  useQueueAnnouncement(useQueuedBackupHandler());
  useMergeAnnouncement(useMergeToast());
  return null;
}
