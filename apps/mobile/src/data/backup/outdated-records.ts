import type { Database } from '@/data/database/database';
import { inIdList } from '@/data/database/in-id-list';
import { jokes, performedJokes, setListItems, setLists, shows } from '@/data/database/tables';
import { areValuesEqual, indexById, type SnapshotRecords } from '@/lib/backup/snapshot-records';

type RecordTable = typeof jokes | typeof setLists | typeof setListItems | typeof shows | typeof performedJokes;

// One new joke changes the sort index of every other, which must not rewrite their text and its search index.
const IGNORED_FIELDS = ['sortIndex'];

function deleteOutdatedRows<T extends { id: string }>(
  { orm }: Database,
  table: RecordTable,
  storedRecords: T[],
  newRecords: T[],
): { deletedIds: Set<string>; missingRecords: T[] } {
  const missingRecords = indexById(newRecords);
  const deletedIds = new Set<string>();
  for (const record of storedRecords) {
    if (areValuesEqual(record, missingRecords.get(record.id), IGNORED_FIELDS)) missingRecords.delete(record.id);
    else deletedIds.add(record.id);
  }
  orm
    .delete(table)
    .where(inIdList(table.id, [...deletedIds]))
    .run();
  return { deletedIds, missingRecords: [...missingRecords.values()] };
}

/**
 * Deletes each of `storedRecords` that `records` lacks or changes, and returns those of `records` that remain to be
 * inserted. A merge usually changes a few records of thousands. The caller saves the sort indexes.
 */
export function deleteOutdatedRecords(
  database: Database,
  storedRecords: SnapshotRecords,
  records: SnapshotRecords,
): SnapshotRecords {
  const jokeResult = deleteOutdatedRows(database, jokes, storedRecords.jokes, records.jokes);
  const setListResult = deleteOutdatedRows(database, setLists, storedRecords.setLists, records.setLists);
  const showResult = deleteOutdatedRows(database, shows, storedRecords.shows, records.shows);

  // Deleting a parent has deleted its children too.
  const remainingItems = storedRecords.items.filter(
    (item) => !setListResult.deletedIds.has(item.setListId) && !jokeResult.deletedIds.has(item.jokeId),
  );
  const remainingPerformedJokes = storedRecords.performedJokes.filter(
    ({ showId }) => !showResult.deletedIds.has(showId),
  );
  const itemResult = deleteOutdatedRows(database, setListItems, remainingItems, records.items);
  const performedJokeResult = deleteOutdatedRows(
    database,
    performedJokes,
    remainingPerformedJokes,
    records.performedJokes,
  );

  return {
    jokes: jokeResult.missingRecords,
    setLists: setListResult.missingRecords,
    items: itemResult.missingRecords,
    shows: showResult.missingRecords,
    performedJokes: performedJokeResult.missingRecords,
  };
}
