import { readSnapshotFixture } from '@test/snapshot-fixture';
import { createTestDatabase } from '@test/test-database';
import { like } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { deviceState } from '@/data/database/tables';

import { adoptBase, clearBase, confirmUpload, readBaseSnapshot, writeUnconfirmedUpload } from './base-repository';

const snapshot = readSnapshotFixture();
const uploadedSnapshot = { ...snapshot, exportedAt: '2030-01-01T00:00:00.000Z' };

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  adoptBase(database, { snapshot, revision: 'base' });
  writeUnconfirmedUpload(database, 'upload', JSON.stringify(uploadedSnapshot));
});

function confirmTestUpload() {
  confirmUpload(database, { snapshotId: 'upload', revision: 'new', baseRevisions: [] }, 0);
}

function listStoredSnapshotIds() {
  const rows = database.orm.select().from(deviceState).where(like(deviceState.key, 'backupSnapshot:%')).all();
  return rows.map(({ key }) => key.replace('backupSnapshot:', '')).sort();
}

it('makes a confirmed upload the base Snapshot', () => {
  confirmTestUpload();

  expect(readBaseSnapshot(database)).toEqual(uploadedSnapshot);
});

it.each([
  ['a confirmed upload', confirmTestUpload, ['upload']],
  ['another upload', () => writeUnconfirmedUpload(database, 'retry', '{}'), ['base', 'retry']],
  ['a download', () => adoptBase(database, { snapshot, revision: 'new' }), ['new']],
  ['a download of the same revision', () => adoptBase(database, { snapshot, revision: 'base' }), ['base']],
  ['clearing the base', () => clearBase(database), []],
])('stores only the Snapshots in use after %s', (_description, changeBase, expectedIds) => {
  changeBase();

  expect(listStoredSnapshotIds()).toEqual(expectedIds);
});
