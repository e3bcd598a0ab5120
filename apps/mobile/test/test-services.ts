import type { Database } from '@/data/database/database';

import { FakeDateTimeInput } from '../../../dev/fakes/fake-date-time-input';

export function createTestServices(database: Database) {
  return {
    openDatabase: jest.fn(async () => database.orm),
    createUuid: database.createUuid,
    systemSettings: { openAppSettings: jest.fn(async () => {}), setAppearance: jest.fn() },
    DateTimeInput: FakeDateTimeInput,
  };
}
