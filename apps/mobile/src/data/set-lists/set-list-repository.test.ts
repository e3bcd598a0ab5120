import { createJokesWithTitles, createSetListWithJokes } from '@test/builders';
import { createTestDatabase } from '@test/test-database';

import type { Database } from '@/data/database/database';

import { findSetList, listSetListItems, listSetLists, listSetListSummaries } from './set-list-queries';
import { createEmptySetList, deleteSetList, duplicateSetList, moveSetList, updateSetList } from './set-list-repository';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function listIndexedNames() {
  return listSetLists(database).map(({ sortIndex, name }) => `${sortIndex}: ${name}`);
}

function createThreeSetLists() {
  return ['C', 'B', 'A'].map((name) => createSetListWithJokes(database, [], { name }).id).reverse();
}

it('lists a new set list first, under an unused name', () => {
  createEmptySetList(database);
  createEmptySetList(database);

  expect(listIndexedNames()).toEqual(['0: New set 2', '1: New set']);
});

it('keeps the manual length while the mode is auto', () => {
  const { id } = createSetListWithJokes(database, [], { lengthMode: 'manual', manualLengthSec: 600 });

  updateSetList(database, id, { lengthMode: 'auto' });

  expect(findSetList(database, id)).toMatchObject({ lengthMode: 'auto', manualLengthSec: 600 });
});

it.each([
  ['an empty name', { name: '' }],
  ['a name of 121 characters', { name: 'x'.repeat(121) }],
  ['a target of ten hours', { targetLengthSec: 36_000 }],
  ['a negative manual length', { manualLengthSec: -1 }],
])('rejects %s', (_description, changes) => {
  const setList = createEmptySetList(database);

  expect(() => updateSetList(database, setList.id, changes)).toThrow(expect.objectContaining({ name: 'ZodError' }));
  expect(findSetList(database, setList.id)).toEqual(setList);
});

it('renumbers the set lists after a move', () => {
  const [idA, , idC] = createThreeSetLists();

  moveSetList(database, { id: idC, targetId: idA });

  expect(listIndexedNames()).toEqual(['0: C', '1: A', '2: B']);
});

it('renumbers the set lists after a deletion', () => {
  const [, idB] = createThreeSetLists();

  deleteSetList(database, idB);

  expect(listIndexedNames()).toEqual(['0: A', '1: C']);
});

it('keeps the items of a deleted set list', () => {
  const { id } = createSetListWithJokes(database, createJokesWithTitles(database, ['A']));

  deleteSetList(database, id);

  expect(listSetListItems(database, id)).toMatchObject([{ title: 'A' }]);
});

it('summarizes each set list with its jokes in set order', () => {
  const [firstId, secondId] = createJokesWithTitles(database, ['He said "no", twice', '[1]']);
  createSetListWithJokes(database, [secondId, firstId]);
  createEmptySetList(database);

  expect(listSetListSummaries(database)).toMatchObject([
    { name: 'New set', jokes: [] },
    {
      name: 'Tight five',
      jokes: [{ title: '[1]', status: 'working', durationSec: 60 }, { title: 'He said "no", twice' }],
    },
  ]);
});

describe('a duplicate', () => {
  it('is listed first, under a new name', () => {
    const [, idB] = createThreeSetLists();

    duplicateSetList(database, idB);

    expect(listIndexedNames()).toEqual(['0: B copy', '1: A', '2: B', '3: C']);
  });

  it('has the same jokes in the same order', () => {
    const { id } = createSetListWithJokes(database, createJokesWithTitles(database, ['A', 'B']).reverse());

    const copy = duplicateSetList(database, id);

    expect(listSetListItems(database, copy.id)).toMatchObject([{ title: 'B' }, { title: 'A' }]);
  });

  it('has the same length settings', () => {
    const lengthSettings = { lengthMode: 'manual', manualLengthSec: 280, targetLengthSec: 300 } as const;
    const { id } = createSetListWithJokes(database, [], lengthSettings);

    const copy = duplicateSetList(database, id);

    expect(findSetList(database, copy.id)).toMatchObject(lengthSettings);
  });
});
