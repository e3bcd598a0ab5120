import { sql } from 'drizzle-orm';
import type { TypedQueryBuilder } from 'drizzle-orm/query-builders/query-builder';

import type { Database } from './database';
import { defineResultTable } from './result-table';

interface RowsQuery<TRow> {
  all: (placeholderValues?: Record<string, unknown>) => TRow[];
}

function parseRows(jsonByFieldName: Record<string, string> = {}): object[] {
  const rows: Record<string, unknown>[] = [];
  for (const [fieldName, json] of Object.entries(jsonByFieldName)) {
    const values: unknown[] = JSON.parse(json);
    for (let index = 0; index < values.length; index++) {
      const row = (rows[index] ??= {});
      row[fieldName] = values[index];
    }
  }
  return rows;
}

/**
 * Like `query.prepare()`, for a long result of flat fields with no `mapWith` or `mode`. Each field arrives as one JSON
 * array, so that neither the native driver nor Drizzle converts the values one by one.
 */
export function prepareRowsQuery<TRow>({ orm }: Database, query: TypedQueryBuilder<object, TRow[]>): RowsQuery<TRow> {
  const { fieldNames, withClause } = defineResultTable(query);
  const arrayFields = fieldNames.map((name) => [name, sql.raw(`json_group_array("${name}")`).mapWith(String)] as const);
  const arraysQuery = orm
    .select(Object.fromEntries(arrayFields))
    .from(sql`(${withClause} select * from result)`)
    .prepare();
  return { all: (placeholderValues) => parseRows(arraysQuery.get(placeholderValues)) as TRow[] };
}

/** Like `query.all()`, for a query that `prepareRowsQuery` accepts. */
export function readRows<TRow>(database: Database, query: TypedQueryBuilder<object, TRow[]>): TRow[] {
  return prepareRowsQuery(database, query).all();
}
