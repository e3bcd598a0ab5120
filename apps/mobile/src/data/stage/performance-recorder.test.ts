import { createStageContext, getClockState, runRecorder, stopAndSave } from '@test/stage-builders';
import { rejectWrites } from '@test/test-database';

import { listShows, listWaveformLevels } from '@/data/shows/show-queries';

import { readActivePerformance } from './performance-repository';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] }));
afterEach(() => jest.useRealTimers());

function waitForPoll() {
  return jest.advanceTimersByTimeAsync(100);
}

it('saves 60 s, an interruption and 30 s more as one file of 90 s', async () => {
  const { controller, recorder, getShow, getFilePaths } = await runRecorder(60);
  recorder.interrupt();
  await jest.advanceTimersByTimeAsync(45_000);
  await controller.resume();
  jest.advanceTimersByTime(30_000);

  await stopAndSave(controller);

  expect(getShow()).toMatchObject({ durationSec: 90, audioDurationSec: 90 });
  expect(getFilePaths()).toEqual([getShow()?.audioUri]);
});

it('records once for two starts at the same time', async () => {
  const { controller, setup, microphone } = await createStageContext({ mode: 'recorder' });

  await Promise.all([controller.start(setup), controller.start(setup)]);

  expect(microphone.recorders).toHaveLength(1);
});

it('saves once for two stops at the same time', async () => {
  const { controller, getShow, getFilePaths } = await runRecorder(5);

  await Promise.all([stopAndSave(controller), stopAndSave(controller)]);

  expect(getFilePaths()).toEqual([getShow()?.audioUri]);
});

it('stays paused when the library resumes by itself in the foreground', async () => {
  const { controller, recorder } = await runRecorder(5);
  recorder.interrupt();
  await controller.enterBackground();

  recorder.resumeAutomatically();
  await controller.enterForeground();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getClockState(controller)).toEqual({ status: 'paused', elapsedSec: 5 });
  expect(recorder.state).toBe('stopped');
});

describe('with background recording', () => {
  it('continues in the background', async () => {
    const { controller } = await runRecorder(5, { allowsBackgroundRecording: true });

    await controller.enterBackground();
    jest.advanceTimersByTime(10_000);

    expect(getClockState(controller)).toEqual({ status: 'running', elapsedSec: 15 });
  });

  it('excludes an interruption that ended while the app was suspended', async () => {
    const { controller, recorder } = await runRecorder(5, { allowsBackgroundRecording: true });
    recorder.interrupt();
    jest.setSystemTime(Date.now() + 60_000);
    recorder.resumeAutomatically();

    await controller.enterForeground();

    expect(getClockState(controller)).toEqual({ status: 'running', elapsedSec: 5 });
  });
});

it.each([
  [false, 'stopped'],
  [true, 'paused'],
])('after an unsolicited finish with hasError %p is %s', async (hasError, status) => {
  const { controller, recorder } = await runRecorder(5);

  recorder.finishUnsolicited({ hasError });
  await waitForPoll();

  expect(getClockState(controller)).toEqual({ status, elapsedSec: 5 });
});

it.each([
  [3, false],
  [4, true],
])('after %i s of digital silence reports isSignalLost %p', async (silenceSec, expected) => {
  const { controller, microphone } = await runRecorder(5);

  microphone.fixedLevelDbfs = -160;
  jest.advanceTimersByTime(silenceSec * 1000);

  expect(controller.meterReading$.peek().isSignalLost).toBe(expected);
});

it('stores a waveform that spans all segments', async () => {
  const { database, controller, microphone, show } = await runRecorder(0);
  microphone.fixedLevelDbfs = -27.5;
  jest.advanceTimersByTime(1_000);
  await controller.pause();
  await controller.resume();
  microphone.fixedLevelDbfs = 0;
  jest.advanceTimersByTime(500);

  await stopAndSave(controller);

  expect(listWaveformLevels(database, show.id)).toEqual([0.5, 0.5, 0.5, 0.5, 1, 1]);
});

describe('when the microphone fails', () => {
  it('creates no show if it cannot be prepared', async () => {
    const { database, controller, setup, microphone } = await createStageContext({ mode: 'recorder', showId: null });
    microphone.failingStep = 'prepare';

    await expect(controller.start(setup)).rejects.toThrow();
    expect(listShows(database)).toHaveLength(1);
  });

  it('pauses if it does not start', async () => {
    const { controller, setup, microphone } = await createStageContext({ mode: 'recorder' });
    microphone.failingStep = 'start';
    jest.spyOn(console, 'warn').mockImplementation(() => {});

    await controller.start(setup);
    await waitForPoll();

    expect(controller.performance$.peek()?.pauseReason).toBe('failure');
  });
});

it('persists the path of a segment before recording into it', async () => {
  const { database, controller, setup, microphone } = await createStageContext({ mode: 'recorder' });
  const recorder = await microphone.prepareRecorder({ allowsBackgroundRecording: false, onUnsolicitedFinish() {} });
  jest.spyOn(microphone, 'prepareRecorder').mockResolvedValue(recorder);
  jest.spyOn(recorder, 'start').mockImplementation(() => readActivePerformance(database)?.segmentPaths);

  await controller.start(setup);

  expect(recorder.start).toHaveReturnedWith([recorder.path]);
});

describe('when writes fail', () => {
  it('does not record into a file that it could not recover', async () => {
    const { database, controller, setup, getFilePaths } = await createStageContext({ mode: 'recorder' });
    rejectWrites(database);

    await expect(controller.start(setup)).rejects.toThrow();
    expect(getFilePaths()).toEqual([]);
  });

  it('still stops', async () => {
    const { database, controller } = await runRecorder(5);
    rejectWrites(database);

    await expect(controller.stop(Date.now())).rejects.toThrow();
    expect(getClockState(controller)).toEqual({ status: 'stopped', elapsedSec: 5 });
  });
});
