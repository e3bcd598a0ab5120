import { and, eq, gte, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { renumberSortIndexes } from '@/data/database/sort-indexes';
import { jokes, setLists, shows } from '@/data/database/tables';
import { runWrite } from '@/data/database/transaction';
import { updateRecord } from '@/data/database/update-record';

import type { TrashItem } from './trash-queries';

/** Returns the record to the sort index that it was deleted from, or to the end if the list is now shorter. */
function undeleteSortedRecord(database: Database, table: typeof jokes | typeof setLists, id: string): void {
  const record = database.orm
    .select({ sortIndex: table.sortIndex })
    .from(table)
    .where(and(eq(table.id, id), isNotNull(table.deletedAt)))
    .get();
  if (!record) return;

  runWrite(database, () => {
    database.orm
      .update(table)
      .set({ sortIndex: sql`${table.sortIndex} + 1` })
      .where(and(isNull(table.deletedAt), gte(table.sortIndex, record.sortIndex)))
      .run();
    updateRecord(database, table, id, { deletedAt: null });
    renumberSortIndexes(database, table);
  });
}

/** The joke does not return to the set lists that its deletion removed it from. */
export function undeleteJoke(database: Database, id: string): void {
  undeleteSortedRecord(database, jokes, id);
}

export function undeleteSetList(database: Database, id: string): void {
  undeleteSortedRecord(database, setLists, id);
}

export function undeleteShow(database: Database, id: string): void {
  runWrite(database, () => updateRecord(database, shows, id, { deletedAt: null }));
}

const UNDELETE_FUNCTIONS = { joke: undeleteJoke, setList: undeleteSetList, show: undeleteShow };

export function undeleteTrashItem(database: Database, { recordType, id }: TrashItem): void {
  UNDELETE_FUNCTIONS[recordType](database, id);
}
