import { createContext, useState } from 'react';

import { createPerformanceController, type PerformanceController } from '@/data/stage/performance-controller';
import { useDatabase } from '@/hooks/database/use-database';
import { useRequiredContext } from '@/hooks/platform/use-required-context';

export const PerformanceControllerContext = createContext<PerformanceController | null>(null);

/** Creates the value of `PerformanceControllerContext`. Call it once, at the root. */
export function useCreatePerformanceController(): PerformanceController {
  const database = useDatabase();
  const [controller] = useState(() => createPerformanceController(database));
  return controller;
}

export function usePerformanceController(): PerformanceController {
  return useRequiredContext(PerformanceControllerContext, 'PerformanceControllerContext');
}
