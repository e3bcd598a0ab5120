import type { Joke, PerformedJoke, Rating, SetList, SetListItem, Snapshot } from '@setlight/schema';
import times from 'lodash/times';

import type { SnapshotRecords } from '@/lib/backup/snapshot-records';
import type { Venue } from '@/lib/shows/venue';

import { generateNotes, generateTitle, generateTopics, generateVenues } from './generated-text';
import { createRandom, generateUuid, pickDistinctItems, pickInteger, pickItem, type Random } from './random';

const RECORD_COUNTS = {
  usual: { jokeCount: 500, deletedJokeCount: 10, setListCount: 50, showCount: 300, venueCount: 40 },
  large: { jokeCount: 5_000, deletedJokeCount: 100, setListCount: 500, showCount: 3_000, venueCount: 400 },
};

const JOKES_PER_SET_LIST = 8;
const MEAN_JOKE_NOTES_LENGTH = 1_150;
const MEAN_SHOW_NOTES_LENGTH = 60;
const RATINGS: (Rating | null)[] = ['high', 'high', 'medium', 'low', null];

// In the large library, the first joke is in about 500 shows and the first venue has about 150.
const JOKE_SKEW = 2.2;
const VENUE_SKEW = 2;

const DAY_MS = 86_400_000;
const MAX_AGE_DAYS = 3_650;
const MAX_UPCOMING_DAYS = 30;

export type LibrarySize = keyof typeof RECORD_COUNTS;

type SnapshotShow = Snapshot['shows'][number];
type RecordFields = Pick<Joke, 'id' | 'createdAt' | 'updatedAt' | 'deletedAt'>;

interface GeneratorContext {
  random: Random;
  nowMs: number;
}

function getTimestamp({ nowMs }: GeneratorContext, ageDays: number): string {
  return new Date(nowMs - ageDays * DAY_MS).toISOString();
}

function generateRecordFields(context: GeneratorContext): RecordFields {
  const ageDays = context.random() * MAX_AGE_DAYS;
  return {
    id: generateUuid(context.random),
    createdAt: getTimestamp(context, ageDays),
    updatedAt: getTimestamp(context, ageDays * context.random()),
    deletedAt: null,
  };
}

function generateJoke(context: GeneratorContext, sortIndex: number): Joke {
  const { random } = context;
  return {
    ...generateRecordFields(context),
    title: generateTitle(random),
    notes: generateNotes(random, MEAN_JOKE_NOTES_LENGTH),
    status: random() < 0.4 ? 'solid' : 'working',
    durationSec: random() < 0.1 ? 0 : pickInteger(random, 20, 240),
    topics: generateTopics(random),
    sortIndex,
  };
}

function generateDeletedJoke(context: GeneratorContext, sortIndex: number): Joke {
  const joke = generateJoke(context, sortIndex);
  return { ...joke, deletedAt: joke.updatedAt };
}

function generateSetList(context: GeneratorContext, sortIndex: number): SetList {
  const { random } = context;
  return {
    ...generateRecordFields(context),
    name: `${pickItem(random, ['Club set', 'Showcase', 'Open mic', 'Festival', 'Soirée', 'Corporate'])} ${sortIndex + 1}`,
    lengthMode: 'auto',
    manualLengthSec: null,
    targetLengthSec: pickItem(random, [null, 600, 900, 1_200]),
    sortIndex,
  };
}

function generateItems(random: Random, setListId: string, jokes: Joke[]): SetListItem[] {
  return jokes.map((joke, position) => ({ id: generateUuid(random), setListId, jokeId: joke.id, position }));
}

function generateShow(context: GeneratorContext, venue: Venue, setListId: string): SnapshotShow {
  const { random } = context;
  const ageDays = random() * MAX_AGE_DAYS - MAX_UPCOMING_DAYS;
  return {
    ...generateRecordFields(context),
    ...venue,
    performedAt: getTimestamp(context, ageDays),
    setListId,
    notes: random() < 0.5 ? '' : generateNotes(random, MEAN_SHOW_NOTES_LENGTH),
    durationSec: ageDays < 0 ? null : pickInteger(random, 900, 1_300),
    audioUri: null,
    audioDurationSec: null,
  };
}

function generatePerformedJokes(random: Random, show: SnapshotShow, jokes: Joke[]): PerformedJoke[] {
  const { id: showId, durationSec } = show;
  return jokes.map(({ id: jokeId, title }, position) => ({
    id: generateUuid(random),
    showId,
    jokeId,
    title,
    position,
    startSec: durationSec === null ? null : Math.floor((durationSec * (position + random() / 2)) / jokes.length),
    rating: durationSec === null ? null : pickItem(random, RATINGS),
  }));
}

/** Equal arguments give equal records. The shows span the ten years before `nowMs` and the month after it. */
export function generateLibrary(size: LibrarySize, seed: number, nowMs = Date.now()): SnapshotRecords {
  const { jokeCount, deletedJokeCount, setListCount, showCount, venueCount } = RECORD_COUNTS[size];
  const random = createRandom(seed);
  const context = { random, nowMs };

  const liveJokes = times(jokeCount, (index) => generateJoke(context, index));
  const deletedJokes = times(deletedJokeCount, (index) => generateDeletedJoke(context, index));
  const venues = generateVenues(random, venueCount);
  const setListsWithJokes = times(setListCount, (index) => ({
    setList: generateSetList(context, index),
    jokes: pickDistinctItems(random, liveJokes, JOKES_PER_SET_LIST, JOKE_SKEW),
  }));
  const showsWithJokes = times(showCount, () => {
    const { setList, jokes } = pickItem(random, setListsWithJokes);
    return { show: generateShow(context, pickItem(random, venues, VENUE_SKEW), setList.id), jokes };
  });

  return {
    jokes: [...liveJokes, ...deletedJokes],
    setLists: setListsWithJokes.map(({ setList }) => setList),
    items: setListsWithJokes.flatMap(({ setList, jokes }) => generateItems(random, setList.id, jokes)),
    shows: showsWithJokes.map(({ show }) => show),
    performedJokes: showsWithJokes.flatMap(({ show, jokes }) => generatePerformedJokes(random, show, jokes)),
  };
}
