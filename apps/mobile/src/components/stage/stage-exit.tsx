import { useEffect, useEffectEvent, type ReactNode } from 'react';

import type { PerformanceOutcome } from '@/data/stage/performance-outcome';
import { useToaster } from '@/hooks/ui/use-toaster';

import { describeSavedOutcome } from './outcome-message';

interface StageExitProps {
  outcome: PerformanceOutcome;
  onLeave: (showId: string | null) => void;
}

/** Reports `outcome` and calls `onLeave` in an effect, which runs after the stage's `usePreventRemove` unmounts. */
export function StageExit({ outcome, onLeave }: StageExitProps): ReactNode {
  const { displayToast } = useToaster();

  const exitStage = useEffectEvent(() => {
    onLeave(outcome.showId);
    if (outcome.status === 'saved') displayToast({ tone: 'success', message: describeSavedOutcome(outcome) });
    if (outcome.status === 'empty') displayToast({ tone: 'error', message: 'No audio was recorded.' });
  });
  useEffect(() => exitStage(), []);
  return null;
}
