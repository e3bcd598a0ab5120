import { sql, type SQL } from 'drizzle-orm';
import type { TypedQueryBuilder } from 'drizzle-orm/query-builders/query-builder';

import type { Database } from './database';
import { defineResultTable } from './result-table';

/** A subquery for the rows of `query` as one JSON array. The fields in `jsonFieldNames` hold JSON themselves. */
export function selectRowsJson<TRow>(
  query: TypedQueryBuilder<object, TRow[]>,
  jsonFieldNames: string[] = [],
): SQL<TRow[]> {
  const { fieldNames, withClause } = defineResultTable(query);
  const entries = fieldNames.map(
    (name) => `'${name}', ${jsonFieldNames.includes(name) ? `json("${name}")` : `"${name}"`}`,
  );
  const rowJson = sql.raw(`json_object(${entries.join(', ')})`);
  return sql`(${withClause} select json_group_array(${rowJson}) from result)`;
}

export function readJsonText({ orm }: Database, expression: SQL): string {
  return orm.get<{ json: string }>(sql`select ${expression} as json`).json;
}

export function readJsonValue<T>(database: Database, expression: SQL<T>): T {
  return JSON.parse(readJsonText(database, expression));
}
