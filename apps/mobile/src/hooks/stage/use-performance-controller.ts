import { createContext, useEffect, useState } from 'react';

import { createPerformanceController, type PerformanceController } from '@/data/stage/performance-controller';
import { useDatabase } from '@/hooks/database/use-database';
import { useAppStateChange } from '@/hooks/platform/use-app-state-change';
import { useRequiredContext } from '@/hooks/platform/use-required-context';
import { useServices } from '@/hooks/platform/use-services';

export const PerformanceControllerContext = createContext<PerformanceController | null>(null);

// The root can remount within one process, as after a render error. Its old controller records until then.
let lastMountedController: PerformanceController | null = null;

function replaceMountedController(controller: PerformanceController): void {
  if (lastMountedController !== controller) void lastMountedController?.release();
  lastMountedController = controller;
}

/** Creates the value of `PerformanceControllerContext`. Call it once, at the root. */
export function useCreatePerformanceController(): PerformanceController {
  const database = useDatabase();
  const services = useServices();
  const [controller] = useState(() => createPerformanceController(database, services));
  useEffect(() => replaceMountedController(controller), [controller]);

  useAppStateChange((status) => {
    const logFailure = (error: unknown): void => console.warn(`Storing the performance on "${status}" failed`, error);
    if (status === 'background') controller.enterBackground().catch(logFailure);
    if (status === 'active') controller.enterForeground().catch(logFailure);
  });
  return controller;
}

export function usePerformanceController(): PerformanceController {
  return useRequiredContext(PerformanceControllerContext, 'PerformanceControllerContext');
}
