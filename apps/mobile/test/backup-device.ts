import { createBackupApi } from '@/data/backup/backup-api';
import { createBackupController } from '@/data/backup/backup-controller';
import type { KeyValueStorage } from '@/data/backup/backup-store';
import type { Database } from '@/data/database/database';
import { listJokes } from '@/data/jokes/joke-queries';

import { createBackupTestServices } from './backup-test-services';
import { createJokesWithTitles } from './builders';
import type { FakeServer } from './fake-server';
import { createTestDatabase } from './test-database';

export const ACCOUNT_EMAIL = 'comic@example.com';

type DeviceParts = ReturnType<typeof createBackupTestServices> & { database: Database; storage: KeyValueStorage };

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

/** Starts a controller on the stored state. Pass a device to simulate process death and a new launch. */
export async function launchDevice(parts: DeviceParts) {
  const { database, storage, tokenStore, networkMonitor, httpClient } = parts;
  const api = createBackupApi(httpClient);
  return { ...parts, controller: await createBackupController({ database, api, storage, tokenStore, networkMonitor }) };
}

export type TestDevice = Awaited<ReturnType<typeof launchDevice>>;

/** A new install with one joke for each title. Devices share nothing but `server`. */
export async function createDevice(titles: string[] = [], server?: FakeServer) {
  const database = await createTestDatabase();
  createJokesWithTitles(database, titles);
  return launchDevice({ ...createBackupTestServices(server), database, storage: createMemoryStorage() });
}

export async function signInDevice({ controller, server }: TestDevice, email = ACCOUNT_EMAIL) {
  await controller.requestCode(email);
  await controller.signIn(email, server.readMailedCode(email));
}

export async function createSignedInDevice(titles: string[] = [], server?: FakeServer) {
  const device = await createDevice(titles, server);
  await signInDevice(device);
  device.transport.mockClear();
  return device;
}

export async function createBackedUpDevice(titles: string[] = []) {
  const device = await createSignedInDevice(titles);
  await device.controller.backUpNow();
  device.transport.mockClear();
  return device;
}

export async function restoreFromCloud({ controller }: TestDevice) {
  await controller.restoreSnapshot(await controller.prepareCloudRestore());
}

/** A further device of the account, with the records of its backup. */
export async function createRestoredDevice(server: FakeServer) {
  const device = await createSignedInDevice([], server);
  await restoreFromCloud(device);
  return device;
}

export async function downloadCloudSnapshot({ controller }: TestDevice) {
  const { snapshot, download } = await controller.prepareCloudRestore();
  return { snapshot, revision: download.revision };
}

/** Chooses "Combine". */
export async function mergeWithCloud(device: TestDevice) {
  await device.controller.mergeCloudSnapshot(await downloadCloudSnapshot(device));
}

/** Runs "Backup now", and resolves whether or not it succeeds. */
export async function attemptBackup({ controller }: TestDevice) {
  await controller.backUpNow().catch(() => undefined);
}

/** The server handles the next request, and the device sees a network error. */
export function loseNextResponse({ transport, server }: TestDevice) {
  transport.mockImplementationOnce(async (request) => {
    server.handleRequest(request);
    throw new Error('Network Error');
  });
}

export function getQueueEntry({ controller }: TestDevice) {
  return controller.state$.peek().queueEntry;
}

export function listRequestRoutes({ transport }: Pick<TestDevice, 'transport'>) {
  return transport.mock.calls.map(([request]) => request.route);
}

export function listLocalTitles({ database }: Pick<TestDevice, 'database'>) {
  return listJokes(database).map((joke) => joke.title);
}

/** In alphabetical order. */
export function listCloudTitles({ server }: Pick<TestDevice, 'server'>, email = ACCOUNT_EMAIL) {
  return (server.readSnapshot(email)?.jokes ?? []).map((joke) => joke.title).sort();
}
