import { MS_PER_SECOND, pauseStopwatch, resetStopwatch, resumeStopwatch } from '@/lib/jokes/stopwatch';

import {
  getElapsedSec,
  getPerformanceStatus,
  type ActivePerformance,
  type PauseReason,
  type PerformanceSetup,
} from './active-performance';

// ready -> running <-> paused, and either of those <-> stopped. Any other transition returns its input.

export function startPerformance(setup: PerformanceSetup, nowMs: number): ActivePerformance {
  return {
    ...setup,
    elapsed: { accumulatedMs: 0, resumedAtMs: nowMs },
    countdown: { accumulatedMs: 0, resumedAtMs: nowMs },
    pauseReason: null,
    stoppedAtMs: null,
    jokeStartSecs: [],
    segmentPaths: [],
    waveform: { levels: [], durationSec: 0 },
  };
}

/** Only the user pauses the countdown: a performance continues while its recording is interrupted. */
export function pausePerformance(
  performance: ActivePerformance,
  nowMs: number,
  pauseReason: PauseReason,
): ActivePerformance {
  if (getPerformanceStatus(performance) !== 'running') return performance;
  const countdown = pauseReason === 'user' ? pauseStopwatch(performance.countdown, nowMs) : performance.countdown;
  return { ...performance, elapsed: pauseStopwatch(performance.elapsed, nowMs), countdown, pauseReason };
}

export function resumePerformance(performance: ActivePerformance, nowMs: number): ActivePerformance {
  if (getPerformanceStatus(performance) !== 'paused') return performance;
  return {
    ...performance,
    elapsed: resumeStopwatch(performance.elapsed, nowMs),
    countdown: resumeStopwatch(performance.countdown, nowMs),
    pauseReason: null,
  };
}

export function stopPerformance(performance: ActivePerformance, stoppedAtMs: number): ActivePerformance {
  if (getPerformanceStatus(performance) === 'stopped') return performance;
  return { ...performance, stoppedAtMs };
}

/** Continues as if there had been no stop, so an accidental one loses no time. */
export function cancelStop(performance: ActivePerformance): ActivePerformance {
  return { ...performance, stoppedAtMs: null };
}

/** The first call also restarts the countdown, and applies even to a performance without jokes. */
export function startNextJoke(performance: ActivePerformance, nowMs: number): ActivePerformance {
  const { jokes, jokeStartSecs, countdown } = performance;
  const isFirst = jokeStartSecs.length === 0;
  const hasNextJoke = isFirst || jokeStartSecs.length < jokes.length;
  if (!hasNextJoke || getPerformanceStatus(performance) === 'stopped') return performance;
  return {
    ...performance,
    countdown: isFirst ? resetStopwatch(countdown, nowMs) : countdown,
    jokeStartSecs: [...jokeStartSecs, getElapsedSec(performance, nowMs)],
  };
}

export function addSegment(performance: ActivePerformance, path: string): ActivePerformance {
  return { ...performance, segmentPaths: [...performance.segmentPaths, path] };
}

/** Sets the running interval to `segmentSec`, which excludes any time during which the system held the microphone. */
export function alignWithSegment(performance: ActivePerformance, nowMs: number, segmentSec: number): ActivePerformance {
  return { ...performance, elapsed: { ...performance.elapsed, resumedAtMs: nowMs - segmentSec * MS_PER_SECOND } };
}
