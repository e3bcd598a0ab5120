import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppStateChange } from '@/hooks/platform/use-app-state-change';
import { useServices } from '@/hooks/platform/use-services';
import { displayProgress } from '@/hooks/ui/progress';
import { useUserActivity } from '@/hooks/ui/use-user-activity';

import { useBackupController } from './use-backup-controller';

/**
 * Reports the current screen, the app's state and reconnections to the backup scheduler. Call it once, at the root.
 * `runMaintenance` follows the backup in the background, unless an editor or the stage is open.
 */
export function useBackupTriggers(runMaintenance: () => void): void {
  const { scheduler } = useBackupController();
  const { networkMonitor } = useServices();
  const activity = useUserActivity();

  useEffect(() => scheduler.setProgressHandler(displayProgress), [scheduler]);

  useEffect(() => {
    void scheduler.setUserActivity(activity);
  }, [scheduler, activity]);

  useEffect(() => {
    // iOS also mounts the app when it launches it for the background task.
    if (AppState.currentState !== 'background') void scheduler.handleAppStateChange('foreground');
    return networkMonitor.subscribeToReconnect(() => void scheduler.handleTrigger('reconnect'));
  }, [scheduler, networkMonitor]);

  async function handleBackground(): Promise<void> {
    await scheduler.handleAppStateChange('background');
    if (scheduler.isMergeAllowed() && !scheduler.isInForeground$.peek()) runMaintenance();
  }

  useAppStateChange((status) => {
    if (status === 'background') void handleBackground();
    if (status === 'active' && !scheduler.isInForeground$.peek()) void scheduler.handleAppStateChange('foreground');
  });
}
