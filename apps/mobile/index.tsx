import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { openDeviceConnection } from '@/data/backup/device-connection';
import { OpenConnectionContext } from '@/hooks/database/use-database-connection';
import { memoizeUntilRejected } from '@/lib/concurrency';
import { defineBackupTask, registerBackupTask } from '@/platform/expo/backup-task';
import { expoServices } from '@/platform/expo/expo-services';
import { App } from '@/root';

// The background task and the screens share one database and one backup controller, whichever starts first.
const openSharedConnection = memoizeUntilRejected(() => openDeviceConnection(expoServices));

defineBackupTask(async () => {
  const { backupController } = await openSharedConnection();
  await backupController.scheduler.handleTrigger('background');
});
registerBackupTask().catch((error: unknown) => console.warn('Background task registration failed', error));

function NativeApp(): ReactNode {
  return (
    <OpenConnectionContext value={openSharedConnection}>
      <App services={expoServices} />
    </OpenConnectionContext>
  );
}

registerRootComponent(NativeApp);
