import * as z from 'zod';

export const MS_PER_SECOND = 1000;

/** Fields that end in `AtMs` are `Date.now()` values, which keep advancing while the device sleeps. */
export const activePerformanceSchema = z.object({
  mode: z.literal('timer'),
  showId: z.string(),
  /** The total length of the intervals that ended in a pause. */
  accumulatedMs: z.number(),
  /** The start of the current interval, or null while paused. */
  resumedAtMs: z.number().nullable(),
  /** Set while a stop awaits confirmation. */
  stoppedAtMs: z.number().nullable(),
});

export type ActivePerformance = z.infer<typeof activePerformanceSchema>;
export type PerformanceMode = 'recorder' | 'timer';
export type PerformanceStatus = 'ready' | 'running' | 'paused' | 'stopped';

export function getPerformanceStatus(performance: ActivePerformance | null): PerformanceStatus {
  if (performance === null) return 'ready';
  if (performance.stoppedAtMs !== null) return 'stopped';
  return performance.resumedAtMs === null ? 'paused' : 'running';
}

export function getElapsedMs({ accumulatedMs, resumedAtMs, stoppedAtMs }: ActivePerformance, nowMs: number): number {
  if (resumedAtMs === null) return accumulatedMs;
  // The interval is negative if the system clock was set back.
  return accumulatedMs + Math.max(0, (stoppedAtMs ?? nowMs) - resumedAtMs);
}

export function getElapsedSec(performance: ActivePerformance, nowMs: number): number {
  return Math.floor(getElapsedMs(performance, nowMs) / MS_PER_SECOND);
}

/** Returns the duration that a confirmation would save, or null unless `performance` is stopped. */
export function getStoppedDurationSec(performance: ActivePerformance): number | null {
  return performance.stoppedAtMs === null ? null : getElapsedSec(performance, performance.stoppedAtMs);
}

export function startPerformance(showId: string, nowMs: number): ActivePerformance {
  return { mode: 'timer', showId, accumulatedMs: 0, resumedAtMs: nowMs, stoppedAtMs: null };
}

export function pausePerformance(performance: ActivePerformance, nowMs: number): ActivePerformance {
  if (getPerformanceStatus(performance) !== 'running') return performance;
  return { ...performance, accumulatedMs: getElapsedMs(performance, nowMs), resumedAtMs: null };
}

export function resumePerformance(performance: ActivePerformance, nowMs: number): ActivePerformance {
  if (getPerformanceStatus(performance) !== 'paused') return performance;
  return { ...performance, resumedAtMs: nowMs };
}

export function stopPerformance(performance: ActivePerformance, stoppedAtMs: number): ActivePerformance {
  if (getPerformanceStatus(performance) === 'stopped') return performance;
  return { ...performance, stoppedAtMs };
}

/** Continues as if there had been no stop, so an accidental one loses no time. */
export function cancelStop(performance: ActivePerformance): ActivePerformance {
  return { ...performance, stoppedAtMs: null };
}
