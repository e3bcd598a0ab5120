import { getTableName, isTable, type Table } from 'drizzle-orm';

import type { Database } from './database';

/** The values that choose a query's SQL. The user's data belongs in placeholders instead. */
type Variant = (Table | string | string[])[];

function getVariantKey(variant: Variant): string {
  return JSON.stringify(variant.map((value) => (isTable(value) ? getTableName(value) : value)));
}

/**
 * Returns a function that calls `prepare` once for each database and `variant`, because Drizzle takes longer to build
 * most queries than SQLite takes to run them.
 */
export function definePreparedQuery<TVariant extends Variant, TQuery>(
  prepare: (database: Database, ...variant: TVariant) => TQuery,
): (database: Database, ...variant: TVariant) => TQuery {
  const queriesByDatabase = new WeakMap<Database, Record<string, TQuery>>();
  return (database, ...variant) => {
    const queries = queriesByDatabase.get(database) ?? {};
    queriesByDatabase.set(database, queries);
    return (queries[getVariantKey(variant)] ??= prepare(database, ...variant));
  };
}
