import { MAX_SET_LIST_NAME_LENGTH, type Joke, type SetList } from '@setlight/schema';

import type { Database } from '@/data/database/database';
import { runWrite } from '@/data/database/transaction';
import { createJoke } from '@/data/jokes/joke-repository';
import { createSetList } from '@/data/set-lists/set-list-repository';
import { formatFullDate } from '@/lib/dates';
import { isJokeDeleted, isUpcoming } from '@/lib/shows/show-status';
import { truncateText } from '@/lib/text';

import { appendJokeToShow, clearStartTimes } from './performed-joke-repository';
import { syncShowWithSetList } from './performed-joke-sync';
import { findShowDetail } from './show-queries';
import { updateShow } from './show-repository';

/** Creates a set list of the show's live jokes in their performed order, named after the venue and the date. */
export function createSetListFromShow(database: Database, showId: string): SetList {
  const show = findShowDetail(database, showId);
  if (!show) throw new Error(`No live show has id ${showId}`);

  const dateSuffix = `, ${formatFullDate(show.performedAt)}`;
  const name = truncateText(show.venueName, MAX_SET_LIST_NAME_LENGTH - dateSuffix.length) + dateSuffix;
  const jokeIds = show.performedJokes.filter((joke) => !isJokeDeleted(joke)).map((joke) => joke.jokeId);
  return createSetList(database, { name, lengthMode: 'auto', manualLengthSec: null, targetLengthSec: null }, jokeIds);
}

/** Creates an untimed joke and appends it to the show. */
export function createJokeInShow(database: Database, showId: string, title: string): Joke {
  return runWrite(database, () => {
    const joke = createJoke(database, { title, notes: '', status: 'working', durationSec: 0, topics: [] });
    appendJokeToShow(database, showId, joke);
    return joke;
  });
}

/** Clears the show's duration and start times. A show that becomes upcoming again copies its set list. */
export function clearShowTiming(database: Database, showId: string): void {
  runWrite(database, () => {
    updateShow(database, showId, { durationSec: null });
    clearStartTimes(database, showId);
    const show = findShowDetail(database, showId);
    if (show && isUpcoming(show)) syncShowWithSetList(database, showId);
  });
}
