import { MAX_BASE_REVISION_COUNT, type Snapshot } from '@setlight/schema';
import * as z from 'zod';

import type { Database } from '@/data/database/database';
import { deleteDeviceState, readDeviceState, writeDeviceState } from '@/data/database/device-state';
import { getChangeCount, runTransaction } from '@/data/database/transaction';
import { areRecordsEqual } from '@/lib/snapshot-records';

import { readRecords } from './snapshot-queries';

const BASE_KEY = 'backupBase';
// Stored apart from BASE_KEY, so that an upload does not parse megabytes to learn the revision.
const BASE_SNAPSHOT_KEY = 'backupBaseSnapshot';
const UNCONFIRMED_UPLOADS_KEY = 'backupUnconfirmedUploads';
const CAN_REPLACE_CLOUD_KEY = 'backupCanReplaceCloud';

const baseSchema = z.object({
  revision: z.string(),
  /** The `baseRevisions` of the next upload. */
  lineage: z.array(z.string()),
  /** The change count at which the local records equalled the base's, or null if they never did. */
  changeCount: z.int().nullable(),
});

export interface CloudSnapshot {
  snapshot: Snapshot;
  revision: string;
}

/** The base is the last Snapshot that this device uploaded to the server or took from it. */
export function readBase(database: Database): z.infer<typeof baseSchema> | null {
  return readDeviceState(database, BASE_KEY, baseSchema);
}

export function writeBase(database: Database, { snapshot, revision }: CloudSnapshot, changeCount: number | null): void {
  const lineage = [revision, ...snapshot.baseRevisions].slice(0, MAX_BASE_REVISION_COUNT);
  runTransaction(database, () => {
    writeDeviceState(database, BASE_KEY, { revision, lineage, changeCount });
    writeDeviceState(database, BASE_SNAPSHOT_KEY, snapshot);
    deleteDeviceState(database, UNCONFIRMED_UPLOADS_KEY);
    deleteDeviceState(database, CAN_REPLACE_CLOUD_KEY);
  });
}

/** Makes a downloaded Snapshot the base. The device then has changes only if its records differ from it. */
export function adoptBase(database: Database, cloudSnapshot: CloudSnapshot): void {
  const isUnchanged = areRecordsEqual(readRecords(database), cloudSnapshot.snapshot);
  // An open transaction that changed records increments the change count when it commits.
  const changeCount = getChangeCount(database) + (database.transaction?.hasChanges ? 1 : 0);
  writeBase(database, cloudSnapshot, isUnchanged ? changeCount : null);
}

export function clearBase(database: Database): void {
  runTransaction(database, () => {
    for (const key of [BASE_KEY, BASE_SNAPSHOT_KEY, UNCONFIRMED_UPLOADS_KEY]) deleteDeviceState(database, key);
  });
}

/** A database that has never been written to has nothing to back up, even with no base. */
export function hasChangesSinceBase(database: Database): boolean {
  const base = readBase(database);
  return getChangeCount(database) !== (base ? base.changeCount : 0);
}

/** The `exportedAt` of each upload that the server may have stored without this device learning of it. */
export function readUnconfirmedUploads(database: Database): string[] {
  return readDeviceState(database, UNCONFIRMED_UPLOADS_KEY, z.array(z.string())) ?? [];
}

export function writeUnconfirmedUploads(database: Database, exportTimestamps: string[]): void {
  writeDeviceState(database, UNCONFIRMED_UPLOADS_KEY, exportTimestamps);
}

/** Lets the user replace the cloud Snapshot with the local records, until the device next has a base. */
export function allowCloudReplacement(database: Database): void {
  writeDeviceState(database, CAN_REPLACE_CLOUD_KEY, true);
}

export function isCloudReplacementAllowed(database: Database): boolean {
  return readDeviceState(database, CAN_REPLACE_CLOUD_KEY, z.boolean()) ?? false;
}
