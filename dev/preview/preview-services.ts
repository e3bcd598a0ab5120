import type { PlatformServices } from '@/platform/services';

import { browserMicrophone, createBrowserAudioPlayer } from './browser-audio';
import { browserBackupServices } from './browser-backup-services';
import { openBrowserDatabase } from './browser-database';
import { BrowserDateTimeInput } from './browser-date-time-input';
import { browserDocumentPicker, cacheFiles, documentFiles } from './browser-files';
import { browserMailComposer, browserPrinter, browserShareSheet } from './browser-sharing';
import { browserSystemSettings } from './browser-system-settings';
import appConfig from '../../apps/mobile/app.json';
import { EXAMPLE_SOURCE_URL } from '../example-urls';

export const previewServices: PlatformServices = {
  ...browserBackupServices,
  buildInfo: { version: appConfig.expo.version, sourceUrl: EXAMPLE_SOURCE_URL },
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
