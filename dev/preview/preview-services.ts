import type { PlatformServices } from '@/platform/services';

import { browserMicrophone, createBrowserAudioPlayer } from './browser-audio';
import { browserBackupServices } from './browser-backup-services';
import { openBrowserDatabase } from './browser-database';
import { BrowserDateTimeInput } from './browser-date-time-input';
import { browserDocumentPicker, cacheFiles, documentFiles } from './browser-files';
import { browserMailComposer, browserPrinter, browserShareSheet } from './browser-sharing';
import { browserSystemSettings } from './browser-system-settings';

export const previewServices: PlatformServices = {
  ...browserBackupServices,
  openDatabase: openBrowserDatabase,
  createUuid: () => crypto.randomUUID(),
  documentFiles,
  cacheFiles,
  microphone: browserMicrophone,
  createAudioPlayer: createBrowserAudioPlayer,
  documentPicker: browserDocumentPicker,
  shareSheet: browserShareSheet,
  mailComposer: browserMailComposer,
  printer: browserPrinter,
  systemSettings: browserSystemSettings,
  DateTimeInput: BrowserDateTimeInput,
};
