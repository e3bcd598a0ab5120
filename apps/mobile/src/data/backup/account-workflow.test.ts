import {
  ACCOUNT_EMAIL,
  createBackedUpDevice,
  createDevice,
  createSignedInDevice,
  listLocalTitles,
  signInDevice,
} from '@test/backup-device';

import { readBase } from './base-repository';

it('turns Auto backup on at the first sign-in', async () => {
  const device = await createDevice();
  expect(device.controller.state$.peek().autoBackup).toBe(false);

  await signInDevice(device);

  expect(device.controller.state$.peek().autoBackup).toBe(true);
});

it('leaves Auto backup off at a later sign-in', async () => {
  const device = await createSignedInDevice();
  await device.controller.setAutoBackup(false);
  await device.controller.signOut();

  await signInDevice(device);

  expect(device.controller.state$.peek().autoBackup).toBe(false);
});

it.each([
  [ACCOUNT_EMAIL, true],
  ['other@example.com', false],
])('after signing in again as %s, has a base: %s', async (email, hasBase) => {
  const device = await createBackedUpDevice(['A']);
  await device.controller.signOut();

  await signInDevice(device, email);

  expect(readBase(device.database) !== null).toBe(hasBase);
});

it('ignores a token that an earlier install left in the keychain', async () => {
  const device = await createDevice();
  await device.tokenStore.writeToken('earlier-token');

  await expect(device.controller.backUpNow()).rejects.toMatchObject({ reason: 'signedOut' });
});

it('revokes the token on sign-out', async () => {
  const { controller, server, tokenStore } = await createSignedInDevice();
  const headers = { Authorization: `Bearer ${await tokenStore.readToken()}` };

  await controller.signOut();

  expect(server.handleRequest({ route: 'GET /snapshot', headers }).status).toBe(401);
});

it('deletes the token on an offline sign-out', async () => {
  const device = await createSignedInDevice();
  device.networkMonitor.setOffline(true);

  await device.controller.signOut();

  expect(await device.tokenStore.readToken()).toBeNull();
});

it('deletes only the cloud copy with the account', async () => {
  const device = await createBackedUpDevice(['A']);

  await device.controller.deleteAccount();

  expect(device.server.readSnapshot(ACCOUNT_EMAIL)).toBeNull();
  expect(listLocalTitles(device)).toEqual(['A']);
});

it('clears the backup state of a deleted account', async () => {
  const { controller } = await createBackedUpDevice(['A']);

  await controller.deleteAccount();

  expect(controller.state$.peek()).toMatchObject({ isSignedIn: false, autoBackup: false, lastBackupAt: null });
});
