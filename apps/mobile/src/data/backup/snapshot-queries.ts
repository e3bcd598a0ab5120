import { SCHEMA_VERSION, type Snapshot } from '@setlight/schema';
import { count, getTableColumns, isNotNull, isNull } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { readRows } from '@/data/database/read-rows';
import { jokes, performedJokes, setListItems, setLists, shows } from '@/data/database/tables';
import { getCurrentTimestamp } from '@/data/database/timestamps';
import { readJokes } from '@/data/jokes/joke-records';
import type { RecordCounts, SnapshotRecords } from '@/lib/backup/snapshot-records';

export function readShows(database: Database): Snapshot['shows'] {
  const { venueKey, audioUri, audioDurationSec, ...columns } = getTableColumns(shows);
  const rows = readRows(database, database.orm.select(columns).from(shows));
  return rows.map((show) => ({ ...show, audioUri: null, audioDurationSec: null }));
}

/** Every record, Trash included, with the audio fields cleared. */
export function readRecords(database: Database): SnapshotRecords {
  return {
    jokes: readJokes(database),
    setLists: readRows(database, database.orm.select().from(setLists)),
    items: readRows(database, database.orm.select().from(setListItems)),
    shows: readShows(database),
    performedJokes: readRows(database, database.orm.select().from(performedJokes)),
  };
}

export function readSnapshot(database: Database, deviceId: string, baseRevisions: string[] = []): Snapshot {
  return {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: getCurrentTimestamp(),
    deviceId,
    baseRevisions,
    ...readRecords(database),
  };
}

export function listRecordedShowIds({ orm }: Database): string[] {
  const rows = orm.select({ id: shows.id }).from(shows).where(isNotNull(shows.audioUri)).all();
  return rows.map((show) => show.id);
}

export function countLocalRecords({ orm }: Database): RecordCounts {
  function countLiveRows(table: typeof jokes | typeof setLists | typeof shows): number {
    return orm.select({ rowCount: count() }).from(table).where(isNull(table.deletedAt)).get()?.rowCount ?? 0;
  }

  return { jokeCount: countLiveRows(jokes), setListCount: countLiveRows(setLists), showCount: countLiveRows(shows) };
}
