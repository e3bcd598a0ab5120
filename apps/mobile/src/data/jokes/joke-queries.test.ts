import { buildJokeInput, createJokesWithTitles, createSetListWithJokes } from '@test/builders';
import { createShowWithResults } from '@test/joke-history-builders';
import { FUTURE_TIMESTAMP } from '@test/show-builders';
import { createTestDatabase } from '@test/test-database';

import type { Database } from '@/data/database/database';
import { deleteSetList } from '@/data/set-lists/set-list-repository';
import type { JokeSortOrder } from '@/lib/jokes/joke-sort-order';

import type { JokeFilter } from './joke-filter';
import { countJokesByStatus, countSetListsWithJokes, findJoke, listJokes } from './joke-queries';
import { createJoke, deleteJoke, setJokeDuration, updateJoke } from './joke-repository';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function listTitles(filter: JokeFilter, sortOrder?: JokeSortOrder) {
  return listJokes(database, filter, sortOrder).map((joke) => joke.title);
}

function createJokesWithDurations(durations: number[]) {
  for (const durationSec of durations) createJoke(database, buildJokeInput({ title: `${durationSec} s`, durationSec }));
}

it.each([
  ['tsa', ['Airport']],
  [' TSA ', ['Airport']],
  ['cafe', ['Café']],
  ['CAFÉ', ['Café']],
  ["don't", ['Café']],
  ['100%', ['Percent']],
  ['_', ['snake_case']],
  ['airport security', []],
  ['', ['snake_case', 'Percent', 'Café', 'Airport']],
])('matches search text %j to %j', (searchText, expected) => {
  createJoke(database, buildJokeInput({ title: 'Airport', notes: 'Security.\nTSA took 100 grams.' }));
  createJoke(database, buildJokeInput({ title: 'Café', notes: 'I don’t tip.' }));
  createJoke(database, buildJokeInput({ title: 'Percent', notes: '100% true' }));
  createJoke(database, buildJokeInput({ title: 'snake_case' }));

  expect(listTitles({ searchText })).toEqual(expected);
});

it('combines a status with search text', () => {
  createJoke(database, buildJokeInput({ title: 'Dog park', status: 'solid' }));
  createJoke(database, buildJokeInput({ title: 'Dog DNA', status: 'working' }));
  createJoke(database, buildJokeInput({ title: 'Jury duty', status: 'solid' }));

  expect(listTitles({ searchText: 'dog', status: 'solid' })).toEqual(['Dog park']);
});

it('filters by topic, ignoring case', () => {
  createJoke(database, buildJokeInput({ title: 'Tipping', topics: ['Clean', 'Café'] }));
  createJoke(database, buildJokeInput({ title: 'Camping', topics: ['Clean'] }));

  expect(listTitles({ topic: 'CAFÉ' })).toEqual(['Tipping']);
});

it.each([
  [60, ['60 s']],
  [0, []],
])('lists the timed jokes of at most %i s', (maxDurationSec, expected) => {
  createJokesWithDurations([0, 60, 61]);

  expect(listTitles({ maxDurationSec })).toEqual(expected);
});

it('omits the jokes of the excluded set list', () => {
  const [jokeId] = createJokesWithTitles(database, ['A', 'B']);
  const setList = createSetListWithJokes(database, [jokeId]);

  expect(listTitles({ excludedSetListId: setList.id })).toEqual(['B']);
});

it('previews the first line of the notes that is not blank', () => {
  createJoke(database, buildJokeInput({ notes: '\n Setup\nPunchline' }));

  expect(listJokes(database)).toMatchObject([{ notesPreview: 'Setup' }]);
});

it('counts the live jokes that match the search text by status', () => {
  const [deletedJokeId] = createJokesWithTitles(database, ['Dog years', 'Dog DNA', 'Dog food', 'Camping']);
  createJoke(database, buildJokeInput({ title: 'Dog park', status: 'solid' }));
  deleteJoke(database, deletedJokeId);

  expect(countJokesByStatus(database, { searchText: 'dog' })).toEqual({ all: 3, solid: 1, working: 2 });
});

it('counts only the live set lists that contain a joke', () => {
  const [jokeId, otherJokeId] = createJokesWithTitles(database, ['A', 'B']);
  createSetListWithJokes(database, [jokeId, otherJokeId]);
  createSetListWithJokes(database, [otherJokeId]);
  deleteSetList(database, createSetListWithJokes(database, [jokeId]).id);

  expect(countSetListsWithJokes(database, [jokeId])).toBe(1);
});

it('counts a set list once for several of its jokes', () => {
  const jokeIds = createJokesWithTitles(database, ['A', 'B']);
  createSetListWithJokes(database, jokeIds);

  expect(countSetListsWithJokes(database, jokeIds)).toBe(1);
});

it('finds no joke for an unknown id', () => {
  expect(findJoke(database, 'unknown')).toBeNull();
});

describe('sorting', () => {
  afterEach(() => jest.useRealTimers());

  it('orders titles ignoring case and accents', () => {
    createJokesWithTitles(database, ['Zoo', 'Ex-wife', 'Éclair', 'airport']);

    expect(listTitles({}, 'title')).toEqual(['airport', 'Éclair', 'Ex-wife', 'Zoo']);
  });

  it('lists the shortest joke first and untimed jokes last', () => {
    createJokesWithDurations([30, 0, 150]);

    expect(listTitles({}, 'duration')).toEqual(['30 s', '150 s', '0 s']);
  });

  it('lists the last edited joke first', () => {
    jest.useFakeTimers();
    const [, id] = createJokesWithTitles(database, ['A', 'B', 'C']);
    jest.advanceTimersByTime(1000);

    setJokeDuration(database, { id, durationSec: 30 });

    expect(listTitles({}, 'updatedAt')).toEqual(['B', 'A', 'C']);
  });

  it('lists unperformed jokes first, then the least recently performed', () => {
    const [recentId, oldId, upcomingId] = createJokesWithTitles(database, ['Recent', 'Old', 'Upcoming', 'Never']);
    createShowWithResults(database, [{ jokeId: recentId }, { jokeId: oldId }], { performedAt: '2020-01-01T20:00:00Z' });
    createShowWithResults(database, [{ jokeId: recentId }], { performedAt: '2025-01-01T20:00:00Z' });
    createShowWithResults(database, [{ jokeId: upcomingId }], { performedAt: FUTURE_TIMESTAMP });

    expect(listTitles({}, 'lastPerformedAt')).toEqual(['Upcoming', 'Never', 'Old', 'Recent']);
  });
});

it('applies the row limit after the sort order', () => {
  createJokesWithTitles(database, ['Zoo', 'Éclair', 'airport']);

  expect(listJokes(database, {}, 'title', 2)).toMatchObject([{ title: 'airport' }, { title: 'Éclair' }]);
});

it('sorts an edited joke by its new title', () => {
  const [jokeId] = createJokesWithTitles(database, ['Airport', 'Camping']);

  updateJoke(database, jokeId, buildJokeInput({ title: 'Zoo' }));

  expect(listTitles({}, 'title')).toEqual(['Camping', 'Zoo']);
});

it('includes an edit in a repeated search', () => {
  const [jokeId] = createJokesWithTitles(database, ['Airport']);
  listTitles({ searchText: 'tsa' });

  updateJoke(database, jokeId, buildJokeInput({ title: 'Airport', notes: 'TSA' }));

  expect(listTitles({ searchText: 'tsa' })).toEqual(['Airport']);
});
