import {
  ACCOUNT_EMAIL,
  attemptBackup,
  createBackedUpDevice,
  createRestoredDevice,
  createSignedInDevice,
  launchDevice,
  listCloudTitles,
  listLocalTitles,
  listRequestRoutes,
  loseNextResponse,
  mergeWithCloud,
  type TestDevice,
} from '@test/backup-device';
import { buildJokeInput, createJokesWithTitles } from '@test/builders';
import { createRecordedShow, RECORDING } from '@test/show-builders';

import { findJoke, listJokes } from '@/data/jokes/joke-queries';
import { updateJoke } from '@/data/jokes/joke-repository';
import { findShow } from '@/data/shows/show-queries';
import { deleteShow } from '@/data/shows/show-repository';
import { purgeTrashItems } from '@/data/trash/purge-records';

import { buildRestoreCandidate } from './restore-workflow';
import { readSnapshot } from './snapshot-queries';

let phone: TestDevice;
let tablet: TestDevice;
let jokeId: string;

beforeEach(async () => {
  phone = await createBackedUpDevice(['A']);
  tablet = await createRestoredDevice(phone.server);
  jokeId = listJokes(phone.database)[0].id;
});

function enterForeground({ controller }: TestDevice) {
  return controller.scheduler.handleAppStateChange('foreground');
}

function writeNotes({ database }: TestDevice, notes: string) {
  updateJoke(database, jokeId, buildJokeInput({ title: 'A', notes }));
}

async function backUpNewJoke({ database, controller }: TestDevice, title: string) {
  createJokesWithTitles(database, [title]);
  await controller.backUpNow();
}

it('merges at a 412 and uploads the result', async () => {
  await backUpNewJoke(tablet, 'Tablet');

  await backUpNewJoke(phone, 'Phone');

  expect(listLocalTitles(phone)).toEqual(['Phone', 'Tablet', 'A']);
  expect(listCloudTitles(phone)).toEqual(['A', 'Phone', 'Tablet']);
});

it('displays progress for the download that precedes an automatic merge', async () => {
  await backUpNewJoke(tablet, 'Tablet');
  const displayProgress = jest.fn();
  phone.controller.scheduler.setProgressHandler(displayProgress);

  await enterForeground(phone);

  await expect(displayProgress.mock.calls[0][0]).resolves.toMatchObject({ json: expect.stringContaining('Tablet') });
});

it('uploads nothing after a 412 if the merge leaves no local change', async () => {
  await backUpNewJoke(tablet, 'Tablet');

  await phone.controller.backUpNow();

  expect(listRequestRoutes(phone)).toEqual(['PUT /snapshot', 'GET /snapshot']);
});

it('stops after three merges if another device keeps uploading first', async () => {
  createJokesWithTitles(phone.database, ['Phone']);
  phone.transport.mockImplementation(async (request) => {
    if (request.route === 'PUT /snapshot') await tablet.controller.backUpNow();
    return phone.server.handleRequest(request);
  });

  await expect(phone.controller.backUpNow()).rejects.toMatchObject({ reason: 'remoteChanged' });
});

describe('on foreground', () => {
  beforeEach(() => backUpNewJoke(tablet, 'Tablet'));

  it.each([
    [true, ['Tablet', 'A']],
    [false, ['A']],
  ])('with autoBackup %s, the device has %j', async (autoBackup, expectedTitles) => {
    await phone.controller.setAutoBackup(autoBackup);

    await enterForeground(phone);

    expect(listLocalTitles(phone)).toEqual(expectedTitles);
  });

  it('two idle devices upload nothing', async () => {
    tablet.transport.mockClear();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 600_000);

    for (const device of [phone, tablet, phone, tablet]) await enterForeground(device);

    expect([phone, tablet].flatMap(listRequestRoutes)).not.toContain('PUT /snapshot');
  });

  it('the summaries accumulate across a restart until they are announced', async () => {
    await enterForeground(phone);
    await backUpNewJoke(tablet, 'Second');
    const relaunchedPhone = await launchDevice(phone);

    await enterForeground(relaunchedPhone);

    expect(relaunchedPhone.controller.liveState$.peek().mergeSummary.jokeCount).toBe(2);
  });
});

describe('with an editor open in the background', () => {
  beforeEach(async () => {
    await backUpNewJoke(tablet, 'Tablet');
    createJokesWithTitles(phone.database, ['Phone']);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 600_000);
    await phone.controller.scheduler.setUserActivity('editing');
    await phone.controller.scheduler.handleAppStateChange('background');
  });

  it('does not merge', () => {
    expect(listLocalTitles(phone)).toEqual(['Phone', 'A']);
  });

  it('merges once the editor closes', async () => {
    await enterForeground(phone);

    await phone.controller.scheduler.setUserActivity('idle');

    expect(listCloudTitles(phone)).toEqual(['A', 'Phone', 'Tablet']);
  });
});

it.each(['Second', ''])(
  'keeps the notes %j, written after a lost response whose upload another device merged',
  async (notes) => {
    writeNotes(phone, 'First');
    loseNextResponse(phone);
    await attemptBackup(phone);
    writeNotes(phone, notes);
    await backUpNewJoke(tablet, 'Tablet');

    await phone.controller.backUpNow();

    expect(listJokes(phone.database)).toMatchObject([{ title: 'Tablet' }, { title: 'A', notesPreview: notes }]);
  },
);

it('keeps one copy when two devices resolve a conflict with the same version', async () => {
  const secondPhone = await createRestoredDevice(phone.server);
  writeNotes(tablet, 'Tablet');
  await tablet.controller.backUpNow();
  for (const device of [phone, secondPhone]) writeNotes(device, 'Phone');
  phone.transport.mockImplementation(async (request) => {
    if (request.route === 'PUT /snapshot') await enterForeground(secondPhone);
    return phone.server.handleRequest(request);
  });

  await enterForeground(phone);

  expect(listCloudTitles(phone)).toEqual(['A', 'A (other version)']);
});

it('loses nothing to a server that was restored from an old dump', async () => {
  const oldSnapshot = phone.server.snapshots.get(ACCOUNT_EMAIL);
  await backUpNewJoke(phone, 'Phone');
  phone.server.snapshots.set(ACCOUNT_EMAIL, oldSnapshot);

  await enterForeground(phone);

  expect(listCloudTitles(phone)).toEqual(['A', 'Phone']);
});

describe('a recorded show', () => {
  let showId: string;

  beforeEach(async () => {
    showId = createRecordedShow(phone.database).show.id;
    await phone.controller.backUpNow();
    await enterForeground(tablet);
    deleteShow(tablet.database, showId);
  });

  it('moves to Trash with its recording when another device deletes it', async () => {
    await tablet.controller.backUpNow();

    await enterForeground(phone);

    expect(findShow(phone.database, showId)).toMatchObject({
      deletedAt: expect.any(String),
      audioUri: RECORDING.audioUri,
    });
  });

  it('stays when another device purges it', async () => {
    purgeTrashItems(tablet.database, { deleteFile: jest.fn() }, [{ recordType: 'show', id: showId }]);
    await tablet.controller.backUpNow();

    await enterForeground(phone);

    expect(findShow(phone.database, showId)).toMatchObject({ deletedAt: null, audioUri: RECORDING.audioUri });
  });
});

describe('Combine', () => {
  it('keeps the records of a new install and of the account', async () => {
    const newDevice = await createSignedInDevice(['New'], phone.server);

    await mergeWithCloud(newDevice);

    expect(listCloudTitles(newDevice)).toEqual(['A', 'New']);
  });

  it('keeps the newer cloud notes after a restore of an older Snapshot', async () => {
    const olderSnapshot = readSnapshot(phone.database, phone.controller.state$.deviceId.peek());
    writeNotes(phone, 'Newer');
    await phone.controller.backUpNow();
    await phone.controller.restoreSnapshot(buildRestoreCandidate(phone.database, olderSnapshot));

    await mergeWithCloud(phone);

    expect(findJoke(phone.database, jokeId).notes).toBe('Newer');
  });
});
