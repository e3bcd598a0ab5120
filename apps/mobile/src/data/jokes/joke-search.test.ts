import { buildJokeInput, createJokesWithTitles } from '@test/builders';
import { createTestDatabase } from '@test/test-database';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import times from 'lodash/times';

import { replaceRecords } from '@/data/backup/replace-records';
import { readRecords } from '@/data/backup/snapshot-queries';
import type { Database } from '@/data/database/database';
import { runWrite } from '@/data/database/transaction';
import { importJokes, undoLastImport } from '@/data/import/import-repository';
import { purgeTrashItems } from '@/data/trash/purge-records';
import { normalizeSearchText } from '@/lib/search-text';

import { listJokes } from './joke-queries';
import { deleteJoke, updateJoke } from './joke-repository';
import { createMemoryFileStore } from '../../../../../dev/fakes/memory-file-store';

const BULK_JOKE_COUNT = 300;

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function searchTitles(searchText: string) {
  return listJokes(database, { searchText }).map((joke) => joke.title);
}

function purgeJoke(id: string) {
  deleteJoke(database, id);
  purgeTrashItems(database, createMemoryFileStore('file:///documents/'), [{ recordType: 'joke', id }]);
}

function importNumberedJokes(jokeCount: number) {
  importJokes(
    database,
    times(jokeCount, (index) => buildJokeInput({ title: `Imported ${index}` })),
  );
}

function readMergeOptions() {
  return database.orm.values(sql`select k, v from joke_search_index_config where k like '%merge'`);
}

it('matches the jokes whose normalized text includes the normalized search text', () => {
  const jokeIds = createJokesWithTitles(database, ['A', 'B', 'C', 'D']);
  const characterArbitrary = fc.oneof(
    fc.constantFrom(...'ab '),
    fc.constantFrom(...'AÉßİς寿🎤😀%_"“\'*?^:-+([\\\n\0\u0301\u200d\ufffd\ufffe\uffff', ' OR ', ' NEAR('),
  );
  const textArbitrary = fc.string({ unit: characterArbitrary, minLength: 1, maxLength: 80, size: 'max' });
  const jokeArbitrary = fc.record({ title: textArbitrary, notes: textArbitrary });
  const lengthArbitrary = fc.oneof(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 1, max: 80 }));

  const property = fc.property(fc.tuple(...jokeIds.map(() => jokeArbitrary)), lengthArbitrary, (jokes, length) => {
    jokes.forEach((joke, index) => updateJoke(database, jokeIds[index], buildJokeInput(joke)));
    const searchText = Array.from(jokes[0].notes).slice(-length).join('');
    const expectedIds = jokeIds.filter((_id, index) =>
      normalizeSearchText(`${jokes[index].title}\n${jokes[index].notes}`).includes(
        normalizeSearchText(searchText).trim(),
      ),
    );

    expect(listJokes(database, { searchText }).map((joke) => joke.id)).toEqual(expectedIds);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

it.each([
  ['abcd', 'abc bcd'],
  ['dog OR cat', 'dog'],
  ['dog*', 'dogs'],
  ['d_g', 'dog'],
  ['d%g', 'dog'],
  ['"dog"', 'dog'],
  ['a 🎤', 'a 🎸'],
  ['ab\ufffd', 'ab\uffff'],
])('does not match search text %j to %j', (searchText, title) => {
  createJokesWithTitles(database, [title, searchText]);

  expect(searchTitles(searchText)).toEqual([searchText]);
});

it.each([1, 2, 3, 60, 61])('matches a search text of %i emoji', (length) => {
  const title = '🎤'.repeat(length);
  createJokesWithTitles(database, [title, `${'🎤'.repeat(length - 1)}!`]);

  expect(searchTitles(title)).toEqual([title]);
});

it('does not match the text that an edit replaced', () => {
  const [jokeId] = createJokesWithTitles(database, ['Airport']);

  updateJoke(database, jokeId, buildJokeInput({ title: 'Camping' }));

  expect(searchTitles('airport')).toEqual([]);
});

it('does not match a purged text to the joke that reuses its row id', () => {
  purgeJoke(createJokesWithTitles(database, ['Airport'])[0]);

  createJokesWithTitles(database, ['Camping']);

  expect(searchTitles('airport')).toEqual([]);
});

it('matches the same joke after a VACUUM', () => {
  purgeJoke(createJokesWithTitles(database, ['Airport', 'Camping', 'Zoo'])[2]);

  database.orm.run(sql`VACUUM`);

  expect(searchTitles('camping')).toEqual(['Camping']);
});

describe.each([2, BULK_JOKE_COUNT])('with %i imported jokes', (jokeCount) => {
  beforeEach(() => importNumberedJokes(jokeCount));

  it('matches each of them', () => {
    expect(searchTitles('imported')).toHaveLength(jokeCount);
  });

  it('matches none after the undo, although a new joke reuses a row id', () => {
    undoLastImport(database);
    createJokesWithTitles(database, ['Camping']);

    expect(searchTitles('imported')).toEqual([]);
  });

  it.each([
    ['restored', jokeCount],
    ['imported', 0],
  ])('matches %j to %i jokes after a restore retitles them', (searchText, expectedCount) => {
    const records = readRecords(database);
    for (const joke of records.jokes) joke.title = 'Restored';

    replaceRecords(database, records);

    expect(searchTitles(searchText)).toHaveLength(expectedCount);
  });
});

it('enables automatic merges again after a bulk insert', () => {
  importNumberedJokes(BULK_JOKE_COUNT);

  expect(readMergeOptions()).toEqual([
    ['automerge', 4],
    ['crisismerge', 16],
  ]);
});

it('matches no text of a bulk insert that was rolled back', () => {
  const failImport = () => {
    importNumberedJokes(BULK_JOKE_COUNT);
    throw new Error('Disk full');
  };
  expect(() => runWrite(database, failImport)).toThrow('Disk full');

  createJokesWithTitles(database, ['Camping']);

  expect(searchTitles('imported')).toEqual([]);
});
