import type { PerformanceController } from '@/data/stage/performance-controller';
import { useDatabaseMutation, type DatabaseMutation } from '@/hooks/database/use-database-mutation';

import { usePerformanceController } from './use-performance-controller';

type PerformanceCommand = (controller: PerformanceController) => void;

/** Returns the function that runs a command on the controller. A failed write shows a toast. */
export function usePerformanceCommand(): DatabaseMutation<PerformanceCommand>['mutate'] {
  const controller = usePerformanceController();
  return useDatabaseMutation((_database, command: PerformanceCommand) => command(controller)).mutate;
}
