import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

export function inJsonArray(column: SQLiteColumn, json: string | Placeholder): SQL {
  return sql`${column} in (select value from json_each(${json}))`;
}

/** Like `inArray`, but binds one variable for any number of `ids`. */
export function inIdList(column: SQLiteColumn, ids: readonly string[]): SQL {
  return inJsonArray(column, JSON.stringify(ids));
}
