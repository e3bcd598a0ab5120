import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { openMigratedDatabase, type Database } from '@/data/database/database';

import { openMemoryDatabase } from '../../../dev/fakes/memory-database';

/** Real SQLite in memory, with the real migrations. */
export function createTestDatabase(fileBytes?: Uint8Array) {
  return openMigratedDatabase({ openDatabase: () => openMemoryDatabase(fileBytes), createUuid: randomUUID });
}

/** Makes every later write fail, as on a full disk. */
export function rejectWrites(database: Database) {
  database.orm.run(sql`PRAGMA query_only = ON`);
}
