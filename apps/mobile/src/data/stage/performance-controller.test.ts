import { createStageContext, getClockState, stopAndSave } from '@test/stage-builders';
import { rejectWrites } from '@test/test-database';

import { deleteJoke } from '@/data/jokes/joke-repository';
import { listPerformedJokes } from '@/data/shows/performed-joke-queries';
import { disableSetListSync } from '@/data/shows/performed-joke-sync';
import { attachRecording } from '@/data/shows/recording-repository';
import { listShows } from '@/data/shows/show-queries';
import { deleteShow, updateShow } from '@/data/shows/show-repository';
import type { PerformanceSetup } from '@/lib/stage/active-performance';

import { findShowPlan } from './performance-plan';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] }));
afterEach(() => jest.useRealTimers());

/** Leaves the timer running at 0:03. */
async function runTimer(overrides: Partial<PerformanceSetup> = {}) {
  const context = await createStageContext(overrides);
  await context.controller.start(context.setup);
  jest.advanceTimersByTime(3_000);
  return context;
}

it('saves the duration at the stop, not at the confirmation', async () => {
  const { controller, getShow } = await runTimer();
  await controller.stop(Date.now());
  jest.advanceTimersByTime(20_000);

  await controller.save();

  expect(getShow()?.durationSec).toBe(3);
});

it('ignores a save before a stop', async () => {
  const { controller, getShow } = await runTimer();

  await controller.save();

  expect(getShow()?.durationSec).toBeNull();
});

it('ignores a second start', async () => {
  const { controller, setup } = await runTimer();

  await controller.start(setup);

  expect(getClockState(controller)).toEqual({ status: 'running', elapsedSec: 3 });
});

it('saves the start time of each joke that was reached', async () => {
  const { controller, getStartSecs } = await runTimer();
  await controller.startNextJoke();
  jest.advanceTimersByTime(60_000);
  await controller.startNextJoke();

  await stopAndSave(controller);

  expect(getStartSecs()).toEqual([3, 63, null]);
});

it('does not change the show of a discarded performance', async () => {
  const { controller, show, getShow } = await runTimer();
  await controller.startNextJoke();

  await controller.discard();

  expect(getShow()).toEqual(show);
});

it('keeps the recording of a show that is timed again', async () => {
  const { database, controller, show, getShow } = await runTimer();
  attachRecording(database, show.id, { audioUri: 'recordings/old.m4a', durationSec: 90, levels: [] });

  await stopAndSave(controller);

  expect(getShow()).toMatchObject({ durationSec: 3, audioUri: 'recordings/old.m4a' });
});

it('saves to a new show if its own was deleted meanwhile', async () => {
  const { database, controller, show } = await runTimer();
  deleteShow(database, show.id);

  await stopAndSave(controller);

  expect(listShows(database)).toMatchObject([{ venueName: 'Laugh Cellar', durationSec: 3 }]);
});

describe.each([
  ['an unperformed', null, ['B', 'C']],
  ['a performed', 300, ['A', 'B', 'C']],
])('after joke A leaves the set list of %s show', (_description, durationSec, expected) => {
  async function createEditedContext() {
    const context = await createStageContext();
    updateShow(context.database, context.show.id, { durationSec });
    deleteJoke(context.database, context.jokeIds[0]);
    return context;
  }

  it(`plans ${expected}`, async () => {
    const { database, show } = await createEditedContext();

    expect(findShowPlan(database, show.id)?.jokes.map((joke) => joke.title)).toEqual(expected);
  });

  it(`starts the show with ${expected}`, async () => {
    const { database, controller, setup, show } = await createEditedContext();

    await controller.start(setup);

    expect(listPerformedJokes(database, show.id).map((joke) => joke.title)).toEqual(expected);
  });
});

it('plans the jokes of a manually edited show, not those of its set list', async () => {
  const { database, show, jokeIds } = await createStageContext();
  disableSetListSync(database, show.id);

  deleteJoke(database, jokeIds[0]);

  expect(findShowPlan(database, show.id)?.jokes.map((joke) => joke.title)).toEqual(['A', 'B', 'C']);
});

describe('without a show', () => {
  it('creates one that is dated at the start', async () => {
    jest.setSystemTime(new Date('2030-05-01T21:30:00Z'));

    const { database } = await runTimer({ showId: null });

    expect(listShows(database)[0].performedAt).toBe('2030-05-01T21:30:00.000Z');
  });

  it('deletes the created one on discard', async () => {
    const { database, controller, show } = await runTimer({ showId: null, deletesShowOnDiscard: true });

    await controller.discard();

    expect(listShows(database)).toMatchObject([{ id: show.id }]);
  });
});

describe('after a relaunch', () => {
  it('counts the time during which the app was closed', async () => {
    const { relaunchController } = await runTimer();
    jest.advanceTimersByTime(87_000);

    expect(getClockState(relaunchController())).toEqual({ status: 'running', elapsedSec: 90 });
  });

  it('stays paused', async () => {
    const { controller, relaunchController } = await runTimer();
    await controller.pause();
    jest.advanceTimersByTime(90_000);

    expect(getClockState(relaunchController())).toEqual({ status: 'paused', elapsedSec: 3 });
  });

  it.each(['save', 'discard'] as const)('has no performance following %s', async (commandName) => {
    const { controller, relaunchController } = await runTimer();
    await controller.stop(Date.now());

    await controller[commandName]();

    expect(getClockState(relaunchController()).status).toBe('ready');
  });
});

describe('when writes fail', () => {
  it('still starts', async () => {
    const { database, controller, setup } = await createStageContext({ showId: null });
    rejectWrites(database);

    await expect(controller.start(setup)).rejects.toThrow();
    expect(getClockState(controller).status).toBe('running');
  });

  it('still pauses', async () => {
    const { database, controller } = await runTimer();
    rejectWrites(database);

    await expect(controller.pause()).rejects.toThrow();
    expect(getClockState(controller)).toEqual({ status: 'paused', elapsedSec: 3 });
  });

  it('keeps the duration that it could not save', async () => {
    const { database, controller } = await runTimer();
    await controller.stop(Date.now());
    rejectWrites(database);

    await expect(controller.save()).rejects.toThrow();
    expect(getClockState(controller)).toEqual({ status: 'stopped', elapsedSec: 3 });
  });
});
