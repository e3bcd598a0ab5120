import type { Show } from '@setlight/schema';
import { usePreventRemove } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useActivePerformance } from '@/hooks/stage/use-active-performance';
import { usePerformanceCommand } from '@/hooks/stage/use-performance-command';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { useToaster } from '@/hooks/ui/use-toaster';
import { getStoppedDurationSec } from '@/lib/active-performance';
import { formatDuration } from '@/lib/duration';

import { SaveDurationSheet } from './save-duration-sheet';

/**
 * Asks what to do with a stopped performance, also after a relaunch, and leaves the stage once it is saved or
 * discarded. An attempt to leave during a performance counts as a stop.
 */
export function useStopConfirmation(show: Show): void {
  const performance = useActivePerformance();
  const runCommand = usePerformanceCommand();
  const openSheet = useOpenSheet();
  const { displayToast } = useToaster();
  const { goBack } = useScreenNavigation();
  const allowRemoval = usePreventRemove(performance !== null, () => {
    runCommand((controller) => controller.stop(Date.now()));
  });

  function leaveStage(): void {
    allowRemoval();
    goBack();
  }

  const openConfirmation = useEffectEvent((durationSec: number) => {
    function saveDuration(closeSheet: () => void): void {
      runCommand((controller) => controller.save(), {
        onSuccess: () => {
          closeSheet();
          leaveStage();
          displayToast({ tone: 'success', message: `Saved ${formatDuration(durationSec)} to the show.` });
        },
      });
    }

    openSheet(
      <SaveDurationSheet
        show={show}
        durationSec={durationSec}
        onSave={saveDuration}
        onDiscard={() => runCommand((controller) => controller.discard(), { onSettled: leaveStage })}
        onCancel={() => runCommand((controller) => controller.cancelStop())}
      />,
    );
  });

  const stoppedDurationSec = performance && getStoppedDurationSec(performance);
  useEffect(() => {
    if (stoppedDurationSec !== null) openConfirmation(stoppedDurationSec);
  }, [stoppedDurationSec]);
}
