import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import type { SqliteOrm } from '@/platform/services';

/** Opens real SQLite in memory, empty or from the bytes of a database file. */
export async function openMemoryDatabase(fileBytes?: Uint8Array): Promise<SqliteOrm> {
  const { Database } = await initSqlJs();
  return drizzle(new Database(fileBytes));
}
