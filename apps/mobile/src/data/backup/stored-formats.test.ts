import { readFixture, readSnapshotFixture } from '@test/snapshot-fixture';
import { createTestDatabase } from '@test/test-database';

import { waveforms } from '@/data/database/tables';
import { listJokes } from '@/data/jokes/joke-queries';
import { findShow } from '@/data/shows/show-queries';
import { parseSnapshot } from '@/lib/backup/parse-snapshot';

import { loadBackupStore } from './backup-store';
import { readBase, readBaseSnapshot } from './base-repository';
import { replaceRecords } from './replace-records';
import { readRecords } from './snapshot-queries';

const { jokes, setLists, items, shows, performedJokes } = readSnapshotFixture();
const expectedRecords = { jokes, setLists, items, shows, performedJokes };

it('restores every record of a version 1 Snapshot', async () => {
  const database = await createTestDatabase();

  replaceRecords(database, parseSnapshot(readFixture('snapshot-v1.json').toString()));

  expect(readRecords(database)).toEqual(expectedRecords);
});

it('opens every record of a version 1 database', async () => {
  const database = await createTestDatabase(readFixture('database-v1.sqlite'));

  expect(readRecords(database)).toEqual(expectedRecords);
});

it('opens the recording of a version 1 database', async () => {
  const database = await createTestDatabase(readFixture('database-v1.sqlite'));

  expect(findShow(database, shows[0].id)).toMatchObject({
    audioUri: 'recordings/laugh-cellar.m4a',
    audioDurationSec: 312,
  });
  expect(database.orm.select().from(waveforms).all()).toEqual([{ showId: shows[0].id, levels: [0, 0.5, 1] }]);
});

it('opens the base of a version 1 database', async () => {
  const database = await createTestDatabase(readFixture('database-v1.sqlite'));

  expect(readBase(database)).toMatchObject({ revision: 'eeeeeeee-0000-4000-8000-000000000003', changeCount: 1 });
});

it('opens the base Snapshot of a version 1 database', async () => {
  const database = await createTestDatabase(readFixture('database-v1.sqlite'));

  expect(readBaseSnapshot(database)).toEqual(readSnapshotFixture());
});

it('searches the index of a version 1 database', async () => {
  const database = await createTestDatabase(readFixture('database-v1.sqlite'));

  expect(listJokes(database, { searchText: 'tsa' })).toMatchObject([{ title: 'Airport bit' }]);
});

it('opens a version 1 backup state', async () => {
  const storedState = {
    deviceId: 'dddddddd-0000-4000-8000-000000000001',
    schemaVersion: 1,
    autoBackup: true,
    lastBackupAt: '2026-12-20T12:40:00.000Z',
    lastRestoreAt: '2026-12-01T08:00:00.000Z',
    queueEntry: { reason: 'offline', isAnnounced: true },
    accountEmail: 'comic@example.com',
    isSignedIn: true,
    codeRequest: null,
  };
  const storage = { getItem: async () => JSON.stringify(storedState), setItem: jest.fn() };

  const store = await loadBackupStore(storage, jest.fn());

  expect(store.getState()).toEqual(storedState);
});
