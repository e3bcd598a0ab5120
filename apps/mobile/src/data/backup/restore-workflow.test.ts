import {
  ACCOUNT_EMAIL,
  attemptBackup,
  createBackedUpDevice,
  createDevice,
  createRestoredDevice,
  createSignedInDevice,
  getQueueEntry,
  listCloudTitles,
  listLocalTitles,
  restoreFromCloud,
} from '@test/backup-device';
import { buildJokeInput, createJokesWithTitles } from '@test/builders';
import { createShowWithJokes } from '@test/show-builders';
import { readSnapshotFixture } from '@test/snapshot-fixture';
import { sql } from 'drizzle-orm';

import { waveforms } from '@/data/database/tables';
import { createJoke } from '@/data/jokes/joke-repository';
import { attachRecording } from '@/data/shows/recording-repository';
import { findShow } from '@/data/shows/show-queries';

import { buildRestoreCandidate, prepareUndoRestore } from './restore-workflow';
import { readRecords } from './snapshot-queries';

function createRecordedShow({ database }) {
  const { show } = createShowWithJokes(database, ['Performed']);
  attachRecording(database, show.id, { audioUri: 'recordings/a.m4a', durationSec: 300, levels: [0.5] });
  return show.id;
}

function restoreFromFile({ controller, database }) {
  return controller.restoreSnapshot(buildRestoreCandidate(database, readSnapshotFixture()));
}

function undoRestore({ controller, database }) {
  return controller.restoreSnapshot(prepareUndoRestore(database));
}

it('restores 20,000 characters of emoji and right-to-left text unchanged', async () => {
  const phone = await createSignedInDevice();
  const joke = createJoke(phone.database, buildJokeInput({ notes: '🎤שלום\r\nمر"'.repeat(2_000) }));
  await phone.controller.backUpNow();
  const tablet = await createSignedInDevice([], phone.server);

  await restoreFromCloud(tablet);

  expect(readRecords(tablet.database).jokes).toEqual([joke]);
});

it('counts the live records on both sides', async () => {
  const { database } = await createDevice(['A']);

  expect(buildRestoreCandidate(database, readSnapshotFixture())).toMatchObject({
    localCounts: { jokeCount: 1, setListCount: 0, showCount: 0 },
    snapshotCounts: { jokeCount: 2, setListCount: 1, showCount: 1 },
  });
});

it('has nothing to back up after a restore from the server', async () => {
  const device = await createSignedInDevice(['A']);
  device.server.storeSnapshot(ACCOUNT_EMAIL, readSnapshotFixture());
  await attemptBackup(device);

  await restoreFromCloud(device);

  expect(getQueueEntry(device)).toBeNull();
  expect(device.controller.liveState$.peek().hasChanges).toBe(false);
});

it('changes nothing when a restore fails halfway', async () => {
  const device = await createBackedUpDevice(['A']);
  device.database.orm.run(sql`CREATE TRIGGER fail BEFORE INSERT ON shows BEGIN SELECT RAISE(ABORT, 'disk full'); END`);

  await expect(restoreFromFile(device)).rejects.toThrow('disk full');

  expect(listLocalTitles(device)).toEqual(['A']);
  expect(device.controller.liveState$.peek()).toMatchObject({ hasChanges: false, undoExportedAt: null });
});

describe('a recording', () => {
  it('stays attached to its restored show', async () => {
    const device = await createSignedInDevice();
    const showId = createRecordedShow(device);
    await device.controller.backUpNow();

    await restoreFromCloud(device);

    expect(findShow(device.database, showId)).toMatchObject({
      audioUri: 'recordings/a.m4a',
      audioDurationSec: 300,
      deletedAt: null,
    });
    expect(device.database.orm.select().from(waveforms).all()).toEqual([{ showId, levels: [0.5] }]);
  });

  it('moves to Trash with a show that the Snapshot lacks', async () => {
    const device = await createBackedUpDevice(['A']);
    const showId = createRecordedShow(device);

    await restoreFromCloud(device);

    expect(findShow(device.database, showId)).toMatchObject({
      audioUri: 'recordings/a.m4a',
      deletedAt: expect.any(String),
    });
    expect(readRecords(device.database).performedJokes).toMatchObject([{ showId, title: 'Performed' }]);
  });

  it('leaves a change to back up when its show moves to Trash', async () => {
    const device = await createBackedUpDevice(['A']);
    createRecordedShow(device);

    await restoreFromCloud(device);

    expect(device.controller.liveState$.peek().hasChanges).toBe(true);
  });
});

describe('undo', () => {
  it('returns the records from before the restore', async () => {
    const device = await createDevice(['A']);
    createRecordedShow(device);
    const { shows } = readRecords(device.database);
    await restoreFromFile(device);

    await undoRestore(device);

    expect(listLocalTitles(device)).toEqual(['Performed', 'A']);
    expect(readRecords(device.database).shows).toEqual(shows);
  });

  it('returns the records from before the first of two consecutive restores', async () => {
    const device = await createBackedUpDevice(['A']);
    createJokesWithTitles(device.database, ['Not backed up']);
    await restoreFromCloud(device);
    await restoreFromFile(device);

    await undoRestore(device);

    expect(listLocalTitles(device)).toEqual(['Not backed up', 'A']);
  });

  it('returns a joke that was written between two restores', async () => {
    const device = await createBackedUpDevice(['A']);
    await restoreFromCloud(device);
    createJokesWithTitles(device.database, ['Between']);
    await restoreFromFile(device);

    await undoRestore(device);

    expect(listLocalTitles(device)).toEqual(['Between', 'A']);
  });

  it('returns the records of the first restore on a new install', async () => {
    const device = await createRestoredDevice((await createBackedUpDevice(['A'])).server);
    await restoreFromFile(device);

    await undoRestore(device);

    expect(listLocalTitles(device)).toEqual(['A']);
  });

  it('returns the records that an earlier undo returned', async () => {
    const device = await createDevice(['A']);
    await restoreFromFile(device);
    await undoRestore(device);
    await restoreFromFile(device);

    await undoRestore(device);

    expect(listLocalTitles(device)).toEqual(['A']);
  });

  it('can itself be undone', async () => {
    const device = await createDevice(['A']);
    await restoreFromFile(device);
    await undoRestore(device);

    await undoRestore(device);

    expect(listLocalTitles(device)).toEqual(['Airport bit', 'Café order ☕']);
  });
});

describe('the next backup', () => {
  it('requires a choice after a restore from a file', async () => {
    const device = await createBackedUpDevice(['A']);
    await restoreFromFile(device);

    await expect(device.controller.backUpNow()).rejects.toMatchObject({ reason: 'choiceRequired' });

    expect(listCloudTitles(device)).toEqual(['A']);
  });

  it('requires a choice if a backup ran while the confirmation was open', async () => {
    const { controller, database } = await createBackedUpDevice(['A']);
    createJokesWithTitles(database, ['B']);
    const candidate = await controller.prepareCloudRestore();
    await controller.backUpNow();
    await controller.restoreSnapshot(candidate);

    await expect(controller.backUpNow()).rejects.toMatchObject({ reason: 'choiceRequired' });
  });
});
