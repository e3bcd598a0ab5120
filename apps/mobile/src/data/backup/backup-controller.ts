import { observable, type Observable } from '@legendapp/state';

import { subscribeToChanges } from '@/data/database/transaction';
import { createExclusiveRunner } from '@/lib/concurrency';
import type { MergeSummary } from '@/lib/merge/merge-summary';

import { deleteAccount, requestCode, signIn, signOut } from './account-workflow';
import type { BackupContext } from './backup-context';
import { markQueueAnnounced, prepareAutomaticBackup, runBackup, type BackupTrigger } from './backup-queue';
import { createBackupScheduler, type BackupScheduler } from './backup-scheduler';
import {
  loadBackupStore,
  NEW_QUEUE_ENTRY,
  type BackupState,
  type CodeRequest,
  type KeyValueStorage,
} from './backup-store';
import { adoptBase, hasChangesSinceBase, type CloudSnapshot } from './base-repository';
import { deleteMergeSummary, mergeCloudSnapshot, readMergeSummary } from './merge-workflow';
import { prepareCloudRestore, restoreSnapshot, type RestoreCandidate } from './restore-workflow';
import { readUndoExportedAt } from './undo-repository';

interface BackupDependencies extends Pick<BackupContext, 'database' | 'api' | 'tokenStore' | 'networkMonitor'> {
  storage: KeyValueStorage;
}

/** What the screens show besides the stored state. */
export interface LiveBackupState {
  isBackingUp: boolean;
  hasChanges: boolean;
  undoExportedAt: string | null;
  mergeSummary: MergeSummary | null;
}

export interface BackupController {
  state$: Observable<BackupState>;
  liveState$: Observable<LiveBackupState>;
  scheduler: BackupScheduler;
  requestCode: (email: string) => Promise<CodeRequest>;
  signIn: (email: string, code: string) => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  setAutoBackup: (autoBackup: boolean) => Promise<void>;
  /** If it rejects, the backup stays queued and the caller tells the user why. */
  backUpNow: () => Promise<void>;
  /** Backs up over `cloudSnapshot`, which the user has agreed to discard. */
  replaceCloudSnapshot: (cloudSnapshot: CloudSnapshot) => Promise<void>;
  /** Merges `cloudSnapshot` into the local records, then backs up. */
  mergeCloudSnapshot: (cloudSnapshot: CloudSnapshot) => Promise<void>;
  markQueueAnnounced: () => Promise<void>;
  markMergeAnnounced: () => void;
  prepareCloudRestore: () => Promise<RestoreCandidate>;
  restoreSnapshot: (candidate: RestoreCandidate) => Promise<void>;
}

/** The backup workflow of one device. It runs one backup, restore or account change at a time. */
export async function createBackupController(dependencies: BackupDependencies): Promise<BackupController> {
  const { database, storage } = dependencies;
  const store = await loadBackupStore(storage, database.createUuid);
  const scheduler = createBackupScheduler(database, runTrigger);
  const { displayProgress, waitUntilIdle, isMergeAllowed } = scheduler;
  const context: BackupContext = { ...dependencies, store, displayProgress, waitUntilIdle, isMergeAllowed };
  const runExclusively = createExclusiveRunner();
  const liveState$ = observable<LiveBackupState>(readLiveState());
  subscribeToChanges(database, () => liveState$.hasChanges.set(true));

  function readLiveState(): LiveBackupState {
    return {
      isBackingUp: false,
      hasChanges: hasChangesSinceBase(database),
      undoExportedAt: readUndoExportedAt(database),
      mergeSummary: readMergeSummary(database),
    };
  }

  function runOperation<T>(operation: () => Promise<T>): Promise<T> {
    return runExclusively(() => operation().finally(() => liveState$.set(readLiveState())));
  }

  function startBackup(options: { isManual: boolean }): Promise<void> {
    liveState$.isBackingUp.set(true);
    return runBackup(context, options);
  }

  function backUpAfterChoice(applyChoice: () => void): Promise<void> {
    return runOperation(async () => {
      liveState$.isBackingUp.set(true);
      // Clears the reason `choiceRequired` first, which would suspend automatic backups after process death.
      await store.updateState({ queueEntry: NEW_QUEUE_ENTRY });
      applyChoice();
      await startBackup({ isManual: true });
    });
  }

  async function runTrigger(trigger: BackupTrigger): Promise<void> {
    try {
      await runOperation(async () => {
        if (await prepareAutomaticBackup(context, trigger)) await startBackup({ isManual: false });
      });
    } catch {
      // The queue entry holds the reason, and no caller waits for it.
    }
  }

  return {
    state$: store.state$,
    liveState$,
    scheduler,
    requestCode: (email) => requestCode(context, email),
    signIn: (email, code) => runOperation(() => signIn(context, email, code)),
    signOut: () => runOperation(() => signOut(context)),
    deleteAccount: () => runOperation(() => deleteAccount(context)),
    setAutoBackup: (autoBackup) => store.updateState({ autoBackup }),
    backUpNow: () => runOperation(() => startBackup({ isManual: true })),
    replaceCloudSnapshot: (cloudSnapshot) => backUpAfterChoice(() => adoptBase(database, cloudSnapshot)),
    mergeCloudSnapshot: (cloudSnapshot) => backUpAfterChoice(() => mergeCloudSnapshot(context, cloudSnapshot)),
    markQueueAnnounced: () => markQueueAnnounced(context),
    markMergeAnnounced: () => {
      deleteMergeSummary(database);
      liveState$.mergeSummary.set(null);
    },
    prepareCloudRestore: () => runOperation(() => prepareCloudRestore(context)),
    restoreSnapshot: (candidate) => runOperation(() => restoreSnapshot(context, candidate)),
  };
}
