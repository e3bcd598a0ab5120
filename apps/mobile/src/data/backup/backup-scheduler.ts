import { observable, when, type ObservableBoolean } from '@legendapp/state';

import type { Database } from '@/data/database/database';
import { readActivePerformance } from '@/data/stage/performance-repository';
import type { UserActivity } from '@/lib/user-activity';

import type { BackupTrigger } from './backup-queue';

/** Resolves once progress is displayed, and keeps it displayed until `work` settles. */
export type ProgressHandler = (work?: Promise<unknown>) => Promise<void>;

/** Decides when automatic backup work may run. No function rejects. */
export interface BackupScheduler {
  isInForeground$: ObservableBoolean;
  setUserActivity: (activity: UserActivity) => Promise<void>;
  handleAppStateChange: (appState: 'foreground' | 'background') => Promise<void>;
  /** Runs the work for `trigger` now, or defers it until the user is idle and resolves at once. */
  handleTrigger: (trigger: BackupTrigger) => Promise<void>;
  setProgressHandler: (handler: ProgressHandler) => void;
  /** Calls the handler, in the foreground only. */
  displayProgress: ProgressHandler;
  /** Also displays progress, because the work that follows it blocks the thread. */
  waitUntilIdle: () => Promise<void>;
  isMergeAllowed: () => boolean;
}

export function createBackupScheduler(
  database: Database,
  runTrigger: (trigger: BackupTrigger) => Promise<void>,
): BackupScheduler {
  const activity$ = observable<UserActivity>('idle');
  const isInForeground$ = observable(false);
  const deferredTriggers = new Set<BackupTrigger>();
  let progressHandler: ProgressHandler | undefined;

  function isIdle(): boolean {
    // An editor receives no input in the background, but a performance continues.
    return activity$.get() === 'idle' || (activity$.get() === 'editing' && !isInForeground$.get());
  }

  async function runDeferredTriggers(): Promise<void> {
    if (deferredTriggers.size === 0 || !isIdle() || readActivePerformance(database)) return;
    const triggers = [...deferredTriggers];
    deferredTriggers.clear();
    await Promise.all(triggers.map(runTrigger));
  }

  function handleTrigger(trigger: BackupTrigger): Promise<void> {
    deferredTriggers.add(trigger);
    return runDeferredTriggers();
  }

  async function displayProgress(work?: Promise<unknown>): Promise<void> {
    if (isInForeground$.peek()) await progressHandler?.(work);
  }

  async function waitUntilIdle(): Promise<void> {
    do {
      await when(isIdle);
      await displayProgress();
    } while (!isIdle());
  }

  return {
    isInForeground$,
    setUserActivity: (activity) => {
      activity$.set(activity);
      return runDeferredTriggers();
    },
    handleAppStateChange: (appState) => {
      isInForeground$.set(appState === 'foreground');
      // iOS suspends the app within seconds, which a deferred revision check must not use up.
      if (appState === 'background') deferredTriggers.clear();
      return handleTrigger(appState);
    },
    handleTrigger,
    setProgressHandler: (handler) => {
      progressHandler = handler;
    },
    displayProgress,
    waitUntilIdle,
    isMergeAllowed: () => activity$.peek() === 'idle' && readActivePerformance(database) === null,
  };
}
