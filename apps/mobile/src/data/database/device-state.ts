import { eq, sql } from 'drizzle-orm';
import type * as z from 'zod';

import type { Database } from './database';
import { deviceState } from './tables';

/** Returns null if `key` has no value. */
export function readDeviceState<T>(database: Database, key: string, schema: z.ZodType<T>): T | null {
  const row = database.orm.select({ value: deviceState.value }).from(deviceState).where(eq(deviceState.key, key)).get();
  return row ? schema.parse(row.value) : null;
}

export function writeDeviceState(database: Database, key: string, value: NonNullable<unknown>): void {
  database.orm
    .insert(deviceState)
    .values({ key, value })
    .onConflictDoUpdate({ target: deviceState.key, set: { value: sql`excluded.value` } })
    .run();
}

export function deleteDeviceState(database: Database, key: string): void {
  database.orm.delete(deviceState).where(eq(deviceState.key, key)).run();
}
