import type { Database } from '@/data/database/database';
import { inIdList } from '@/data/database/in-id-list';
import { readRows } from '@/data/database/read-rows';
import { jokes, performedJokes, setListItems, setLists, shows } from '@/data/database/tables';
import { readJokes } from '@/data/jokes/joke-records';
import { areValuesEqual, indexById, type SnapshotRecords } from '@/lib/backup/snapshot-records';

import { readShows } from './snapshot-queries';

type RecordTable = typeof jokes | typeof setLists | typeof setListItems | typeof shows | typeof performedJokes;

/**
 * Deletes each stored record that `records` lacks or changes, and returns those of `records` that remain to be
 * inserted. A merge usually changes a few records of thousands.
 */
export function deleteOutdatedRecords(database: Database, records: SnapshotRecords): SnapshotRecords {
  const { orm } = database;

  function deleteOutdatedRows<T extends { id: string }>(table: RecordTable, storedRecords: T[], newRecords: T[]): T[] {
    const missingRecords = indexById(newRecords);
    const outdatedIds: string[] = [];
    for (const record of storedRecords) {
      if (areValuesEqual(record, missingRecords.get(record.id))) missingRecords.delete(record.id);
      else outdatedIds.push(record.id);
    }
    orm.delete(table).where(inIdList(table.id, outdatedIds)).run();
    return [...missingRecords.values()];
  }

  const missingParents = {
    jokes: deleteOutdatedRows(jokes, readJokes(database), records.jokes),
    setLists: deleteOutdatedRows(setLists, readRows(database, orm.select().from(setLists)), records.setLists),
    shows: deleteOutdatedRows(shows, readShows(database), records.shows),
  };
  // The children are read only now, because deleting a parent deletes them too.
  const storedItems = readRows(database, orm.select().from(setListItems));
  const storedPerformedJokes = readRows(database, orm.select().from(performedJokes));
  return {
    ...missingParents,
    items: deleteOutdatedRows(setListItems, storedItems, records.items),
    performedJokes: deleteOutdatedRows(performedJokes, storedPerformedJokes, records.performedJokes),
  };
}
