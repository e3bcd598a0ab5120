import { useValue } from '@legendapp/state/react';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useUserActivity } from '@/hooks/ui/use-user-activity';
import type { FailureReason } from '@/lib/backup/backup-error';
import type { MergeSummary } from '@/lib/merge/merge-summary';

import { useBackupController } from './use-backup-controller';
import { useBackupState } from './use-backup-state';

/** Calls `handleValue` with a non-null `value` once the app is visible, the user is idle and no backup is running. */
function useIdleEffect<T>(value: T | null, handleValue: (value: T) => void): void {
  const { scheduler } = useBackupController();
  const { isBackingUp } = useBackupState();
  const isInForeground = useValue(scheduler.isInForeground$);
  const isIdle = useUserActivity() === 'idle';
  const dueValue = isInForeground && isIdle && !isBackingUp ? value : null;

  const handleDueValue = useEffectEvent(handleValue);
  useEffect(() => {
    // At launch, a tab is the current route until the stage reopens, so only the scheduler knows of a performance.
    if (dueValue !== null && scheduler.isMergeAllowed()) handleDueValue(dueValue);
  }, [dueValue, scheduler]);
}

/** Calls `announceFailure` once for each outage of automatic backup. */
export function useQueueAnnouncement(announceFailure: (reason: FailureReason) => void): void {
  const { markQueueAnnounced } = useBackupController();
  const { queueEntry } = useBackupState();
  // A deferred merge is not an outage: it runs as soon as the user is idle.
  const isNewOutage = queueEntry?.isAnnounced === false && queueEntry.reason !== 'mergeDeferred';

  useIdleEffect(isNewOutage ? queueEntry.reason : null, (reason) => {
    void markQueueAnnounced();
    announceFailure(reason);
  });
}

/** Calls `announceMerge` once with what merges have changed. */
export function useMergeAnnouncement(announceMerge: (summary: MergeSummary) => void): void {
  const { markMergeAnnounced } = useBackupController();
  const { mergeSummary } = useBackupState();
  // A manual backup ends with a toast of its own, which would replace this one.
  const isMutating = useIsMutating() > 0;

  useIdleEffect(isMutating ? null : mergeSummary, (summary) => {
    markMergeAnnounced();
    announceMerge(summary);
  });
}
