import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'backup';
// The shortest that the system allows. Registering again does not change it.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call it while the entry file loads: a headless start mounts no component, and unregisters an undefined task. */
export function defineBackupTask(runTask: () => Promise<void>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.warn('Background task failed', error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export function registerBackupTask(): Promise<void> {
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
