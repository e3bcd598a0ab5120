import { buildJokeInput } from '@test/builders';
import { countIndexSegments } from '@test/search-index';
import { createTestDatabase } from '@test/test-database';
import times from 'lodash/times';

import type { Database } from '@/data/database/database';
import { getChangeCount } from '@/data/database/transaction';

import { listJokes } from './joke-queries';
import { createJoke, updateJoke } from './joke-repository';
import { compactSearchIndex } from './search-index';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function createJokes(jokeCount: number) {
  return times(jokeCount, (index) => createJoke(database, buildJokeInput({ title: `Joke ${index}` })));
}

it('leaves one segment after 50 changes', () => {
  createJokes(50);

  compactSearchIndex(database);

  expect(countIndexSegments(database)).toBe(1);
});

it('does nothing until 50 more changes have been made', () => {
  createJokes(50);
  compactSearchIndex(database);
  createJokes(49);

  compactSearchIndex(database);

  expect(countIndexSegments(database)).toBeGreaterThan(1);
});

it.each([
  ['joke', 49],
  ['camping', 1],
])('leaves %j matching %i jokes', (searchText, expectedCount) => {
  updateJoke(database, createJokes(50)[0].id, buildJokeInput({ title: 'Camping' }));

  compactSearchIndex(database);

  expect(listJokes(database, { searchText })).toHaveLength(expectedCount);
});

it('does not count as a change that needs a backup', () => {
  createJokes(50);

  compactSearchIndex(database);

  expect(getChangeCount(database)).toBe(50);
});
