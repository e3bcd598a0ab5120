import { buildShowInput, createShowWithJokes, FUTURE_TIMESTAMP } from '@test/show-builders';
import { createTestDatabase } from '@test/test-database';

import type { Database } from '@/data/database/database';
import { removeJokeFromSetList } from '@/data/set-lists/set-list-item-repository';
import { createShow, deleteShow, updateShow } from '@/data/shows/show-repository';

import { getVenueHistory } from './venue-history';

const VENUE = { venueName: 'Laugh Cellar', city: 'Red Deer', state: 'AB' };

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

it('gives each joke the date of its latest show', () => {
  const first = createShowWithJokes(database, ['A'], { performedAt: '2025-05-01T20:00:00.000Z' });
  const second = createShowWithJokes(database, ['B'], { performedAt: '2025-02-01T20:00:00.000Z' });
  createShow(database, buildShowInput({ setListId: first.setList.id, performedAt: '2025-01-01T20:00:00.000Z' }));

  expect(getVenueHistory(database, VENUE)).toEqual({
    [first.jokeIds[0]]: '2025-05-01T20:00:00.000Z',
    [second.jokeIds[0]]: '2025-02-01T20:00:00.000Z',
  });
});

it.each([
  ['in case and outer spaces', { venueName: 'laugh cellar ', city: ' RED DEER' }],
  ['in accents', { venueName: 'Laugh Céllar' }],
  ['in state', { state: '' }],
])('counts a show whose venue differs only %s', (_description, overrides) => {
  const { jokeIds } = createShowWithJokes(database, ['A'], overrides);

  expect(Object.keys(getVenueHistory(database, VENUE))).toEqual(jokeIds);
});

it.each([
  ['at the same name in another city', { city: 'Calgary' }],
  ['at another name in the same city', { venueName: 'Corner Tap' }],
  ['dated in the future', { performedAt: FUTURE_TIMESTAMP }],
])('ignores a show %s', (_description, overrides) => {
  createShowWithJokes(database, ['A'], overrides);

  expect(getVenueHistory(database, VENUE)).toEqual({});
});

it('ignores a deleted show', () => {
  const { show } = createShowWithJokes(database, ['A']);

  deleteShow(database, show.id);

  expect(getVenueHistory(database, VENUE)).toEqual({});
});

it('matches no show to the unnamed venue', () => {
  const { show } = createShowWithJokes(database, ['A'], { venueName: 'Unnamed venue' });

  expect(getVenueHistory(database, show)).toEqual({});
});

it('keeps a joke that left the set list after the show', () => {
  const { setList, jokeIds } = createShowWithJokes(database, ['A']);

  removeJokeFromSetList(database, { setListId: setList.id, jokeId: jokeIds[0] });

  expect(Object.keys(getVenueHistory(database, VENUE))).toEqual(jokeIds);
});

it('counts a show whose venue was edited to this one', () => {
  const { show, jokeIds } = createShowWithJokes(database, ['A'], { venueName: 'Corner Tap' });

  updateShow(database, show.id, VENUE);

  expect(Object.keys(getVenueHistory(database, VENUE))).toEqual(jokeIds);
});
