import { showInputSchema } from '@setlight/schema';
import * as z from 'zod';

import { getStopwatchSec, stopwatchSchema } from '@/lib/jokes/stopwatch';

import { waveformSchema } from './audio-levels';

const performancePlanSchema = z.object({
  /** Null until a new show is stored. */
  showId: z.string().nullable(),
  /** Creates the show if it is new, or if it no longer exists when the performance is saved. */
  showInput: showInputSchema,
  /** The show's duration before this performance. */
  previousDurationSec: z.number().nullable(),
  jokes: z.array(z.object({ jokeId: z.string(), title: z.string() })),
  targetLengthSec: z.number().nullable(),
});

const performanceSetupSchema = performancePlanSchema.extend({
  mode: z.enum(['recorder', 'timer']),
  allowsBackgroundRecording: z.boolean(),
  deletesShowOnDiscard: z.boolean(),
});

const pauseReasonSchema = z.enum(['user', 'background', 'interruption', 'failure']);

export const activePerformanceSchema = performanceSetupSchema.extend({
  /** For a recording, the length of its audio. */
  elapsed: stopwatchSchema,
  /** The time that counts against `targetLengthSec`. */
  countdown: stopwatchSchema,
  pauseReason: pauseReasonSchema.nullable(),
  /** The `Date.now()` of a stop that is not saved yet. */
  stoppedAtMs: z.number().nullable(),
  /** The elapsed time at the start of each of `jokes` so far. The show receives them on save. */
  jokeStartSecs: z.array(z.number()),
  /** Relative to the document directory, in recording order. */
  segmentPaths: z.array(z.string()),
  /** Of all segments. While one is being recorded, it ends at the last command or checkpoint. */
  waveform: waveformSchema,
});

/** What the show and its set list contribute to a performance. */
export type PerformancePlan = z.infer<typeof performancePlanSchema>;
/** Everything that is fixed when a performance starts. */
export type PerformanceSetup = z.infer<typeof performanceSetupSchema>;
export type ActivePerformance = z.infer<typeof activePerformanceSchema>;
export type PerformanceMode = PerformanceSetup['mode'];
export type PauseReason = z.infer<typeof pauseReasonSchema>;
export type PerformanceStatus = 'ready' | 'running' | 'paused' | 'stopped';

export function getPerformanceStatus(performance: ActivePerformance | null): PerformanceStatus {
  if (performance === null) return 'ready';
  if (performance.stoppedAtMs !== null) return 'stopped';
  return performance.pauseReason === null ? 'running' : 'paused';
}

export function getElapsedSec({ elapsed, stoppedAtMs }: ActivePerformance, nowMs: number): number {
  return getStopwatchSec(elapsed, stoppedAtMs ?? nowMs);
}

/** Negative past the target, and null without one. */
export function getRemainingSec(performance: ActivePerformance, nowMs: number): number | null {
  const { targetLengthSec, countdown, stoppedAtMs } = performance;
  return targetLengthSec === null ? null : targetLengthSec - getStopwatchSec(countdown, stoppedAtMs ?? nowMs);
}

/** Returns null unless `performance` is stopped. */
export function getStoppedDurationSec(performance: ActivePerformance): number | null {
  return performance.stoppedAtMs === null ? null : getElapsedSec(performance, performance.stoppedAtMs);
}
