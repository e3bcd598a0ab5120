import type { Snapshot } from '@setlight/schema';
import * as z from 'zod';

import type { Database } from '@/data/database/database';
import { readDeviceState, writeDeviceState } from '@/data/database/device-state';
import { getCurrentTimestamp } from '@/data/database/timestamps';
import { runTransaction } from '@/data/database/transaction';
import { BackupError } from '@/lib/backup-error';
import { validateSnapshot } from '@/lib/parse-snapshot';
import { countSnapshotRecords, type RecordCounts } from '@/lib/snapshot-records';

import { runAuthorized } from './account-workflow';
import type { BackupContext } from './backup-context';
import { adoptBase, allowCloudReplacement, clearBase, isCloudReplacementAllowed, readBase } from './base-repository';
import { replaceRecords } from './replace-records';
import { countLocalRecords, readSnapshot } from './snapshot-queries';
import { downloadSnapshot } from './upload-workflow';

const UNDO_SNAPSHOT_KEY = 'restoreUndoSnapshot';
// Stored apart from the Snapshot, so that Settings does not parse it.
const UNDO_EXPORTED_AT_KEY = 'restoreUndoExportedAt';

/** A valid Snapshot that awaits the user's confirmation. */
export interface RestoreCandidate {
  snapshot: Snapshot;
  snapshotCounts: RecordCounts;
  localCounts: RecordCounts;
  /** Set if the Snapshot came from the server. */
  download?: { revision: string; baseRevision: string | undefined; isReplaceable: boolean };
}

export function buildRestoreCandidate(database: Database, snapshot: Snapshot): RestoreCandidate {
  return { snapshot, snapshotCounts: countSnapshotRecords(snapshot), localCounts: countLocalRecords(database) };
}

export async function prepareCloudRestore(context: BackupContext): Promise<RestoreCandidate> {
  const { database } = context;
  const cloudSnapshot = await runAuthorized(context, (token) => downloadSnapshot(context, token));
  if (cloudSnapshot === null) throw new BackupError('noSnapshot');

  const download = {
    revision: cloudSnapshot.revision,
    baseRevision: readBase(database)?.revision,
    isReplaceable: isCloudReplacementAllowed(database),
  };
  return { ...buildRestoreCandidate(database, cloudSnapshot.snapshot), download };
}

/** Returns null if there is no restore to undo. */
export function readUndoExportedAt(database: Database): string | null {
  return readDeviceState(database, UNDO_EXPORTED_AT_KEY, z.string());
}

export function prepareUndoRestore(database: Database): RestoreCandidate {
  return buildRestoreCandidate(database, validateSnapshot(readDeviceState(database, UNDO_SNAPSHOT_KEY, z.unknown())));
}

/** Replaces the local records, and keeps the current ones as the undo Snapshot. If it rejects, nothing has changed. */
export async function restoreSnapshot(context: BackupContext, { snapshot, download }: RestoreCandidate): Promise<void> {
  const { database, store } = context;
  const { deviceId, lastBackupAt } = store.getState();
  // A backup that ran while the confirmation was open has superseded the downloaded revision.
  const isCloudSnapshot = download !== undefined && download.baseRevision === readBase(database)?.revision;

  runTransaction(database, () => {
    const undoSnapshot = readSnapshot(database, deviceId);
    writeDeviceState(database, UNDO_SNAPSHOT_KEY, undoSnapshot);
    writeDeviceState(database, UNDO_EXPORTED_AT_KEY, undoSnapshot.exportedAt);
    replaceRecords(database, snapshot);

    if (isCloudSnapshot) {
      adoptBase(database, { snapshot, revision: download.revision });
    } else {
      clearBase(database);
      allowCloudReplacement(database);
    }
  });

  await store
    .updateState({
      queueEntry: null,
      lastRestoreAt: getCurrentTimestamp(),
      lastBackupAt: isCloudSnapshot ? snapshot.exportedAt : lastBackupAt,
    })
    .catch((error: unknown) => console.warn('Backup state write failed after the restore committed', error));
}
