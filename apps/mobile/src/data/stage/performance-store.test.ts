import { getClockState, runRecorder, stopAndSave } from '@test/stage-builders';

import { readActivePerformance } from './performance-repository';

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});
afterEach(() => jest.useRealTimers());

/** Leaves a recording of 20 s unsaved, on a disk that has free space again. */
async function failSave(overrides = {}) {
  const context = await runRecorder(20, overrides);
  const createFile = jest.spyOn(context.documentFiles, 'createFile').mockImplementation(() => {
    throw new Error('ENOSPC');
  });
  await expect(stopAndSave(context.controller)).rejects.toThrow('ENOSPC');
  createFile.mockRestore();
  return context;
}

/** Leaves the timer running at 0:03 beside the unsaved recording. */
async function runTimerAfterFailedSave(overrides = {}) {
  const context = await failSave(overrides);
  await context.controller.start({ ...context.setup, mode: 'timer' });
  jest.advanceTimersByTime(3_000);
  return context;
}

it('does not report a recovered recording as active once its save has failed', async () => {
  const { database, documentFiles, recorder, relaunchController } = await runRecorder(20);
  documentFiles.files.set(recorder.path, new Uint8Array(100_000));

  await expect(relaunchController().save()).rejects.toThrow('is not ADTS');
  expect(readActivePerformance(database)).toBeNull();
});

describe('after a failed save', () => {
  it('saves on a retry', async () => {
    const { controller, getShow } = await failSave();

    await controller.saveUnsavedRecording();

    expect(getShow()?.audioDurationSec).toBe(20);
  });

  it('rejects a new recording', async () => {
    const { controller, setup } = await failSave();

    await expect(controller.start(setup)).rejects.toThrow('unsavedRecording$');
  });

  it.each(['saveUnsavedRecording', 'discardUnsavedRecording'])('records again after %s', async (commandName) => {
    const { controller, setup } = await failSave();
    await controller[commandName]();

    await controller.start(setup);

    expect(getClockState(controller).status).toBe('running');
  });

  it('runs the timer, also across a relaunch', async () => {
    const { relaunchController } = await runTimerAfterFailedSave();

    expect(getClockState(relaunchController())).toEqual({ status: 'running', elapsedSec: 3 });
  });

  it('keeps the recording across a relaunch during the timer', async () => {
    const { relaunchController, getShow } = await runTimerAfterFailedSave();

    await relaunchController().saveUnsavedRecording();

    expect(getShow()?.audioDurationSec).toBe(20);
  });

  it.each(['save', 'discard'])('keeps the recording after a repeated %s of the timer', async (commandName) => {
    const { controller, relaunchController, getShow } = await runTimerAfterFailedSave();
    await controller.stop(Date.now());
    await Promise.all([controller[commandName](), controller[commandName]()]);

    await relaunchController().save();

    expect(getShow()?.audioDurationSec).toBe(20);
  });

  it('keeps a show that was timed since, when the recording is discarded', async () => {
    const { controller, getShow } = await runTimerAfterFailedSave({ deletesShowOnDiscard: true });
    await stopAndSave(controller);

    await controller.discardUnsavedRecording();

    expect(getShow()).toMatchObject({ durationSec: 3, deletedAt: null });
  });
});
