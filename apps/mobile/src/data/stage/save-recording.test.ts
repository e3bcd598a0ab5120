import { runRecorder, stopAndSave } from '@test/stage-builders';
import { rejectWrites } from '@test/test-database';

import { shows } from '@/data/database/tables';
import { subscribeToChanges } from '@/data/database/transaction';
import { assembleRecording } from '@/data/recordings/assemble-recording';
import { listShows, listWaveformLevels } from '@/data/shows/show-queries';

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.useRealTimers());

describe('after process death', () => {
  it('attaches a truncated last segment', async () => {
    const { documentFiles, recorder, relaunchController, getShow } = await runRecorder(20);
    documentFiles.files.set(recorder.path, documentFiles.files.get(recorder.path).slice(0, -5));

    await relaunchController().save();

    expect(getShow()).toMatchObject({ audioUri: expect.stringMatching(/\.m4a$/), audioDurationSec: 20 });
  });

  it('replaces the partial file of an unfinished remux', async () => {
    const { controller, documentFiles, recorder, relaunchController, getShow } = await runRecorder(20);
    await controller.stop(Date.now());
    const { path } = await assembleRecording(documentFiles, [recorder.path]);
    const completeBytes = documentFiles.files.get(path);
    documentFiles.files.set(path, completeBytes.slice(0, 100));

    await relaunchController().save();

    expect(getShow()?.audioUri).toBe(path);
    expect(documentFiles.getSizeBytes(path)).toBe(completeBytes.length);
  });

  it('keeps the waveform up to the last checkpoint, at its position', async () => {
    const { database, microphone, show, relaunchController } = await runRecorder(0);
    microphone.fixedLevelDbfs = -27.5;
    jest.advanceTimersByTime(4_900);
    microphone.fixedLevelDbfs = 0;
    jest.advanceTimersByTime(10_200);

    await relaunchController().save();

    expect(listWaveformLevels(database, show.id)).toEqual([0.5, 1, 0.5].flatMap((level) => Array(20).fill(level)));
  });

  it('keeps the waveform if a command followed the last checkpoint', async () => {
    const { database, controller, show, relaunchController } = await runRecorder(12);
    await controller.startNextJoke();

    await relaunchController().save();

    expect(listWaveformLevels(database, show.id)).toHaveLength(48);
  });

  it('keeps the start times', async () => {
    const { controller, relaunchController, getStartSecs } = await runRecorder(20);
    await controller.startNextJoke();

    await relaunchController().save();

    expect(getStartSecs()).toEqual([20, null, null]);
  });
});

it('attaches the audio to a new show if a restore removed its own', async () => {
  const { database, controller, getFilePaths } = await runRecorder(20);
  database.orm.delete(shows).run();

  await stopAndSave(controller);

  expect(listShows(database)).toMatchObject([{ venueName: 'Laugh Cellar', audioUri: getFilePaths()[0] }]);
});

it('keeps the segments if the show cannot be written', async () => {
  const { database, controller, recorder, getFilePaths } = await runRecorder(20);
  await controller.stop(Date.now());
  controller.saveProgress$.onChange(() => rejectWrites(database));

  await expect(controller.save()).rejects.toThrow();
  expect(getFilePaths()).toEqual([recorder.path]);
});

it('keeps segments that it cannot read', async () => {
  const { controller, documentFiles, recorder, getFilePaths } = await runRecorder(20);
  await controller.stop(Date.now());
  documentFiles.files.set(recorder.path, new Uint8Array(100_000));

  await expect(controller.save()).rejects.toThrow();
  expect(getFilePaths()).toEqual([recorder.path]);
});

it('keeps the saved file if a segment cannot be deleted', async () => {
  const { controller, documentFiles, recorder, getShow, getFilePaths } = await runRecorder(20);
  jest.spyOn(documentFiles, 'deleteFile').mockImplementation((path) => {
    if (path === recorder.path) throw new Error('EBUSY');
    documentFiles.files.delete(path);
  });

  await stopAndSave(controller);

  expect(getFilePaths()).toContain(getShow()?.audioUri);
});

it('keeps the saved file if a change listener throws after the commit', async () => {
  const { database, controller, getShow, getFilePaths } = await runRecorder(20);
  subscribeToChanges(database, () => {
    throw new Error('Listener failed');
  });

  await expect(stopAndSave(controller)).rejects.toThrow('Listener failed');
  expect(getFilePaths()).toContain(getShow()?.audioUri);
});

describe('replacing a recording', () => {
  async function runSecondRecording(durationSec: number) {
    const context = await runRecorder(20);
    await context.controller.startNextJoke();
    await stopAndSave(context.controller);
    await context.controller.start(context.setup);
    jest.advanceTimersByTime(durationSec * 1000);
    return { ...context, oldAudioUri: context.getShow()?.audioUri };
  }

  it('deletes the old audio on save', async () => {
    const { controller, getShow, getFilePaths } = await runSecondRecording(5);

    await stopAndSave(controller);

    expect(getShow()?.audioDurationSec).toBe(5);
    expect(getFilePaths()).toEqual([getShow()?.audioUri]);
  });

  it('deletes the superseded files at the next launch if the save could not', async () => {
    const { controller, documentFiles, relaunchController, getShow, getFilePaths } = await runSecondRecording(5);
    const deleteFile = jest.spyOn(documentFiles, 'deleteFile').mockImplementation((path) => {
      if (documentFiles.files.has(path)) throw new Error('EBUSY');
    });
    await stopAndSave(controller);
    deleteFile.mockRestore();

    relaunchController();

    expect(getFilePaths()).toEqual([getShow()?.audioUri]);
  });

  it('clears the old start times on save', async () => {
    const { controller, getStartSecs } = await runSecondRecording(5);

    await stopAndSave(controller);

    expect(getStartSecs()).toEqual([null, null, null]);
  });

  it('keeps only the old audio on discard', async () => {
    const { controller, oldAudioUri, getFilePaths } = await runSecondRecording(5);

    await controller.discard();

    expect(getFilePaths()).toEqual([oldAudioUri]);
  });

  it('keeps only the old audio if the new recording is empty', async () => {
    const { controller, oldAudioUri, getFilePaths } = await runSecondRecording(0);

    await stopAndSave(controller);

    expect(getFilePaths()).toEqual([oldAudioUri]);
  });
});
