import { MAX_BASE_REVISION_COUNT, type Snapshot } from '@setlight/schema';
import { eq } from 'drizzle-orm';
import * as z from 'zod';

import type { Database } from '@/data/database/database';
import { deleteDeviceState, readDeviceState, writeDeviceState } from '@/data/database/device-state';
import { deviceState } from '@/data/database/tables';
import { getChangeCount, runTransaction } from '@/data/database/transaction';
import { areRecordsEqual } from '@/lib/backup/snapshot-records';

import { readRecords } from './snapshot-queries';

const BASE_KEY = 'backupBase';
// Stored apart from BASE_KEY, so that an upload does not parse megabytes to learn the revision.
const BASE_SNAPSHOT_KEY = 'backupBaseSnapshot';
const UNCONFIRMED_UPLOAD_ID_KEY = 'backupUnconfirmedUploadId';
const UNCONFIRMED_SNAPSHOT_KEY = 'backupUnconfirmedSnapshot';
const CAN_REPLACE_CLOUD_KEY = 'backupCanReplaceCloud';

const baseSchema = z.object({
  revision: z.string(),
  /** The `baseRevisions` of the next upload, after its own id. */
  lineage: z.array(z.string()),
  /** The change count at which the local records equalled the base's, or null if they never did. */
  changeCount: z.int().nullable(),
});

// A Snapshot is valid when it is stored, and validating megabytes again would slow every merge.
const storedSnapshotSchema = z.custom<Snapshot>();

export interface CloudSnapshot {
  snapshot: Snapshot;
  revision: string;
}

/** The base is the last Snapshot that this device uploaded to the server or took from it. */
export function readBase(database: Database): z.infer<typeof baseSchema> | null {
  return readDeviceState(database, BASE_KEY, baseSchema);
}

export function readBaseSnapshot(database: Database): Snapshot | null {
  return readDeviceState(database, BASE_SNAPSHOT_KEY, storedSnapshotSchema);
}

function writeBaseRevision(
  database: Database,
  { snapshot, revision }: CloudSnapshot,
  changeCount: number | null,
): void {
  const lineage = [revision, ...snapshot.baseRevisions].slice(0, MAX_BASE_REVISION_COUNT - 1);
  writeDeviceState(database, BASE_KEY, { revision, lineage, changeCount });
  deleteDeviceState(database, UNCONFIRMED_UPLOAD_ID_KEY);
  deleteDeviceState(database, CAN_REPLACE_CLOUD_KEY);
}

/** Makes a downloaded Snapshot the base. The device then has changes only if `localRecords` differ from it. */
export function adoptBase(
  database: Database,
  cloudSnapshot: CloudSnapshot,
  localRecords = readRecords(database),
): void {
  const isUnchanged = areRecordsEqual(localRecords, cloudSnapshot.snapshot);
  // An open transaction that changed records increments the change count when it commits.
  const changeCount = getChangeCount(database) + (database.transaction?.hasChanges ? 1 : 0);
  runTransaction(database, () => {
    writeBaseRevision(database, cloudSnapshot, isUnchanged ? changeCount : null);
    writeDeviceState(database, BASE_SNAPSHOT_KEY, cloudSnapshot.snapshot);
    deleteDeviceState(database, UNCONFIRMED_SNAPSHOT_KEY);
  });
}

export function clearBase(database: Database): void {
  runTransaction(database, () => {
    for (const key of [BASE_KEY, BASE_SNAPSHOT_KEY, UNCONFIRMED_UPLOAD_ID_KEY, UNCONFIRMED_SNAPSHOT_KEY]) {
      deleteDeviceState(database, key);
    }
  });
}

/** A database that has never been written to has nothing to back up, even with no base. */
export function hasChangesSinceBase(database: Database): boolean {
  const base = readBase(database);
  return getChangeCount(database) !== (base ? base.changeCount : 0);
}

/** The id of the upload that the server may have stored without this device learning of it. */
export function readUnconfirmedUploadId(database: Database): string | null {
  return readDeviceState(database, UNCONFIRMED_UPLOAD_ID_KEY, z.string());
}

export function readUnconfirmedSnapshot(database: Database): Snapshot | null {
  return readDeviceState(database, UNCONFIRMED_SNAPSHOT_KEY, storedSnapshotSchema);
}

export function descendsFromUnconfirmedUpload(database: Database, { baseRevisions }: Snapshot): boolean {
  const uploadId = readUnconfirmedUploadId(database);
  return uploadId !== null && baseRevisions.includes(uploadId);
}

export function writeUnconfirmedUpload(database: Database, uploadId: string, snapshot: Snapshot): void {
  runTransaction(database, () => {
    writeDeviceState(database, UNCONFIRMED_UPLOAD_ID_KEY, uploadId);
    writeDeviceState(database, UNCONFIRMED_SNAPSHOT_KEY, snapshot);
  });
}

/** Makes the unconfirmed upload, which was read at `changeCount`, the base. */
export function confirmUpload(database: Database, cloudSnapshot: CloudSnapshot, changeCount: number): void {
  const { orm } = database;
  runTransaction(database, () => {
    writeBaseRevision(database, cloudSnapshot, changeCount);
    deleteDeviceState(database, BASE_SNAPSHOT_KEY);
    // Renamed, so that the Snapshot is not serialized again.
    orm.update(deviceState).set({ key: BASE_SNAPSHOT_KEY }).where(eq(deviceState.key, UNCONFIRMED_SNAPSHOT_KEY)).run();
  });
}

/** Lets the user replace the cloud Snapshot with the local records, until the device next has a base. */
export function allowCloudReplacement(database: Database): void {
  writeDeviceState(database, CAN_REPLACE_CLOUD_KEY, true);
}

export function isCloudReplacementAllowed(database: Database): boolean {
  return readDeviceState(database, CAN_REPLACE_CLOUD_KEY, z.boolean()) ?? false;
}
