import { eq, getTableName } from 'drizzle-orm';

import type { Database } from './database';
import type { jokes, setLists, shows } from './tables';
import { getNextUpdatedAt } from './timestamps';

type RecordTable = typeof jokes | typeof setLists | typeof shows;

/** Applies `changes` and advances `updatedAt`. Throws if no row has `id`, so that an edit is never dropped silently. */
export function updateRecord<TTable extends RecordTable>(
  database: Database,
  table: TTable,
  id: string,
  changes: Partial<TTable['$inferInsert']> = {},
): void {
  const updatedRows = database.orm
    .update<RecordTable>(table)
    .set({ ...changes, updatedAt: getNextUpdatedAt(table) })
    .where(eq(table.id, id))
    .returning({ id: table.id })
    .all();
  if (updatedRows.length === 0) throw new Error(`Table ${getTableName(table)} has no row with id ${id}`);
}
