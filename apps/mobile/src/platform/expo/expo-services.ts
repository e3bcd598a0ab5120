import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';

import type { PlatformServices } from '../services';
import { createSessionPlayer } from './audio-player';
import { createAudioSession } from './audio-session';
import { openDatabase } from './database';
import { DateTimeInput } from './date-time-input';
import { documentPicker } from './document-picker';
import { expoBackupServices } from './expo-backup-services';
import { createFileStore } from './file-store';
import { mailComposer } from './mail-composer';
import { createMicrophone } from './microphone';
import { printer } from './printer';
import { shareSheet } from './share-sheet';
import { systemSettings } from './system-settings';

const audioSession = createAudioSession();

export const expoServices: PlatformServices = {
  ...expoBackupServices,
  buildInfo: { version: Constants.expoConfig?.version ?? '', sourceUrl: process.env.EXPO_PUBLIC_SOURCE_URL ?? '' },
  openDatabase,
  createUuid: randomUUID,
  documentFiles: createFileStore(Paths.document),
  cacheFiles: createFileStore(Paths.cache),
  microphone: createMicrophone(audioSession),
  createAudioPlayer: (options) => createSessionPlayer(audioSession, options),
  documentPicker,
  shareSheet,
  mailComposer,
  printer,
  systemSettings,
  DateTimeInput,
};
