import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import chunk from 'lodash/chunk';

import type { Database } from './database';

// Keeps a statement under SQLite's limit of 32,766 bound variables.
const ROWS_PER_STATEMENT = 500;

/** Inserts any number of `rows`, zero included. */
export function insertRows<TTable extends SQLiteTable>(
  database: Database,
  table: TTable,
  rows: SQLiteInsertValue<TTable>[],
): void {
  for (const rowChunk of chunk(rows, ROWS_PER_STATEMENT)) {
    database.orm.insert(table).values(rowChunk).run();
  }
}
