import { and, eq, isNotNull, ne, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { inIdList } from '@/data/database/in-id-list';
import { jokes, performedJokes, setLists, shows } from '@/data/database/tables';
import { runWrite } from '@/data/database/transaction';
import { deleteQueuedFiles, enqueueFileDeletions } from '@/data/recordings/file-deletion';
import type { FileStore } from '@/platform/files';

import type { TrashItem } from './trash-queries';

type TrashItemKey = Pick<TrashItem, 'recordType' | 'id'>;

/** Matches no live record: a merge can undelete one while the confirmation is open. */
function buildPurgeCondition(table: typeof jokes | typeof setLists | typeof shows, ids: string[]): SQL {
  return sql`${isNotNull(table.deletedAt)} and ${inIdList(table.id, ids)}`;
}

function purgeJokes({ orm }: Database, ids: string[]): void {
  const isPurged = buildPurgeCondition(jokes, ids);
  // Leaves the shows' updatedAt unchanged, so that a merge never prefers this copy to another device's edit.
  orm
    .update(performedJokes)
    .set({ title: sql`${jokes.title}` })
    .from(jokes)
    .where(and(isPurged, eq(jokes.id, performedJokes.jokeId), ne(jokes.title, performedJokes.title)))
    .run();
  orm.delete(jokes).where(isPurged).run();
}

function purgeSetLists({ orm }: Database, ids: string[]): void {
  orm.delete(setLists).where(buildPurgeCondition(setLists, ids)).run();
}

/** Returns the `audioUri` of each purged show that had a recording. */
function purgeShows({ orm }: Database, ids: string[]): string[] {
  const rows = orm.delete(shows).where(buildPurgeCondition(shows, ids)).returning({ audioUri: shows.audioUri }).all();
  return rows.flatMap((row) => row.audioUri ?? []);
}

function getRecordIds(items: readonly TrashItemKey[], recordType: TrashItem['recordType']): string[] {
  return items.filter((item) => item.recordType === recordType).map((item) => item.id);
}

/** Deletes audio files only after the commit, so that a failed write leaves every show with its recording. */
export function purgeTrashItems(database: Database, documentFiles: FileStore, items: readonly TrashItemKey[]): void {
  runWrite(database, () => {
    purgeJokes(database, getRecordIds(items, 'joke'));
    purgeSetLists(database, getRecordIds(items, 'setList'));
    enqueueFileDeletions(database, purgeShows(database, getRecordIds(items, 'show')));
  });
  deleteQueuedFiles(database, documentFiles);
}
