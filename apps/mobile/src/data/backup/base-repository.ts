import { MAX_BASE_REVISION_COUNT, type Snapshot } from '@setlight/schema';
import * as z from 'zod';

import type { Database } from '@/data/database/database';
import {
  deleteDeviceState,
  readDeviceState,
  writeDeviceState,
  writeDeviceStateJson,
} from '@/data/database/device-state';
import { getChangeCount, runTransaction } from '@/data/database/transaction';
import { areRecordsEqual } from '@/lib/backup/snapshot-records';

import { readRecords } from './snapshot-queries';

const BASE_KEY = 'backupBase';
const UNCONFIRMED_UPLOAD_ID_KEY = 'backupUnconfirmedUploadId';
const CAN_REPLACE_CLOUD_KEY = 'backupCanReplaceCloud';

const baseSchema = z.object({
  revision: z.string(),
  /** The upload id of an uploaded Snapshot, or the revision of a downloaded one. */
  snapshotId: z.string(),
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

interface BaseIdentifiers {
  snapshotId: string;
  revision: string;
  baseRevisions: string[];
}

// A Snapshot is megabytes long, so it has a key of its own that never changes: renaming a row would rewrite it.
function getSnapshotKey(snapshotId: string): string {
  return `backupSnapshot:${snapshotId}`;
}

function readStoredSnapshot(database: Database, snapshotId?: string | null): Snapshot | null {
  return snapshotId ? readDeviceState(database, getSnapshotKey(snapshotId), storedSnapshotSchema) : null;
}

function deleteStoredSnapshot(database: Database, snapshotId?: string | null): void {
  if (snapshotId) deleteDeviceState(database, getSnapshotKey(snapshotId));
}

/** The base is the last Snapshot that this device uploaded to the server or took from it. */
export function readBase(database: Database): z.infer<typeof baseSchema> | null {
  return readDeviceState(database, BASE_KEY, baseSchema);
}

export function readBaseSnapshot(database: Database): Snapshot | null {
  return readStoredSnapshot(database, readBase(database)?.snapshotId);
}

function writeBaseRevision(
  database: Database,
  { snapshotId, revision, baseRevisions }: BaseIdentifiers,
  changeCount: number | null,
): void {
  const lineage = [revision, ...baseRevisions].slice(0, MAX_BASE_REVISION_COUNT - 1);
  writeDeviceState(database, BASE_KEY, { revision, snapshotId, lineage, changeCount });
  deleteDeviceState(database, UNCONFIRMED_UPLOAD_ID_KEY);
  deleteDeviceState(database, CAN_REPLACE_CLOUD_KEY);
}

/** Makes a downloaded Snapshot the base. The device then has changes only if `localRecords` differ from it. */
export function adoptBase(
  database: Database,
  { snapshot, revision }: CloudSnapshot,
  localRecords = readRecords(database),
): void {
  const isUnchanged = areRecordsEqual(localRecords, snapshot);
  // An open transaction that changed records increments the change count when it commits.
  const changeCount = getChangeCount(database) + (database.transaction?.hasChanges ? 1 : 0);
  const identifiers = { snapshotId: revision, revision, baseRevisions: snapshot.baseRevisions };
  runTransaction(database, () => {
    clearBase(database);
    writeBaseRevision(database, identifiers, isUnchanged ? changeCount : null);
    writeDeviceState(database, getSnapshotKey(revision), snapshot);
  });
}

export function clearBase(database: Database): void {
  runTransaction(database, () => {
    deleteStoredSnapshot(database, readBase(database)?.snapshotId);
    deleteStoredSnapshot(database, readUnconfirmedUploadId(database));
    deleteDeviceState(database, BASE_KEY);
    deleteDeviceState(database, UNCONFIRMED_UPLOAD_ID_KEY);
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
  return readStoredSnapshot(database, readUnconfirmedUploadId(database));
}

export function descendsFromUnconfirmedUpload(database: Database, { baseRevisions }: Snapshot): boolean {
  const uploadId = readUnconfirmedUploadId(database);
  return uploadId !== null && baseRevisions.includes(uploadId);
}

export function writeUnconfirmedUpload(database: Database, uploadId: string, snapshotJson: string): void {
  runTransaction(database, () => {
    deleteStoredSnapshot(database, readUnconfirmedUploadId(database));
    writeDeviceState(database, UNCONFIRMED_UPLOAD_ID_KEY, uploadId);
    writeDeviceStateJson(database, getSnapshotKey(uploadId), snapshotJson);
  });
}

/** Makes the unconfirmed upload, which was read at `changeCount`, the base. */
export function confirmUpload(database: Database, identifiers: BaseIdentifiers, changeCount: number): void {
  runTransaction(database, () => {
    deleteStoredSnapshot(database, readBase(database)?.snapshotId);
    writeBaseRevision(database, identifiers, changeCount);
  });
}

/** Lets the user replace the cloud Snapshot with the local records, until the device next has a base. */
export function allowCloudReplacement(database: Database): void {
  writeDeviceState(database, CAN_REPLACE_CLOUD_KEY, true);
}

export function isCloudReplacementAllowed(database: Database): boolean {
  return readDeviceState(database, CAN_REPLACE_CLOUD_KEY, z.boolean()) ?? false;
}
