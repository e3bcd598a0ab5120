import { useEffect, useState } from 'react';

import { useAppStateChange } from '@/hooks/platform/use-app-state-change';
import { getElapsedMs, getElapsedSec, getPerformanceStatus, MS_PER_SECOND } from '@/lib/active-performance';

import { useActivePerformance } from './use-active-performance';

/** Re-renders its component at each whole second of a running performance, so call it in a leaf. */
export function useElapsedSec(): number {
  const performance = useActivePerformance();
  const [tickAtMs, setTickAtMs] = useState(() => Date.now());

  // Timeouts do not run in the background.
  useAppStateChange(() => setTickAtMs(Date.now()));

  useEffect(() => {
    if (!performance || getPerformanceStatus(performance) !== 'running') return undefined;
    const nextElapsedMs = (getElapsedSec(performance, tickAtMs) + 1) * MS_PER_SECOND;
    const delayMs = Math.min(nextElapsedMs - getElapsedMs(performance, Date.now()), MS_PER_SECOND);
    const timeout = setTimeout(() => setTickAtMs(Date.now()), delayMs);
    return () => clearTimeout(timeout);
  }, [performance, tickAtMs]);

  return performance ? getElapsedSec(performance, tickAtMs) : 0;
}
