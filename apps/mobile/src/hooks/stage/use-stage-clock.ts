import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { useEffect } from 'react';

import { preferences$ } from '@/data/settings/preferences';
import { useAppStateChange } from '@/hooks/platform/use-app-state-change';
import { getElapsedSec, getRemainingSec, type ActivePerformance } from '@/lib/stage/active-performance';
import { getTimeWarning, type TimeWarning } from '@/lib/stage/time-warning';

import { usePerformanceController } from './use-performance-controller';

// The elapsed time and the countdown reach whole seconds at different moments.
const TICK_INTERVAL_MS = 100;

const nowMs$ = observable(Date.now());

function updateNow(): void {
  nowMs$.set(Date.now());
}

/** Drives the other hooks of this file, without re-rendering its own component. */
export function useClockTicks(): void {
  // Intervals do not run in the background.
  useAppStateChange(updateNow);
  useEffect(() => {
    updateNow();
    const interval = setInterval(updateNow, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);
}

/** Re-renders only when the selected value changes. Returns null before the start. */
function useClockValue<T>(selectValue: (performance: ActivePerformance, nowMs: number) => T): T | null {
  const { performance$ } = usePerformanceController();
  return useValue(() => {
    const performance = performance$.get();
    return performance ? selectValue(performance, nowMs$.get()) : null;
  });
}

export function useElapsedSec(): number {
  return useClockValue(getElapsedSec) ?? 0;
}

export function useRemainingSec(): number | null {
  return useClockValue(getRemainingSec);
}

export function useTimeWarning(): TimeWarning {
  const timeWarning = useClockValue((performance, nowMs) =>
    getTimeWarning(getRemainingSec(performance, nowMs), preferences$.warningOffsetSec.get()),
  );
  return timeWarning ?? 'none';
}
