import { sql } from 'drizzle-orm';
import type { TypedQueryBuilder } from 'drizzle-orm/query-builders/query-builder';

import type { Database } from './database';

/**
 * Like `query.all()`, for a long result of flat fields with no `mapWith` or `mode`. Each field arrives as one JSON
 * array, so that neither the native driver nor Drizzle converts the values one by one.
 */
export function readRows<TRow>(database: Database, query: TypedQueryBuilder<object, TRow[]>): TRow[] {
  const fieldNames = Object.keys(query._.selectedFields);
  const columnList = sql.raw(fieldNames.map((name) => `"${name}"`).join(', '));
  const arrayList = sql.raw(fieldNames.map((name) => `json_group_array("${name}") as "${name}"`).join(', '));
  const [jsonByFieldName = {}] = database.orm.all<Record<string, string>>(
    sql`with result (${columnList}) as ${query} select ${arrayList} from result`,
  );

  const rows: Record<string, unknown>[] = [];
  for (const [fieldName, json] of Object.entries(jsonByFieldName)) {
    const values: unknown[] = JSON.parse(json);
    for (let index = 0; index < values.length; index++) {
      const row = (rows[index] ??= {});
      row[fieldName] = values[index];
    }
  }
  return rows as TRow[];
}
