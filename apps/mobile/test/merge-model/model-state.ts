import { readRecords } from '@/data/backup/snapshot-queries';
import type { Database } from '@/data/database/database';
import { deviceState, jokes, setLists, shows } from '@/data/database/tables';
import { isLive, type SnapshotRecords } from '@/lib/backup/snapshot-records';

import { ACCOUNT_EMAIL, createMemoryStorage, launchDevice, signInDevice } from '../backup-device';
import { createBackupTestServices } from '../backup-test-services';
import { createFakeServer } from '../fake-server';

const DAY_MS = 86_400_000;
const CLOCK_OFFSETS_MS = [0, DAY_MS, -DAY_MS];
// The Auto backup interval elapses after three steps.
const STEP_DURATION_MS = 240_000;

export const DEVICE_COUNT = CLOCK_OFFSETS_MS.length;

function clearDatabase(database: Database) {
  for (const table of [shows, setLists, jokes, deviceState]) database.orm.delete(table).run();
  database.changeListeners.clear();
}

/** Signed-in devices with no records, and the lines and recordings that must exist at the end of the history. */
export async function createModelState(databases: Database[]) {
  const server = createFakeServer();
  const devices = [];
  for (const database of databases) {
    clearDatabase(database);
    const device = await launchDevice({
      ...createBackupTestServices(server),
      database,
      storage: createMemoryStorage(),
    });
    await signInDevice(device);
    devices.push(device);
  }

  return {
    server,
    devices,
    nowMs: Date.parse('2026-01-01T00:00:00Z'),
    lineCount: 0,
    /** The lines of notes that no user has replaced or deleted. */
    requiredLines: new Set<string>(),
    /** For each device, the shows whose recording its user has not deleted. */
    recordedShowIds: databases.map(() => new Set<string>()),
    /** Every state of the server's store so far. */
    serverDumps: [new Map(server.snapshots)],
  };
}

export type ModelState = Awaited<ReturnType<typeof createModelState>>;

export function advanceClock(state: ModelState, deviceIndex: number) {
  state.nowMs += STEP_DURATION_MS;
  jest.setSystemTime(state.nowMs + CLOCK_OFFSETS_MS[deviceIndex]);
}

export function pickElement<T>(elements: T[], choice: number): T | undefined {
  return elements[choice % elements.length];
}

/** Returns a line that contains no other and is contained in no other. */
export function createRequiredLine(state: ModelState) {
  const line = `<${state.lineCount++}>`;
  state.requiredLines.add(line);
  return line;
}

export function releaseLines(state: ModelState, lines: string[]) {
  for (const line of lines) state.requiredLines.delete(line);
}

export function listLiveLines({ jokes, shows }: Pick<SnapshotRecords, 'jokes' | 'shows'>) {
  return [...jokes, ...shows].filter(isLive).flatMap((record) => record.notes.split('\n'));
}

/** A restore of a device or of the server discards the lines that only it had. No merge can recover them. */
export function releaseDiscardedLines(state: ModelState) {
  const cloudRecords = state.server.readSnapshot(ACCOUNT_EMAIL) ?? { jokes: [], shows: [] };
  const lines = [cloudRecords, ...state.devices.map(({ database }) => readRecords(database))].flatMap(listLiveLines);
  state.requiredLines = new Set(lines.filter((line) => state.requiredLines.has(line)));
}
