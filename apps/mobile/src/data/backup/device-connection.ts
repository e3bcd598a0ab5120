import AsyncStorage from '@react-native-async-storage/async-storage';

import { openMigratedDatabase, type Database } from '@/data/database/database';
import type { PlatformServices } from '@/platform/services';

import { createBackupApi } from './backup-api';
import { createBackupController, type BackupController } from './backup-controller';

/** What the screens and the background task share. */
export interface DeviceConnection {
  database: Database;
  backupController: BackupController;
}

export async function openDeviceConnection(services: PlatformServices): Promise<DeviceConnection> {
  const database = await openMigratedDatabase(services);
  const backupController = await createBackupController({
    database,
    api: createBackupApi(services.httpClient),
    storage: AsyncStorage,
    tokenStore: services.tokenStore,
    networkMonitor: services.networkMonitor,
  });
  return { database, backupController };
}
