import type { PerformedJoke, Show } from '@setlight/schema';

import { isInFuture } from '@/lib/dates';

type JokeResult = Pick<PerformedJoke, 'rating' | 'startSec'>;

interface ShowResults extends Pick<Show, 'performedAt' | 'durationSec' | 'audioUri'> {
  performedJokes: readonly JokeResult[];
}

export function hasResult({ rating, startSec }: JokeResult): boolean {
  return rating !== null || startSec !== null;
}

/** Whether the library joke of a performed joke is deleted or purged. */
export function isJokeDeleted({ jokeDurationSec }: { jokeDurationSec: number | null }): boolean {
  return jokeDurationSec === null;
}

export function isPerformed({ durationSec, audioUri, performedJokes }: ShowResults): boolean {
  return durationSec !== null || audioUri !== null || performedJokes.some(hasResult);
}

/** A show that is performed ahead of its scheduled time is no longer upcoming. */
export function isUpcoming(show: ShowResults): boolean {
  return isInFuture(show.performedAt) && !isPerformed(show);
}
