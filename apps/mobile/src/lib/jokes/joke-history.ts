import { MAX_JOKE_DURATION_SEC, type PerformedJoke, type Rating } from '@setlight/schema';
import mean from 'lodash/mean';
import takeWhile from 'lodash/takeWhile';

// A shorter interval means that the joke was skipped.
const MIN_MEASURED_DURATION_SEC = 5;
const MEDIAN_SAMPLE_COUNT = 5;

/** One joke's result at one show. Every array of these is ordered newest first. */
export interface JokeResult extends Pick<PerformedJoke, 'rating' | 'startSec'> {
  /** The start time of the next joke in the show's order. Null if it has none, or if this joke is the last. */
  nextStartSec: number | null;
}

export function measureDurationSec({ startSec, nextStartSec }: JokeResult): number | null {
  if (startSec === null || nextStartSec === null) return null;
  const durationSec = nextStartSec - startSec;
  return durationSec < MIN_MEASURED_DURATION_SEC ? null : durationSec;
}

/** Returns the median of the latest measured durations as a valid joke duration, or null if there are none. */
export function calculateMedianDurationSec(results: readonly JokeResult[]): number | null {
  const durations = results
    .map(measureDurationSec)
    .filter((durationSec) => durationSec !== null)
    .slice(0, MEDIAN_SAMPLE_COUNT)
    .sort((left, right) => left - right);
  if (durations.length === 0) return null;

  const middleIndex = (durations.length - 1) / 2;
  const medianSec = mean(durations.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
  return Math.min(Math.round(medianSec), MAX_JOKE_DURATION_SEC);
}

/** Returns the latest `maxCount` ratings, oldest first. */
export function getRecentRatings(results: readonly JokeResult[], maxCount: number): Rating[] {
  return results
    .map((result) => result.rating)
    .filter((rating) => rating !== null)
    .slice(0, maxCount)
    .reverse();
}

/** Counts the latest consecutive shows that have one rating. Returns null if the latest show is unrated. */
export function getRatingStreak(results: readonly JokeResult[]): { rating: Rating; showCount: number } | null {
  const rating = results[0]?.rating;
  if (!rating) return null;
  return { rating, showCount: takeWhile(results, (result) => result.rating === rating).length };
}
