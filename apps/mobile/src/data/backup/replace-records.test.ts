import { readSnapshotFixture } from '@test/snapshot-fixture';
import { createTestDatabase } from '@test/test-database';
import { sql } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';

import type { Database } from '@/data/database/database';
import { listJokes } from '@/data/jokes/joke-queries';
import { createEmptySetList } from '@/data/set-lists/set-list-repository';

import { replaceRecords } from './replace-records';
import { readRecords } from './snapshot-queries';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  replaceRecords(database, readSnapshotFixture());
});

function countWrittenRows() {
  return database.orm.values<[number]>(sql`select total_changes()`)[0][0];
}

it.each([
  ['items', 'jokes'],
  ['items', 'setLists'],
  ['performedJokes', 'shows'],
] as const)('keeps the unchanged %s of changed %s', (childName, parentName) => {
  const records = readSnapshotFixture();
  for (const parent of records[parentName]) parent.updatedAt = '2030-01-01T00:00:00.000Z';

  replaceRecords(database, records);

  expect(sortBy(readRecords(database)[childName], 'id')).toEqual(sortBy(records[childName], 'id'));
});

it('makes a changed joke searchable by its new notes', () => {
  const records = readSnapshotFixture();
  records.jokes[0].notes = 'A zeppelin.';

  replaceRecords(database, records);

  expect(listJokes(database, { searchText: 'zeppelin' })).toMatchObject([{ title: 'Airport bit' }]);
});

it('writes only the change count if no record differs', () => {
  const rowCountBefore = countWrittenRows();

  replaceRecords(database, readSnapshotFixture());

  expect(countWrittenRows() - rowCountBefore).toBe(1);
});

function swapFirstSortIndexes(records: { sortIndex: number; deletedAt: string | null }[]) {
  const [first, second] = records.filter((record) => record.deletedAt === null);
  [first.sortIndex, second.sortIndex] = [second.sortIndex, first.sortIndex];
}

describe.each(['jokes', 'setLists'] as const)('if two %s have only changed their order', (collectionName) => {
  let records;

  beforeEach(() => {
    createEmptySetList(database);
    records = readRecords(database);
    swapFirstSortIndexes(records[collectionName]);
  });

  it('saves the new order', () => {
    replaceRecords(database, records);

    expect(readRecords(database)[collectionName]).toEqual(records[collectionName]);
  });

  it('writes only their two rows and the change count', () => {
    const rowCountBefore = countWrittenRows();

    replaceRecords(database, records);

    expect(countWrittenRows() - rowCountBefore).toBe(3);
  });
});
