import * as z from 'zod';

export const MS_PER_SECOND = 1000;

export const stopwatchSchema = z.object({
  /** The total length of the intervals that ended in a pause. */
  accumulatedMs: z.number(),
  /** The `Date.now()` at the start of the current interval, or null while paused. */
  resumedAtMs: z.number().nullable(),
});

export type Stopwatch = z.infer<typeof stopwatchSchema>;

function getStopwatchMs({ accumulatedMs, resumedAtMs }: Stopwatch, nowMs: number): number {
  // The interval is negative if the system clock was set back.
  return resumedAtMs === null ? accumulatedMs : accumulatedMs + Math.max(0, nowMs - resumedAtMs);
}

export function getStopwatchSec(stopwatch: Stopwatch, nowMs: number): number {
  return Math.floor(getStopwatchMs(stopwatch, nowMs) / MS_PER_SECOND);
}

export function pauseStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return { accumulatedMs: getStopwatchMs(stopwatch, nowMs), resumedAtMs: null };
}

export function resumeStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return { ...stopwatch, resumedAtMs: stopwatch.resumedAtMs ?? nowMs };
}

/** Returns to zero, and keeps running if it was running. */
export function resetStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return { accumulatedMs: 0, resumedAtMs: stopwatch.resumedAtMs === null ? null : nowMs };
}
