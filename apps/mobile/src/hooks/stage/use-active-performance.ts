import { useValue } from '@legendapp/state/react';

import type { ActivePerformance } from '@/lib/active-performance';

import { usePerformanceController } from './use-performance-controller';

/** Changes on a transition such as a pause, not as time passes: see `useElapsedSec`. */
export function useActivePerformance(): ActivePerformance | null {
  const { performance$ } = usePerformanceController();
  return useValue(performance$);
}
