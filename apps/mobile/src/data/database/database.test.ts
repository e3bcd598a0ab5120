import { createTestDatabase } from '@test/test-database';
import { sql } from 'drizzle-orm';

import { openMigratedDatabase, type Database } from './database';
import migrations from './migrations/migrations';
import { waveforms } from './tables';

const VIOLATION_MESSAGE = 'foreign_key_check found 1 violations after migration';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
  database.orm.run(sql`PRAGMA foreign_keys = OFF`);
  database.orm.insert(waveforms).values({ showId: 'missing', levels: [] }).run();
});

function reopenDatabase() {
  return openMigratedDatabase({ openDatabase: async () => database.orm, createUuid: database.createUuid });
}

function markLastMigrationUnchecked() {
  database.orm.run(sql.raw(`PRAGMA user_version = ${migrations.journal.entries.length - 1}`));
}

it('rejects a foreign key violation after a new migration', async () => {
  markLastMigrationUnchecked();

  await expect(reopenDatabase()).rejects.toThrow(VIOLATION_MESSAGE);
});

it('repeats a foreign key check that failed', async () => {
  markLastMigrationUnchecked();
  await reopenDatabase().catch(() => undefined);

  await expect(reopenDatabase()).rejects.toThrow(VIOLATION_MESSAGE);
});

it('does not repeat a foreign key check that passed', async () => {
  await expect(reopenDatabase()).resolves.toHaveProperty('transaction', null);
});

it('enforces foreign keys when it skips the check', async () => {
  const { orm } = await reopenDatabase();

  expect(orm.get(sql`PRAGMA foreign_keys`)).toEqual({ foreign_keys: 1 });
});
