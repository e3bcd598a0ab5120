import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';

import type { PerformanceOutcome } from '@/data/stage/performance-outcome';
import type { ActivePerformance } from '@/lib/stage/active-performance';

import { usePerformanceController } from './use-performance-controller';

/** Changes on a transition such as a pause, not as time passes: see `useElapsedSec`. */
export function useActivePerformance(): ActivePerformance | null {
  const { performance$ } = usePerformanceController();
  return useValue(performance$);
}

/** Returns how the performance ended, and clears that when the component unmounts. */
export function usePerformanceOutcome(): PerformanceOutcome | null {
  const { outcome$ } = usePerformanceController();
  useEffect(() => () => outcome$.set(null), [outcome$]);
  return useValue(outcome$);
}
