import { createJokesWithTitles } from '@test/builders';
import { createRecordedShow } from '@test/show-builders';
import { createTestDatabase } from '@test/test-database';

import type { Database } from '@/data/database/database';
import { listSetListItems } from '@/data/set-lists/set-list-queries';

import { listPerformedJokes } from './performed-joke-queries';
import {
  appendJokeToShow,
  clearStartTimes,
  insertPerformedJoke,
  movePerformedJoke,
  removePerformedJoke,
  setPerformedJokeRating,
  setPerformedJokeStart,
} from './performed-joke-repository';
import { findShow } from './show-queries';

let database: Database;
let showId: string;

beforeEach(async () => {
  database = await createTestDatabase();
  showId = createRecordedShow(database, { A: 0, B: 60, C: 120 }).show.id;
});

function listJokes() {
  return listPerformedJokes(database, showId);
}

function appendNewJoke() {
  appendJokeToShow(database, showId, { id: createJokesWithTitles(database, ['D'])[0], title: 'D' });
}

function moveFirstJokeToEnd() {
  movePerformedJoke(database, showId, { id: listJokes()[0].id, targetId: listJokes()[2].id });
}

function removeFirstJoke() {
  removePerformedJoke(database, listJokes()[0]);
}

describe.each([
  ['appending', appendNewJoke, ['0 A', '1 B', '2 C', '3 D']],
  ['moving', moveFirstJokeToEnd, ['0 B', '1 C', '2 A']],
  ['removing', removeFirstJoke, ['0 B', '1 C']],
])('%s a joke', (_name, editJokes, expectedOrder) => {
  it('numbers the jokes from 0', () => {
    editJokes();

    expect(listJokes().map(({ position, title }) => `${position} ${title}`)).toEqual(expectedOrder);
  });

  it('does not change the set list', () => {
    editJokes();

    const items = listSetListItems(database, findShow(database, showId).setListId);
    expect(items.map((item) => item.title)).toEqual(['A', 'B', 'C']);
  });

  it('advances updatedAt of the show', () => {
    const { updatedAt } = findShow(database, showId);

    editJokes();

    expect(Date.parse(findShow(database, showId).updatedAt)).toBeGreaterThan(Date.parse(updatedAt));
  });
});

it('reinserts a removed joke unchanged', () => {
  setPerformedJokeRating(database, { id: listJokes()[1].id, rating: 'low' });
  const removedJoke = listJokes()[1];
  removePerformedJoke(database, removedJoke);

  insertPerformedJoke(database, removedJoke);

  expect(listJokes()[1]).toMatchObject({ title: 'B', position: 1, startSec: 60, rating: 'low' });
});

it('does not append a joke that the show has', () => {
  appendJokeToShow(database, showId, { id: listJokes()[0].jokeId, title: 'A' });

  expect(listJokes()).toHaveLength(3);
});

it('rounds a start time down', () => {
  setPerformedJokeStart(database, { id: listJokes()[0].id, startSec: 4.9 });

  expect(listJokes()[0].startSec).toBe(4);
});

it('clears every start time', () => {
  clearStartTimes(database, showId);

  expect(listJokes().map((joke) => joke.startSec)).toEqual([null, null, null]);
});

it('rejects a rating for an unknown id', () => {
  expect(() => setPerformedJokeRating(database, { id: 'x', rating: 'high' })).toThrow('No performed joke has id x');
});
