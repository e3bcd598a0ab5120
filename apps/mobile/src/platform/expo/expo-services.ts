import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';

import type { PlatformServices } from '../services';
import { openDatabase } from './database';
import { DateTimeInput } from './date-time-input';
import { documentPicker } from './document-picker';
import { expoBackupServices } from './expo-backup-services';
import { createFileStore } from './file-store';
import { mailComposer } from './mail-composer';
import { printer } from './printer';
import { shareSheet } from './share-sheet';
import { systemSettings } from './system-settings';

export const expoServices: PlatformServices = {
  ...expoBackupServices,
  openDatabase,
  createUuid: randomUUID,
  documentFiles: createFileStore(Paths.document),
  cacheFiles: createFileStore(Paths.cache),
  documentPicker,
  shareSheet,
  mailComposer,
  printer,
  systemSettings,
  DateTimeInput,
};
