export const EMAIL = 'comic@example.com';
export const DEVICE_ID = '00000000-0000-4000-8000-000000000001';
export const RECORD_ID = '00000000-0000-4000-8000-000000000002';
export const TIMESTAMP = '2027-01-07T21:30:00.000Z';

const recordFields = { id: RECORD_ID, createdAt: TIMESTAMP, updatedAt: TIMESTAMP };

export function buildJoke(overrides = {}) {
  return { ...recordFields, title: 'Airport', notes: '', status: 'solid', durationSec: 60, sortIndex: 0, ...overrides };
}

export function buildShow(overrides = {}) {
  return { ...recordFields, performedAt: TIMESTAMP, venueName: 'Tap', city: '', state: '', notes: '', ...overrides };
}

export function buildSnapshotJson(overrides = {}) {
  const header = { schemaVersion: 1, exportedAt: TIMESTAMP, deviceId: DEVICE_ID };
  return JSON.stringify({ ...header, jokes: [buildJoke()], setLists: [], items: [], shows: [], ...overrides });
}

export function buildEnvironment(overrides = {}) {
  return {
    DATABASE_URL: 'postgres://database.invalid/setlight',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'Setlight <sign-in@example.com>',
    AUTH_SECRET: 's'.repeat(32),
    ...overrides,
  };
}

export function buildInvalidCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}
