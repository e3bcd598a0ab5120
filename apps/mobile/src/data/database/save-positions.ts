import { sql } from 'drizzle-orm';

import type { Database } from './database';
import type { performedJokes, setListItems } from './tables';

/** Sets the `position` of each of `orderedRows` to its index, in one statement. */
export function savePositions(
  database: Database,
  table: typeof setListItems | typeof performedJokes,
  orderedRows: readonly { id: string }[],
): void {
  const idsJson = JSON.stringify(orderedRows.map((row) => row.id));
  database.orm
    .update(table)
    .set({ position: sql`ordered.key` })
    .from(sql`json_each(${idsJson}) as ordered`)
    .where(sql`${table.id} = ordered.value and ${table.position} <> ordered.key`)
    .run();
}
