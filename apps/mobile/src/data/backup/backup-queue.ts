import { getCurrentTimestamp } from '@/data/database/timestamps';
import { getFailureReason, requiresUserAction } from '@/lib/backup/backup-error';

import { runAuthorized } from './account-workflow';
import type { BackupContext } from './backup-context';
import { NEW_QUEUE_ENTRY } from './backup-store';
import { hasChangesSinceBase } from './base-repository';
import { checkCloudRevision, uploadSnapshot } from './upload-workflow';

const AUTO_BACKUP_INTERVAL_MS = 10 * 60 * 1000;

/** `foreground` includes a launch and a sign-in; `background` includes the background task. */
export type BackupTrigger = 'foreground' | 'background' | 'reconnect';

async function queueFailure({ store }: BackupContext, error: unknown, isManual: boolean): Promise<void> {
  const reason = getFailureReason(error);
  if (reason === 'deviceError') console.warn('Backup failed', error);

  const { queueEntry } = store.getState();
  const isSameOutage = reason === queueEntry?.reason || !requiresUserAction(reason);
  const isAnnounced = isManual || (isSameOutage && queueEntry?.isAnnounced === true);
  await store.updateState({ queueEntry: { reason, isAnnounced } });
}

/** Queues a backup and attempts it. On a failure it keeps the queue entry, with the reason, and rejects. */
export async function runBackup(context: BackupContext, { isManual }: { isManual: boolean }): Promise<void> {
  const { store } = context;
  try {
    await store.updateState({ queueEntry: store.getState().queueEntry ?? NEW_QUEUE_ENTRY });
    await runAuthorized(context, (token) => uploadSnapshot(context, token));
    await store.updateState({ queueEntry: null, lastBackupAt: getCurrentTimestamp() });
  } catch (error) {
    await queueFailure(context, error, isManual);
    throw error;
  }
}

function hasIntervalElapsed(lastBackupAt: string | null): boolean {
  if (lastBackupAt === null) return true;
  const elapsedMs = Date.now() - Date.parse(lastBackupAt);
  // A negative value means that the clock was set back, which must not suspend backups.
  return elapsedMs < 0 || elapsedMs >= AUTO_BACKUP_INTERVAL_MS;
}

/** Resolves with whether `trigger` calls for a backup. In the foreground, it checks the cloud revision first. */
export async function prepareAutomaticBackup(context: BackupContext, trigger: BackupTrigger): Promise<boolean> {
  const { queueEntry, autoBackup, lastBackupAt } = context.store.getState();
  if (queueEntry) return queueEntry.reason !== 'choiceRequired';
  if (!autoBackup || trigger === 'reconnect') return false;

  let hasBaseChanged = false;
  try {
    if (trigger === 'foreground') {
      hasBaseChanged = await runAuthorized(context, (token) => checkCloudRevision(context, token));
    }
  } catch (error) {
    if (requiresUserAction(getFailureReason(error))) {
      await queueFailure(context, error, false);
      return false;
    }
  }
  return hasChangesSinceBase(context.database) && (hasBaseChanged || hasIntervalElapsed(lastBackupAt));
}

export async function markQueueAnnounced({ store }: BackupContext): Promise<void> {
  const { queueEntry } = store.getState();
  if (queueEntry) await store.updateState({ queueEntry: { ...queueEntry, isAnnounced: true } });
}
