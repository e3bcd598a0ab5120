import type { PerformedJoke } from '@setlight/schema';
import sortBy from 'lodash/sortBy';

export const SKIP_INTERVAL_SEC = 15;
export const NORMAL_PLAYBACK_RATE = 1;

const PLAYBACK_RATES = [NORMAL_PLAYBACK_RATE, 1.5, 2];

export function getNextPlaybackRate(currentRate: number): number {
  return PLAYBACK_RATES.find((rate) => rate > currentRate) ?? NORMAL_PLAYBACK_RATE;
}

/** Returns the id of the joke that started last at or before `positionSec`. Of two equal starts, the later joke wins. */
export function findJokeIdAtPosition(
  performedJokes: readonly Pick<PerformedJoke, 'id' | 'startSec'>[],
  positionSec: number,
): string | null {
  const startedJokes = performedJokes.filter(({ startSec }) => startSec !== null && startSec <= positionSec);
  return sortBy(startedJokes, 'startSec').at(-1)?.id ?? null;
}
