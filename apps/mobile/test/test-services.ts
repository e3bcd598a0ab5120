import type { Database } from '@/data/database/database';
import type { PlayerOptions } from '@/platform/audio';

import { createBackupTestServices } from './backup-test-services';
import { createFakeAudioPlayer, type FakeAudioPlayer } from '../../../dev/fakes/fake-audio-player';
import { FakeDateTimeInput } from '../../../dev/fakes/fake-date-time-input';
import { createFakeMicrophone } from '../../../dev/fakes/fake-microphone';
import { createMemoryFileStore } from '../../../dev/fakes/memory-file-store';

// Under the platform presets' export conditions mediabunny resolves to ES modules; its `main` is CommonJS.
jest.mock('mediabunny', () => jest.requireActual('../../../node_modules/mediabunny'));

export function createTestServices(database: Database) {
  const documentFiles = createMemoryFileStore('file:///documents/');
  const audioPlayers: FakeAudioPlayer[] = [];

  return {
    ...createBackupTestServices(),
    buildInfo: { version: '1.2.3', sourceUrl: 'https://example.com/setlight' },
    openDatabase: jest.fn(async () => database.orm),
    createUuid: database.createUuid,
    documentFiles,
    cacheFiles: createMemoryFileStore('file:///cache/'),
    microphone: createFakeMicrophone(documentFiles),
    /** Every player created so far, oldest first. */
    audioPlayers,
    createAudioPlayer: (options: PlayerOptions) => {
      const player = createFakeAudioPlayer(documentFiles, options);
      audioPlayers.push(player);
      return player;
    },
    documentPicker: { pickDocuments: jest.fn().mockResolvedValue([]) },
    shareSheet: {
      shareFile: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    mailComposer: { composeMail: jest.fn().mockResolvedValue(undefined) },
    printer: { printHtml: jest.fn().mockResolvedValue(undefined) },
    systemSettings: { openAppSettings: jest.fn(async () => {}), setAppearance: jest.fn() },
    DateTimeInput: FakeDateTimeInput,
  };
}
