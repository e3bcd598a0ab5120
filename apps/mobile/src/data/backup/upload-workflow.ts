import { getChangeCount } from '@/data/database/transaction';
import { BackupError } from '@/lib/backup/backup-error';
import { parseSnapshot } from '@/lib/backup/parse-snapshot';

import type { BackupContext } from './backup-context';
import {
  adoptBase,
  clearBase,
  confirmUpload,
  descendsFromUnconfirmedUpload,
  hasChangesSinceBase,
  readBase,
  readUnconfirmedUploadId,
  writeUnconfirmedUpload,
  type CloudSnapshot,
} from './base-repository';
import { mergeCloudSnapshot } from './merge-workflow';
import { createSnapshotHeader, readSnapshotJson } from './snapshot-queries';

const MAX_RECONCILIATION_COUNT = 3;

/** Resolves with null if the account has no Snapshot. */
export async function downloadSnapshot(context: BackupContext, token: string): Promise<CloudSnapshot | null> {
  const request = context.api.fetchSnapshot(token);
  // Receiving a large Snapshot blocks the thread too.
  void context.displayProgress(request);
  const response = await request;
  await context.waitUntilIdle();
  return response && { snapshot: parseSnapshot(response.json), revision: response.revision };
}

/** Resolves with false if the server's Snapshot is not the base. */
async function attemptUpload({ database, api, store, waitUntilIdle }: BackupContext, token: string): Promise<boolean> {
  await waitUntilIdle();
  const base = readBase(database);
  const changeCount = getChangeCount(database);
  // The server chooses the revision, so only an id of the device's own identifies an upload whose response is lost.
  const uploadId = database.createUuid();
  const baseRevisions = [uploadId, ...(base?.lineage ?? [])];
  const snapshotJson = readSnapshotJson(database, createSnapshotHeader(store.getState().deviceId, baseRevisions));
  writeUnconfirmedUpload(database, uploadId, snapshotJson);

  const meta = await api.putSnapshot(token, snapshotJson, base?.revision ?? null);
  if (meta === null) return false;

  confirmUpload(database, { snapshotId: uploadId, revision: meta.revision, baseRevisions }, changeCount);
  return true;
}

/** Brings the base up to the server's Snapshot, or throws the reason why that must wait. */
async function reconcileBase(context: BackupContext, token: string): Promise<void> {
  const { database } = context;
  const cloudSnapshot = await downloadSnapshot(context, token);
  if (cloudSnapshot === null) return clearBase(database);

  const { snapshot } = cloudSnapshot;
  const isOwnUpload = snapshot.baseRevisions[0] === readUnconfirmedUploadId(database);
  if (isOwnUpload) return adoptBase(database, cloudSnapshot);

  const isRelated = readBase(database) !== null || descendsFromUnconfirmedUpload(database, snapshot);
  if (!isRelated) throw new BackupError('choiceRequired');
  if (!context.isMergeAllowed()) throw new BackupError('mergeDeferred');
  mergeCloudSnapshot(context, cloudSnapshot);
}

function isEqualToBase({ database }: BackupContext): boolean {
  return readBase(database) !== null && !hasChangesSinceBase(database);
}

/** Resolves once the server has the local records. It never replaces a cloud Snapshot other than the base. */
export async function uploadSnapshot(context: BackupContext, token: string): Promise<void> {
  // One unconfirmed upload is stored, so its outcome must be known before the next one replaces it.
  const hasBaseChanged =
    readUnconfirmedUploadId(context.database) !== null && (await checkCloudRevision(context, token));
  if (hasBaseChanged && isEqualToBase(context)) return;

  let reconciliationCount = 0;
  while (!(await attemptUpload(context, token))) {
    if (reconciliationCount === MAX_RECONCILIATION_COUNT) throw new BackupError('remoteChanged');
    await reconcileBase(context, token);
    if (isEqualToBase(context)) return;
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
