import { SCHEMA_VERSION, type Snapshot } from '@setlight/schema';
import { count, getTableColumns, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import mapValues from 'lodash/mapValues';

import type { Database } from '@/data/database/database';
import { readJsonText, readJsonValue, selectRowsJson } from '@/data/database/select-json';
import { jokes, performedJokes, setListItems, setLists, shows } from '@/data/database/tables';
import { getCurrentTimestamp } from '@/data/database/timestamps';
import { selectJokesJson } from '@/data/jokes/joke-records';
import { PERFORMED_JOKE_COLUMNS } from '@/data/shows/performed-joke-queries';
import type { RecordCounts, SnapshotRecords } from '@/lib/backup/snapshot-records';

type SnapshotHeader = Omit<Snapshot, keyof SnapshotRecords>;

type CollectionSubqueries = { [TName in keyof SnapshotRecords]: SQL<SnapshotRecords[TName]> };

function selectCollectionsJson(database: Database): CollectionSubqueries {
  const { orm } = database;
  const { venueKey, ...showColumns } = getTableColumns(shows);
  const showFields = { ...showColumns, audioUri: sql<null>`null`, audioDurationSec: sql<null>`null` };
  return {
    jokes: selectJokesJson(database),
    setLists: selectRowsJson(orm.select().from(setLists)),
    items: selectRowsJson(orm.select().from(setListItems)),
    shows: selectRowsJson(orm.select(showFields).from(shows)),
    performedJokes: selectRowsJson(orm.select(PERFORMED_JOKE_COLUMNS).from(performedJokes)),
  };
}

/** Every record, Trash included, with the audio fields cleared. */
export function readRecords(database: Database): SnapshotRecords {
  const subqueries = selectCollectionsJson(database);
  return {
    jokes: readJsonValue(database, subqueries.jokes),
    setLists: readJsonValue(database, subqueries.setLists),
    items: readJsonValue(database, subqueries.items),
    shows: readJsonValue(database, subqueries.shows),
    performedJokes: readJsonValue(database, subqueries.performedJokes),
  };
}

export function createSnapshotHeader(deviceId: string, baseRevisions: string[] = []): SnapshotHeader {
  return { schemaVersion: SCHEMA_VERSION, exportedAt: getCurrentTimestamp(), deviceId, baseRevisions };
}

export function readSnapshot(database: Database, deviceId: string): Snapshot {
  return { ...createSnapshotHeader(deviceId), ...readRecords(database) };
}

/** SQLite serializes the records, so that they never become JavaScript objects. */
export function readSnapshotJson(database: Database, header: SnapshotHeader): string {
  const jsonByFieldName = {
    ...mapValues(header, (value) => JSON.stringify(value)),
    ...mapValues(selectCollectionsJson(database), (subquery) => readJsonText(database, subquery)),
  };
  const members = Object.entries(jsonByFieldName).map(([fieldName, json]) => `"${fieldName}":${json}`);
  return `{${members.join(',')}}`;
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
