import type { Database } from '@/data/database/database';
import type { NetworkMonitor, TokenStore } from '@/platform/backup-services';

import type { BackupApi } from './backup-api';
import type { ProgressHandler } from './backup-scheduler';
import type { BackupStore } from './backup-store';

/** One device: the first argument of every workflow function. */
export interface BackupContext {
  database: Database;
  api: BackupApi;
  store: BackupStore;
  tokenStore: TokenStore;
  networkMonitor: NetworkMonitor;
  displayProgress: ProgressHandler;
  /** Resolves once the user is neither editing nor on stage. Await it before any work on a whole Snapshot. */
  waitUntilIdle: () => Promise<void>;
  /** False while an editor or the stage is open, even in the background. */
  isMergeAllowed: () => boolean;
}
