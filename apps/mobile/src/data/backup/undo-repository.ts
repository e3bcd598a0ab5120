import type { Snapshot } from '@setlight/schema';
import * as z from 'zod';

import type { Database } from '@/data/database/database';
import { readDeviceState, writeDeviceState, writeDeviceStateJson } from '@/data/database/device-state';
import { getChangeCount } from '@/data/database/transaction';
import { validateSnapshot } from '@/lib/backup/parse-snapshot';

import { createSnapshotHeader, readSnapshotJson } from './snapshot-queries';

const UNDO_SNAPSHOT_KEY = 'restoreUndoSnapshot';
// Stored apart from the Snapshot, so that Settings does not parse it.
const UNDO_EXPORTED_AT_KEY = 'restoreUndoExportedAt';
// The change count after the last restore that replaced the device's own records with those of a backup.
const RESTORED_CHANGE_COUNT_KEY = 'restoreChangeCount';

/** Returns null if there is no restore to undo. */
export function readUndoExportedAt(database: Database): string | null {
  return readDeviceState(database, UNDO_EXPORTED_AT_KEY, z.string());
}

export function readUndoSnapshot(database: Database): Snapshot {
  return validateSnapshot(readDeviceState(database, UNDO_SNAPSHOT_KEY, z.unknown()));
}

/**
 * Call it in the transaction of a restore, before the records change. Restores with no edit between them keep the
 * first undo Snapshot: it may be the only copy of its records, whereas the current ones came from a backup.
 */
export function saveUndoSnapshot(database: Database, deviceId: string, { isUndo }: { isUndo: boolean }): void {
  const changeCount = getChangeCount(database);
  const hasOwnRecords = readDeviceState(database, RESTORED_CHANGE_COUNT_KEY, z.int()) !== changeCount;
  if (hasOwnRecords || isUndo) {
    const header = createSnapshotHeader(deviceId);
    writeDeviceStateJson(database, UNDO_SNAPSHOT_KEY, readSnapshotJson(database, header));
    writeDeviceState(database, UNDO_EXPORTED_AT_KEY, header.exportedAt);
  }

  const isNewInstall = changeCount === 0;
  if (!isUndo && !isNewInstall) writeDeviceState(database, RESTORED_CHANGE_COUNT_KEY, changeCount + 1);
}
