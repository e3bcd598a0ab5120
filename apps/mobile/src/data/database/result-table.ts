import { sql, type SQL } from 'drizzle-orm';
import type { TypedQueryBuilder } from 'drizzle-orm/query-builders/query-builder';

interface ResultTable {
  fieldNames: string[];
  withClause: SQL;
}

/** `withClause` defines the table `result`: the rows of `query`, with each column named as its selected field. */
export function defineResultTable(query: TypedQueryBuilder<object>): ResultTable {
  const fieldNames = Object.keys(query._.selectedFields);
  const columnList = sql.raw(fieldNames.map((name) => `"${name}"`).join(', '));
  return { fieldNames, withClause: sql`with result (${columnList}) as ${query}` };
}
