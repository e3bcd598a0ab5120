import { useValue } from '@legendapp/state/react';
import { useEffect, useEffectEvent } from 'react';

import { readActivePerformance } from '@/data/stage/performance-repository';
import { useDatabase } from '@/hooks/database/use-database';
import { useUserActivity } from '@/hooks/ui/use-user-activity';
import type { FailureReason } from '@/lib/backup-error';

import { useBackupController } from './use-backup-controller';
import { useBackupState } from './use-backup-state';

/** Calls `announceFailure` once for each outage of automatic backup, when the app is visible and the user is idle. */
export function useQueueAnnouncement(announceFailure: (reason: FailureReason) => void): void {
  const database = useDatabase();
  const controller = useBackupController();
  const { queueEntry, isBackingUp } = useBackupState();
  const isInForeground = useValue(controller.scheduler.isInForeground$);
  const isIdle = useUserActivity() === 'idle';

  const isDue = isInForeground && isIdle && !isBackingUp && queueEntry?.isAnnounced === false;
  // A deferred merge is no outage: it runs as soon as the user is idle.
  const dueReason = isDue && queueEntry.reason !== 'mergeDeferred' ? queueEntry.reason : null;

  const handleDueReason = useEffectEvent((reason: FailureReason) => {
    // At launch, a tab is the current route until the stage reopens.
    if (readActivePerformance(database)) return;
    void controller.markQueueAnnounced();
    announceFailure(reason);
  });

  useEffect(() => {
    if (dueReason) handleDueReason(dueReason);
  }, [dueReason]);
}
