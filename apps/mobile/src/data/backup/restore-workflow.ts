import type { Snapshot } from '@setlight/schema';

import type { Database } from '@/data/database/database';
import { getCurrentTimestamp } from '@/data/database/timestamps';
import { runTransaction } from '@/data/database/transaction';
import { BackupError } from '@/lib/backup/backup-error';
import { countSnapshotRecords, type RecordCounts } from '@/lib/backup/snapshot-records';

import { runAuthorized } from './account-workflow';
import type { BackupContext } from './backup-context';
import {
  adoptBase,
  allowCloudReplacement,
  clearBase,
  hasChangesSinceBase,
  isCloudReplacementAllowed,
  readBase,
} from './base-repository';
import { replaceRecords } from './replace-records';
import { countLocalRecords } from './snapshot-queries';
import { readUndoSnapshot, saveUndoSnapshot } from './undo-repository';
import { downloadSnapshot } from './upload-workflow';

/** A valid Snapshot that awaits the user's confirmation. */
export interface RestoreCandidate {
  snapshot: Snapshot;
  snapshotCounts: RecordCounts;
  localCounts: RecordCounts;
  /** Whether the device has changes that are not in the cloud. */
  hasLocalChanges: boolean;
  isUndo?: boolean;
  /** Set if the Snapshot came from the server. */
  download?: { revision: string; baseRevision: string | undefined; isReplaceable: boolean };
}

export function buildRestoreCandidate(database: Database, snapshot: Snapshot): RestoreCandidate {
  return {
    snapshot,
    snapshotCounts: countSnapshotRecords(snapshot),
    localCounts: countLocalRecords(database),
    hasLocalChanges: hasChangesSinceBase(database),
  };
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

export function prepareUndoRestore(database: Database): RestoreCandidate {
  return { ...buildRestoreCandidate(database, readUndoSnapshot(database)), isUndo: true };
}

/** Saves the undo Snapshot and replaces the local records. If it rejects, nothing has changed. */
export async function restoreSnapshot(context: BackupContext, candidate: RestoreCandidate): Promise<void> {
  const { snapshot, download, isUndo = false } = candidate;
  const { database, store } = context;
  const { deviceId, lastBackupAt } = store.getState();
  // A backup that ran while the confirmation was open has superseded the downloaded revision.
  const isCloudSnapshot = download !== undefined && download.baseRevision === readBase(database)?.revision;

  runTransaction(database, () => {
    saveUndoSnapshot(database, deviceId, { isUndo });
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
