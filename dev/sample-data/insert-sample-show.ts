import type { Rating } from '@setlight/schema';
import dayjs from 'dayjs';
import sum from 'lodash/sum';

import type { Database } from '@/data/database/database';
import { listPerformedJokes } from '@/data/shows/performed-joke-queries';
import { setPerformedJokeRating, setPerformedJokeStart } from '@/data/shows/performed-joke-repository';
import { createShow, updateShow } from '@/data/shows/show-repository';

import type { Random } from './random';
import type { SampleShow } from './sample-library';

const UNTIMED_JOKE_DURATION_SEC = 30;
const MAX_DURATION_VARIATION = 0.3;

interface ShowResults {
  showId: string;
  durationSec: number;
  ratings: Rating[];
}

/** Divides `durationSec` among the jokes, roughly in proportion to their stored durations. */
function writeJokeResults(database: Database, random: Random, { showId, durationSec, ratings }: ShowResults): void {
  const performedJokes = listPerformedJokes(database, showId);
  const weights = performedJokes.map(
    ({ jokeDurationSec }) => (jokeDurationSec || UNTIMED_JOKE_DURATION_SEC) * (1 + random() * MAX_DURATION_VARIATION),
  );
  for (const { id, position } of performedJokes) {
    setPerformedJokeStart(database, { id, startSec: (durationSec * sum(weights.slice(0, position))) / sum(weights) });
    setPerformedJokeRating(database, { id, rating: ratings[position] ?? null });
  }
}

/** Returns the show's id. */
export function insertSampleShow(
  database: Database,
  random: Random,
  sampleShow: SampleShow,
  setListIds: string[],
): string {
  const {
    venueName,
    city,
    state,
    daysAgo,
    startHour,
    setListIndex = -1,
    notes = '',
    durationSec,
    ratings,
  } = sampleShow;
  const performedAt = dayjs().subtract(daysAgo, 'day').startOf('day').add(startHour, 'hour').toISOString();
  const setListId = setListIds[setListIndex] ?? null;
  const showId = createShow(database, { venueName, city, state, performedAt, setListId, notes }).id;
  if (durationSec === undefined) return showId;

  updateShow(database, showId, { durationSec });
  writeJokeResults(database, random, { showId, durationSec, ratings: ratings ?? [] });
  return showId;
}
