import { MAX_SET_LIST_NAME_LENGTH, type Joke, type SetList } from '@setlight/schema';

import type { Database } from '@/data/database/database';
import { runWrite } from '@/data/database/transaction';
import { createJoke } from '@/data/jokes/joke-repository';
import { createSetList } from '@/data/set-lists/set-list-repository';
import { formatFullDate } from '@/lib/dates';
import { truncateText } from '@/lib/text';

import { appendJokeToShow } from './performed-joke-repository';
import { findShowDetail } from './show-queries';

/** Creates a set list of the show's live jokes in their performed order, named after the venue and the date. */
export function createSetListFromShow(database: Database, showId: string): SetList {
  const show = findShowDetail(database, showId);
  if (!show) throw new Error(`No live show has id ${showId}`);

  const dateSuffix = `, ${formatFullDate(show.performedAt)}`;
  const name = truncateText(show.venueName, MAX_SET_LIST_NAME_LENGTH - dateSuffix.length) + dateSuffix;
  const jokeIds = show.performedJokes.filter((joke) => joke.jokeDurationSec !== null).map((joke) => joke.jokeId);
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
