import type { Database } from '@/data/database/database';

import { createBackupTestServices } from './backup-test-services';
import { FakeDateTimeInput } from '../../../dev/fakes/fake-date-time-input';
import { createMemoryFileStore } from '../../../dev/fakes/memory-file-store';

export function createTestServices(database: Database) {
  return {
    ...createBackupTestServices(),
    openDatabase: jest.fn(async () => database.orm),
    createUuid: database.createUuid,
    documentFiles: createMemoryFileStore('file:///documents/'),
    cacheFiles: createMemoryFileStore('file:///cache/'),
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
