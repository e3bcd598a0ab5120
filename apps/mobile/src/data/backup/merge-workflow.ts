import type { Snapshot } from '@setlight/schema';

import type { Database } from '@/data/database/database';
import { deleteDeviceState, readDeviceState, writeDeviceState } from '@/data/database/device-state';
import { runTransaction } from '@/data/database/transaction';
import type { SnapshotRecords } from '@/lib/backup/snapshot-records';
import { EMPTY_BASE, mergeSnapshots } from '@/lib/merge/merge-snapshots';
import { addMergeSummaries, mergeSummarySchema, type MergeSummary } from '@/lib/merge/merge-summary';

import type { BackupContext } from './backup-context';
import {
  adoptBase,
  descendsFromUnconfirmedUpload,
  readBase,
  readBaseSnapshot,
  readUnconfirmedSnapshot,
  type CloudSnapshot,
} from './base-repository';
import { replaceRecords } from './replace-records';
import { listRecordedShowIds, readSnapshot } from './snapshot-queries';

// Stored, because the background task can merge long before the user next opens the app.
const MERGE_SUMMARY_KEY = 'backupMergeSummary';

/** What merges have changed since the user was last told. */
export function readMergeSummary(database: Database): MergeSummary | null {
  return readDeviceState(database, MERGE_SUMMARY_KEY, mergeSummarySchema);
}

export function deleteMergeSummary(database: Database): void {
  deleteDeviceState(database, MERGE_SUMMARY_KEY);
}

function appendMergeSummary(database: Database, summary: MergeSummary): void {
  const earlierSummary = readMergeSummary(database);
  writeDeviceState(database, MERGE_SUMMARY_KEY, earlierSummary ? addMergeSummaries(earlierSummary, summary) : summary);
}

/** Returns null if `remoteSnapshot` descends from nothing on this device, as after a server restored an old dump. */
function findCommonAncestor(database: Database, remoteSnapshot: Snapshot): SnapshotRecords | null {
  if (descendsFromUnconfirmedUpload(database, remoteSnapshot)) return readUnconfirmedSnapshot(database);
  const base = readBase(database);
  return base && remoteSnapshot.baseRevisions.includes(base.revision) ? readBaseSnapshot(database) : null;
}

/** Merges `cloudSnapshot` into the local records and makes it the base, in one transaction. */
export function mergeCloudSnapshot({ database, store }: BackupContext, cloudSnapshot: CloudSnapshot): void {
  runTransaction(database, () => {
    const localSnapshot = readSnapshot(database, store.getState().deviceId);
    const { snapshot, summary } = mergeSnapshots({
      baseSnapshot: findCommonAncestor(database, cloudSnapshot.snapshot) ?? EMPTY_BASE,
      localSnapshot,
      remoteSnapshot: cloudSnapshot.snapshot,
      recordedShowIds: listRecordedShowIds(database),
      createUuid: database.createUuid,
    });
    replaceRecords(database, snapshot, localSnapshot);
    adoptBase(database, cloudSnapshot, snapshot);
    appendMergeSummary(database, summary);
  });
}
