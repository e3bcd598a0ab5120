import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import chunk from 'lodash/chunk';

import type { Database } from './database';
import { definePreparedQuery } from './prepared-query';

// Bounds the size of the JSON that one statement holds in memory.
const ROWS_PER_STATEMENT = 5_000;

const getInsertQuery = definePreparedQuery(({ orm }, table: SQLiteTable) => {
  const fieldValues = Object.keys(getTableColumns(table)).map((fieldName) => `value ->> '${fieldName}'`);
  return orm
    .insert(table)
    .select(sql`select ${sql.raw(fieldValues.join(', '))} from jsonb_each(${sql.placeholder('rowsJson')})`)
    .prepare();
});

/**
 * Inserts any number of `rows`, zero included. A missing field is stored as null. The rows are bound as one JSON
 * value, because Drizzle takes far longer to build a parameter for each field than SQLite takes to insert it.
 */
export function insertRows<TTable extends SQLiteTable>(
  database: Database,
  table: TTable,
  rows: TTable['$inferInsert'][],
): void {
  for (const rowChunk of chunk(rows, ROWS_PER_STATEMENT)) {
    getInsertQuery(database, table).run({ rowsJson: JSON.stringify(rowChunk) });
  }
}
