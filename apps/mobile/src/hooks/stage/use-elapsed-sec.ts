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
    const handleTick = (): void => {
      const nowMs = Date.now();
      setTickAtMs(nowMs);
      timeout = setTimeout(handleTick, MS_PER_SECOND - (getElapsedMs(performance, nowMs) % MS_PER_SECOND));
    };
    let timeout = setTimeout(handleTick, 0);
    return () => clearTimeout(timeout);
  }, [performance]);

  return performance ? getElapsedSec(performance, tickAtMs) : 0;
}
