import { useValue } from '@legendapp/state/react';
import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useUserActivity } from '@/hooks/ui/use-user-activity';
import type { MergeSummary } from '@/lib/merge/merge-summary';

import { useBackupController } from './use-backup-controller';
import { useBackupState } from './use-backup-state';

/** Calls `announceMerge` once with what merges have changed, when the app is visible and the user is idle. */
export function useMergeAnnouncement(announceMerge: (summary: MergeSummary) => void): void {
  const { scheduler, markMergeAnnounced } = useBackupController();
  const { mergeSummary, isBackingUp } = useBackupState();
  const isInForeground = useValue(scheduler.isInForeground$);
  const isIdle = useUserActivity() === 'idle';
  // A manual backup ends with a toast of its own, which would replace this one.
  const isMutating = useIsMutating() > 0;

  const dueSummary = isInForeground && isIdle && !isBackingUp && !isMutating ? mergeSummary : null;

  const handleDueSummary = useEffectEvent((summary: MergeSummary) => {
    // At launch, a tab is the current route until the stage reopens.
    if (!scheduler.isMergeAllowed()) return;
    markMergeAnnounced();
    announceMerge(summary);
  });

  useEffect(() => {
    if (dueSummary) handleDueSummary(dueSummary);
  }, [dueSummary]);
}
