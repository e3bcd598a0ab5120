import {
  MAX_CITY_LENGTH,
  MAX_JOKE_DURATION_SEC,
  MAX_JOKE_NOTES_LENGTH,
  MAX_JOKE_TITLE_LENGTH,
  MAX_SET_LENGTH_SEC,
  MAX_SET_LIST_NAME_LENGTH,
  MAX_STATE_LENGTH,
  MAX_TOPIC_COUNT,
  MAX_TOPIC_LENGTH,
  MAX_VENUE_NAME_LENGTH,
  type JokeInput,
} from '@setlight/schema';
import range from 'lodash/range';

import type { SampleLibrary } from './sample-library';
import { typicalLibrary } from './typical-library';

function padText(text: string, length: number): string {
  return text.padEnd(length, ' and then it just keeps going');
}

const longestJoke: JokeInput = {
  title: padText('The long one', MAX_JOKE_TITLE_LENGTH),
  notes: padText('It starts at the airport', MAX_JOKE_NOTES_LENGTH),
  status: 'working',
  durationSec: MAX_JOKE_DURATION_SEC,
  topics: range(MAX_TOPIC_COUNT).map((index) => padText(`Topic ${index + 1}`, index === 0 ? MAX_TOPIC_LENGTH : 0)),
};

const repeatedJokes = [1, 2, 3].flatMap((partNumber) =>
  typicalLibrary.jokes.map((joke) => ({ ...joke, title: `${joke.title}, part ${partNumber}` })),
);

const longestVenue = {
  venueName: padText('The Grand Ballroom', MAX_VENUE_NAME_LENGTH),
  city: padText('Saint-Louis-du-Ha! Ha!', MAX_CITY_LENGTH),
  state: padText('Québec', MAX_STATE_LENGTH),
  startHour: 22.5,
};

/** Every text at its limit, a set of 40 jokes, and lengths over an hour. */
export const extremeLibrary: SampleLibrary = {
  jokes: [longestJoke, ...repeatedJokes],
  setLists: [
    {
      name: padText('The special', MAX_SET_LIST_NAME_LENGTH),
      targetLengthSec: MAX_SET_LENGTH_SEC,
      jokeIndexes: range(40),
    },
    { name: 'Twelve bits', targetLengthSec: 60, jokeIndexes: range(1, 13) },
    { name: 'Empty set', targetLengthSec: null, jokeIndexes: [] },
  ],
  shows: [
    { ...longestVenue, daysAgo: -2, setListIndex: 1 },
    {
      ...longestVenue,
      daysAgo: 1,
      setListIndex: 0,
      durationSec: 10_900,
      hasRecording: true,
      notes: padText('Notes', 900),
      ratings: ['low'],
    },
  ],
};
