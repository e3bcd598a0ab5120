import type { PerformanceController } from '@/data/stage/performance-controller';
import { useToaster } from '@/hooks/ui/use-toaster';

import { usePerformanceController } from './use-performance-controller';

const WRITE_FAILURE_MESSAGE = 'Couldn’t save that. Check that this device has free space.';

type PerformanceCommand = (controller: PerformanceController) => Promise<void>;

/** Returns the function that runs a command on the controller, and displays `failureMessage` if it rejects. */
export function usePerformanceCommand(): (command: PerformanceCommand, failureMessage?: string) => void {
  const controller = usePerformanceController();
  const { displayToast } = useToaster();
  return (command, failureMessage) => {
    command(controller).catch((error: unknown) => {
      console.warn('Performance command failed', error);
      displayToast({ tone: 'error', message: failureMessage ?? WRITE_FAILURE_MESSAGE });
    });
  };
}
