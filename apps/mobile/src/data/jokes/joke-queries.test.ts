import { buildJokeInput, createJokesWithTitles, createSetListWithJokes } from '@test/builders';
import { createTestDatabase } from '@test/test-database';

import type { Database } from '@/data/database/database';
import { deleteSetList } from '@/data/set-lists/set-list-repository';

import { countJokesByStatus, countSetListsWithJoke, findJoke, listJokes, type JokeFilter } from './joke-queries';
import { createJoke, deleteJoke } from './joke-repository';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function listTitles(filter: JokeFilter) {
  return listJokes(database, filter).map((joke) => joke.title);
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

  expect(countSetListsWithJoke(database, jokeId)).toBe(1);
});

it('finds no joke for an unknown id', () => {
  expect(findJoke(database, 'unknown')).toBeNull();
});
