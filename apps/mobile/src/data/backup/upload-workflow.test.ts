import {
  ACCOUNT_EMAIL,
  attemptBackup,
  createBackedUpDevice,
  createSignedInDevice,
  getQueueEntry,
  launchDevice,
  listCloudTitles,
  listRequestRoutes,
  loseNextResponse,
  restoreFromCloud,
} from '@test/backup-device';
import { createJokesWithTitles } from '@test/builders';
import { readSnapshotFixture } from '@test/snapshot-fixture';
import intersection from 'lodash/intersection';
import times from 'lodash/times';

it('uploads a change over its own earlier backup', async () => {
  const device = await createBackedUpDevice(['A']);
  createJokesWithTitles(device.database, ['B']);

  await device.controller.backUpNow();

  expect(listCloudTitles(device)).toEqual(['A', 'B']);
  expect(device.controller.liveState$.peek().hasChanges).toBe(false);
});

it('lists the revisions that an upload descends from, newest first', async () => {
  const { controller, server } = await createSignedInDevice(['A']);
  const revisions = [];

  for (let index = 0; index < 3; index++) {
    await controller.backUpNow();
    revisions.push(server.snapshots.get(ACCOUNT_EMAIL).meta.revision);
  }

  const { baseRevisions } = server.readSnapshot(ACCOUNT_EMAIL);
  expect(intersection(baseRevisions, revisions)).toEqual([revisions[1], revisions[0]]);
});

it('keeps 400 cloud jokes when a new install with one goes to the background', async () => {
  const phone = await createBackedUpDevice(times(400, String));
  const tablet = await createSignedInDevice(['New'], phone.server);

  await tablet.controller.scheduler.handleAppStateChange('background');

  expect(listCloudTitles(tablet)).toHaveLength(400);
  expect(getQueueEntry(tablet).reason).toBe('choiceRequired');
});

it('sends nothing automatically while the choice is pending', async () => {
  const phone = await createBackedUpDevice(['A']);
  const tablet = await createSignedInDevice(['B'], phone.server);
  await tablet.controller.scheduler.handleAppStateChange('foreground');
  tablet.transport.mockClear();

  await tablet.controller.scheduler.handleAppStateChange('background');

  expect(listRequestRoutes(tablet)).toEqual([]);
});

it('does not overwrite the newer backup of another device', async () => {
  const phone = await createBackedUpDevice(['A']);
  const tablet = await createSignedInDevice([], phone.server);
  await restoreFromCloud(tablet);
  createJokesWithTitles(tablet.database, ['From tablet']);
  await tablet.controller.backUpNow();

  await phone.controller.backUpNow();

  expect(listCloudTitles(phone)).toEqual(['A', 'From tablet']);
});

it.each([
  ['the first upload', createSignedInDevice],
  ['a later upload', createBackedUpDevice],
])('retries without a prompt when the response to %s is lost', async (_name, createDevice) => {
  const device = await createDevice(['A']);
  loseNextResponse(device);
  await attemptBackup(device);
  createJokesWithTitles(device.database, ['B']);

  await device.controller.scheduler.handleTrigger('reconnect');

  expect(listCloudTitles(device)).toEqual(['A', 'B']);
  expect(getQueueEntry(device)).toBeNull();
});

it('does not mistake the upload of a cloned device for its own', async () => {
  const device = await createBackedUpDevice(['A']);
  const { deviceId } = device.controller.state$.peek();
  device.server.storeSnapshot(ACCOUNT_EMAIL, { ...readSnapshotFixture(), deviceId });

  await attemptBackup(device);

  expect(listCloudTitles(device)).toContain('Airport bit');
});

it('counts an edit during an upload as a change for the next backup', async () => {
  const device = await createSignedInDevice(['A']);
  device.transport.mockImplementationOnce(async (request) => {
    createJokesWithTitles(device.database, ['B']);
    return device.server.handleRequest(request);
  });
  await device.controller.backUpNow();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 600_000);

  await device.controller.scheduler.handleAppStateChange('background');

  expect(listCloudTitles(device)).toEqual(['A', 'B']);
});

it('uploads again when the server has lost the Snapshot', async () => {
  const device = await createBackedUpDevice(['A']);
  device.server.snapshots.clear();

  await device.controller.backUpNow();

  expect(listCloudTitles(device)).toEqual(['A']);
});

it('detects at launch that the server has lost the Snapshot', async () => {
  const device = await launchDevice(await createBackedUpDevice(['A']));
  device.server.snapshots.clear();

  await device.controller.scheduler.handleAppStateChange('foreground');

  expect(listCloudTitles(device)).toEqual(['A']);
});

it('does not overwrite a Snapshot with a newer schemaVersion', async () => {
  const device = await createBackedUpDevice(['A']);
  device.server.storeSnapshot(ACCOUNT_EMAIL, { ...readSnapshotFixture(), schemaVersion: 2 });

  await expect(device.controller.backUpNow()).rejects.toMatchObject({ reason: 'newerSchema' });

  expect(device.server.readSnapshot(ACCOUNT_EMAIL).schemaVersion).toBe(2);
});

it('runs simultaneous backups one after the other', async () => {
  const device = await createSignedInDevice(['A']);

  await Promise.all([device.controller.backUpNow(), device.controller.backUpNow()]);

  expect(listRequestRoutes(device)).toEqual(['PUT /snapshot', 'PUT /snapshot']);
});
