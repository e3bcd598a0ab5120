import { buildJokeInput, buildSetListInput } from '@test/builders';
import { advanceTime, createTestContext, enterText, pressControl, renderApp } from '@test/render-app';
import { buildShowInput } from '@test/show-builders';
import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { Dimensions } from 'react-native';

import { replaceRecords } from '@/data/backup/replace-records';
import type { SnapshotRecords } from '@/lib/backup/snapshot-records';

const WINDOW_SIZE = { width: 393, height: 852 };
const TIMESTAMP = '2025-03-14T12:00:00.000Z';
const TIMESTAMPS = { createdAt: TIMESTAMP, updatedAt: TIMESTAMP, deletedAt: null };

interface ListCase {
  name: string;
  url: string;
  /** Matches one text in each row. The default matches a joke's title. */
  rowText?: RegExp;
  buildRecords?: (itemCount: number) => Partial<SnapshotRecords>;
  openList?: (itemCount: number) => Promise<void>;
}

function buildJokes(count: number, overrides = {}) {
  return times(count, (index) => ({
    ...buildJokeInput({ title: `Joke ${index}` }),
    ...TIMESTAMPS,
    id: `joke-${index}`,
    sortIndex: index,
    ...overrides,
  }));
}

function buildSetLists(count: number) {
  return times(count, (index) => ({
    ...buildSetListInput({ name: `Set list ${index}` }),
    ...TIMESTAMPS,
    id: `set-list-${index}`,
    sortIndex: index,
  }));
}

function buildShows(count: number) {
  return times(count, (index) => ({
    ...buildShowInput({ venueName: `Venue ${index}` }),
    ...TIMESTAMPS,
    id: `show-${index}`,
    durationSec: null,
    audioUri: null,
    audioDurationSec: null,
  }));
}

function buildItem(index: number) {
  return { id: `item-${index}`, setListId: 'set-list-0', jokeId: `joke-${index}`, position: index };
}

function buildPerformedJoke(showIndex: number, jokeIndex: number) {
  return {
    id: `performed-joke-${showIndex}-${jokeIndex}`,
    showId: `show-${showIndex}`,
    jokeId: `joke-${jokeIndex}`,
    title: `Joke ${jokeIndex}`,
    position: jokeIndex,
    startSec: null,
    rating: null,
  };
}

const JOKE_LIST = { buildRecords: (count: number) => ({ jokes: buildJokes(count) }) };
const SET_LISTS = {
  url: '/set-lists',
  rowText: /^Set list \d+$/,
  buildRecords: (count: number) => ({ setLists: buildSetLists(count) }),
};
const SHOW_JOKES = {
  buildRecords: (count: number) => ({
    jokes: buildJokes(count),
    shows: buildShows(1),
    performedJokes: times(count, (jokeIndex) => buildPerformedJoke(0, jokeIndex)),
  }),
};

const LIST_CASES: ListCase[] = [
  { ...JOKE_LIST, name: 'Jokes', url: '/' },
  { ...JOKE_LIST, name: 'Jokes in reorder mode', url: '/', openList: () => pressControl('Reorder') },
  { ...SET_LISTS, name: 'Set Lists' },
  { ...SET_LISTS, name: 'Set Lists in reorder mode', openList: () => pressControl('Reorder') },
  {
    name: 'the available jokes',
    url: '/set-lists/set-list-0',
    buildRecords: (count) => ({ jokes: buildJokes(count), setLists: buildSetLists(1) }),
  },
  {
    name: 'the jokes of a set list',
    url: '/set-lists/set-list-0',
    buildRecords: (count) => ({ jokes: buildJokes(count), setLists: buildSetLists(1), items: times(count, buildItem) }),
  },
  { name: 'Shows', url: '/shows', rowText: /^Venue \d+$/, buildRecords: (count) => ({ shows: buildShows(count) }) },
  { ...SHOW_JOKES, name: 'the jokes of a show', url: '/shows/show-0' },
  { ...SHOW_JOKES, name: 'the jokes on stage', url: '/stage?mode=timer&showId=show-0' },
  {
    name: 'the jokes to add to a show',
    url: '/shows/show-0/add-jokes',
    buildRecords: (count) => ({ jokes: buildJokes(count), shows: buildShows(1) }),
  },
  {
    name: 'the history of a joke',
    url: '/jokes/joke-0/history',
    rowText: /^Venue \d+$/,
    buildRecords: (count) => ({
      jokes: buildJokes(1),
      shows: buildShows(count),
      performedJokes: times(count, (showIndex) => buildPerformedJoke(showIndex, 0)),
    }),
  },
  {
    name: 'Trash',
    url: '/settings/trash',
    buildRecords: (count) => ({ jokes: buildJokes(count, { deletedAt: TIMESTAMP }) }),
  },
  {
    name: 'the import preview',
    url: '/import',
    openList: async (count) => {
      await enterText('Or paste your bits', times(count, (index) => `Joke ${index}`).join('\n\n'));
      await pressControl('Preview');
    },
  },
];

async function countMountedRows({ url, rowText = /^Joke \d+$/, buildRecords, openList }: ListCase, itemCount: number) {
  const testContext = await createTestContext();
  const emptyRecords = { jokes: [], setLists: [], items: [], shows: [], performedJokes: [] };
  replaceRecords(testContext.database, { ...emptyRecords, ...buildRecords?.(itemCount) });
  Dimensions.set({ window: { ...WINDOW_SIZE, scale: 2, fontScale: 1 } });
  await renderApp(testContext, url);
  await openList?.(itemCount);
  await advanceTime(1_000);

  const rowCount = screen.getAllByText(rowText).length;
  await screen.unmount();
  return rowCount;
}

it.each(LIST_CASES)('mounts no more rows for 5,000 items than for 500 in $name', async (listCase) => {
  const shortListRowCount = await countMountedRows(listCase, 500);

  const longListRowCount = await countMountedRows(listCase, 5_000);

  expect(longListRowCount).toBeLessThanOrEqual(shortListRowCount);
  expect(shortListRowCount).toBeLessThanOrEqual(20);
});
