import type { BackupServices } from '../backup-services';
import { networkMonitor } from './network-monitor';
import { tokenStore } from './token-store';

export const expoBackupServices: BackupServices = { tokenStore, networkMonitor };
