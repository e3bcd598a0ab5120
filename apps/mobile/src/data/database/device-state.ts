import { eq, sql } from 'drizzle-orm';
import type * as z from 'zod';

import type { Database } from './database';
import { definePreparedQuery } from './prepared-query';
import { deviceState } from './tables';

const getValueQuery = definePreparedQuery(({ orm }) =>
  orm
    .select({ value: deviceState.value })
    .from(deviceState)
    .where(eq(deviceState.key, sql.placeholder('key')))
    .prepare(),
);

const getUpsertQuery = definePreparedQuery(({ orm }) =>
  orm
    .insert(deviceState)
    .values({ key: sql.placeholder('key'), value: sql`${sql.placeholder('json')}` })
    .onConflictDoUpdate({ target: deviceState.key, set: { value: sql`excluded.value` } })
    .prepare(),
);

/** Returns null if `key` has no value. */
export function readDeviceState<T>(database: Database, key: string, schema: z.ZodType<T>): T | null {
  const row = getValueQuery(database).get({ key });
  return row ? schema.parse(row.value) : null;
}

export function writeDeviceStateJson(database: Database, key: string, json: string): void {
  getUpsertQuery(database).run({ key, json });
}

export function writeDeviceState(database: Database, key: string, value: NonNullable<unknown>): void {
  writeDeviceStateJson(database, key, JSON.stringify(value));
}

export function deleteDeviceState(database: Database, key: string): void {
  database.orm.delete(deviceState).where(eq(deviceState.key, key)).run();
}
