import type { Snapshot } from '@setlight/schema';

import { getChangeCount } from '@/data/database/transaction';
import { BackupError } from '@/lib/backup-error';
import { parseSnapshot } from '@/lib/parse-snapshot';

import type { BackupContext } from './backup-context';
import {
  adoptBase,
  clearBase,
  readBase,
  readUnconfirmedUploads,
  writeBase,
  writeUnconfirmedUploads,
  type CloudSnapshot,
} from './base-repository';
import { readSnapshot } from './snapshot-queries';

const MAX_RECONCILIATION_COUNT = 3;

/** Resolves with null if the account has no Snapshot. */
export async function downloadSnapshot(context: BackupContext, token: string): Promise<CloudSnapshot | null> {
  const response = await context.api.fetchSnapshot(token);
  await context.waitUntilIdle();
  return response && { snapshot: parseSnapshot(response.json), revision: response.revision };
}

/** Resolves with false if the server's Snapshot is not the base. */
async function attemptUpload({ database, api, store, waitUntilIdle }: BackupContext, token: string): Promise<boolean> {
  await waitUntilIdle();
  const base = readBase(database);
  const changeCount = getChangeCount(database);
  const snapshot = readSnapshot(database, store.getState().deviceId, base?.lineage);
  const earlierUploads = readUnconfirmedUploads(database);
  writeUnconfirmedUploads(database, [...earlierUploads, snapshot.exportedAt]);

  const meta = await api.putSnapshot(token, snapshot, base?.revision ?? null);
  if (meta === null) {
    writeUnconfirmedUploads(database, earlierUploads);
    return false;
  }

  await waitUntilIdle();
  writeBase(database, { snapshot, revision: meta.revision }, changeCount);
  return true;
}

function isUnconfirmedUpload({ database, store }: BackupContext, { deviceId, exportedAt }: Snapshot): boolean {
  return deviceId === store.getState().deviceId && readUnconfirmedUploads(database).includes(exportedAt);
}

/** Brings the base up to the server's Snapshot, or throws the reason why that would lose data. */
async function reconcileBase(context: BackupContext, token: string): Promise<void> {
  const { database } = context;
  const cloudSnapshot = await downloadSnapshot(context, token);

  if (cloudSnapshot === null) return clearBase(database);
  if (isUnconfirmedUpload(context, cloudSnapshot.snapshot)) return adoptBase(database, cloudSnapshot);
  if (readBase(database) === null) throw new BackupError('choiceRequired');
  throw new BackupError('remoteChanged');
}

/** Uploads the local records. It never replaces a cloud Snapshot other than the base. */
export async function uploadSnapshot(context: BackupContext, token: string): Promise<void> {
  let reconciliationCount = 0;
  while (!(await attemptUpload(context, token))) {
    if (reconciliationCount === MAX_RECONCILIATION_COUNT) throw new BackupError('remoteChanged');
    await reconcileBase(context, token);
    reconciliationCount += 1;
  }
}

/** Reconciles the base if the server has another revision, and resolves with whether it had. */
export async function checkCloudRevision(context: BackupContext, token: string): Promise<boolean> {
  const meta = await context.api.fetchSnapshotMeta(token);
  if (meta === null) {
    clearBase(context.database);
    return true;
  }
  if (meta.revision === readBase(context.database)?.revision) return false;

  await reconcileBase(context, token);
  return true;
}
