import { usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useActivePerformance } from '@/hooks/stage/use-active-performance';
import { usePerformanceCommand } from '@/hooks/stage/use-performance-command';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { getStoppedDurationSec, type PerformancePlan } from '@/lib/stage/active-performance';

import { SaveDurationSheet } from './save-duration-sheet';

/**
 * Asks what to do with a stopped timer, also after a relaunch. An attempt to leave during a performance counts as a
 * stop, unless `isLocked`.
 */
export function useStopConfirmation(plan: PerformancePlan, isLocked: boolean): void {
  const performance = useActivePerformance();
  const runCommand = usePerformanceCommand();
  const openSheet = useOpenSheet();

  usePreventRemove(performance !== null, () => {
    if (!isLocked) runCommand((controller) => controller.stop(Date.now()));
  });

  const openConfirmation = useEffectEvent((durationSec: number) => {
    openSheet(
      <SaveDurationSheet
        plan={plan}
        durationSec={durationSec}
        onSave={(closeSheet) => runCommand((controller) => controller.save().then(closeSheet))}
        onDiscard={() => runCommand((controller) => controller.discard())}
        onCancel={() => runCommand((controller) => controller.cancelStop())}
      />,
    );
  });

  const stoppedDurationSec = performance && getStoppedDurationSec(performance);
  useEffect(() => {
    if (stoppedDurationSec !== null) openConfirmation(stoppedDurationSec);
  }, [stoppedDurationSec]);
}
