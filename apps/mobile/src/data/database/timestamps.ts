import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}

export function createRecordTimestamps(): { createdAt: string; updatedAt: string; deletedAt: null } {
  const now = getCurrentTimestamp();
  return { createdAt: now, updatedAt: now, deletedAt: null };
}

/** The later of now and the stored value plus 1 ms, so `updatedAt` increases even if the clock is set back. */
export function getNextUpdatedAt(table: { updatedAt: SQLiteColumn }): SQL<string> {
  return sql`max(${getCurrentTimestamp()}, strftime('%Y-%m-%dT%H:%M:%fZ', ${table.updatedAt}, '+0.001 seconds'))`;
}
