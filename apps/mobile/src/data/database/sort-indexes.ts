import { and, between, eq, isNull, ne, sql } from 'drizzle-orm';

import type { MoveRequest } from '@/lib/ordering';

import type { Database } from './database';
import type { jokes, setLists } from './tables';

// The live rows of these tables always have the sort indexes 0..n-1.
type SortedTable = typeof jokes | typeof setLists;

function getSortIndex(database: Database, table: SortedTable, id: string): number {
  const row = database.orm
    .select({ sortIndex: table.sortIndex })
    .from(table)
    .where(and(eq(table.id, id), isNull(table.deletedAt)))
    .get();
  if (!row) throw new Error(`No live record has id ${id}`);
  return row.sortIndex;
}

/** Frees the sort indexes 0..count-1 for new rows. */
export function reserveFirstSortIndexes(database: Database, table: SortedTable, count: number): void {
  database.orm
    .update(table)
    .set({ sortIndex: sql`${table.sortIndex} + ${count}` })
    .where(isNull(table.deletedAt))
    .run();
}

export function moveSortedRecord(database: Database, table: SortedTable, { id, targetId }: MoveRequest): void {
  const fromIndex = getSortIndex(database, table, id);
  const toIndex = getSortIndex(database, table, targetId);
  const offset = fromIndex < toIndex ? -1 : 1;
  const isInMovedRange = between(table.sortIndex, Math.min(fromIndex, toIndex), Math.max(fromIndex, toIndex));

  database.orm
    .update(table)
    .set({ sortIndex: sql`iif(${table.sortIndex} = ${fromIndex}, ${toIndex}, ${table.sortIndex} + ${offset})` })
    .where(and(isNull(table.deletedAt), isInMovedRange))
    .run();
}

/** Gives each stored row the `sortIndex` of the one of `records` that has its id, in one statement. */
export function saveSortIndexes(
  database: Database,
  table: SortedTable,
  records: readonly { id: string; sortIndex: number }[],
): void {
  const indexesJson = JSON.stringify(records.map(({ id, sortIndex }) => [id, sortIndex]));
  database.orm
    .update(table)
    .set({ sortIndex: sql`pair.value ->> 1` })
    .from(sql`jsonb_each(${indexesJson}) as pair`)
    .where(sql`${table.id} = pair.value ->> 0 and ${table.sortIndex} <> pair.value ->> 1`)
    .run();
}

/** Closes the gaps that deleted rows leave. */
export function renumberSortIndexes(database: Database, table: SortedTable): void {
  const ranked = database.orm
    .select({
      rowId: sql`rowid`.as('ranked_row_id'),
      newIndex: sql<number>`row_number() over (order by ${table.sortIndex}) - 1`.as('new_index'),
    })
    .from(table)
    .where(isNull(table.deletedAt))
    .as('ranked');

  database.orm
    .update(table)
    .set({ sortIndex: sql`${ranked.newIndex}` })
    .from(ranked)
    .where(and(eq(sql`${table}.rowid`, ranked.rowId), ne(table.sortIndex, ranked.newIndex)))
    .run();
}
