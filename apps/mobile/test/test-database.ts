import { randomUUID } from 'node:crypto';

import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { sql } from 'drizzle-orm';

import { openMigratedDatabase, type Database } from '@/data/database/database';

import { createMemoryOrm, openMemoryConnection } from '../../../dev/fakes/memory-database';

declare global {
  /** See environments/. */
  const sqlite3: Sqlite3Static;
}

/** Real SQLite in memory, with the real migrations. */
export function createTestDatabase(fileBytes?: Uint8Array) {
  const orm = createMemoryOrm(openMemoryConnection(sqlite3, fileBytes));
  return openMigratedDatabase({ openDatabase: async () => orm, createUuid: randomUUID });
}

/** Makes every later write fail, as on a full disk. */
export function rejectWrites(database: Database) {
  database.orm.run(sql`PRAGMA query_only = ON`);
}
