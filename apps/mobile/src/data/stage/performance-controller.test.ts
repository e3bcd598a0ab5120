import { buildShowInput } from '@test/show-builders';
import { createTestDatabase, rejectWrites } from '@test/test-database';

import { getChangeCount } from '@/data/database/transaction';
import { findShow } from '@/data/shows/show-queries';
import { createShow, deleteShow } from '@/data/shows/show-repository';
import { getElapsedSec, getPerformanceStatus } from '@/lib/active-performance';

import { createPerformanceController, type PerformanceController } from './performance-controller';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'setTimeout'] }));
afterEach(() => jest.useRealTimers());

async function runTimer(durationMs: number) {
  const database = await createTestDatabase();
  const showId = createShow(database, buildShowInput()).id;
  const controller = createPerformanceController(database);
  controller.start(showId);
  jest.advanceTimersByTime(durationMs);
  return { database, showId, controller };
}

function getTimerState({ performance$ }: PerformanceController) {
  const performance = performance$.peek();
  return {
    status: getPerformanceStatus(performance),
    elapsedSec: performance && getElapsedSec(performance, Date.now()),
  };
}

it('saves the duration at the stop, not at the confirmation', async () => {
  const { database, showId, controller } = await runTimer(3_000);
  controller.stop(Date.now());
  jest.advanceTimersByTime(20_000);

  controller.save();

  expect(findShow(database, showId)?.durationSec).toBe(3);
});

it('ignores a save before a stop', async () => {
  const { database, showId, controller } = await runTimer(3_000);

  controller.save();

  expect(findShow(database, showId)?.durationSec).toBeNull();
});

it('ignores a second start', async () => {
  const { showId, controller } = await runTimer(3_000);

  controller.start(showId);

  expect(getTimerState(controller)).toEqual({ status: 'running', elapsedSec: 3 });
});

it('changes no record for a discarded performance', async () => {
  const { database, controller } = await runTimer(3_000);

  controller.discard();

  // The one change is the creation of the show.
  expect(getChangeCount(database)).toBe(1);
});

it('discards the performance when its show is deleted', async () => {
  const { database, showId, controller } = await runTimer(3_000);

  deleteShow(database, showId);

  expect(getTimerState(controller).status).toBe('ready');
});

describe('after a relaunch', () => {
  it('counts the time during which the app was closed', async () => {
    const { database } = await runTimer(90_000);

    expect(getTimerState(createPerformanceController(database))).toEqual({ status: 'running', elapsedSec: 90 });
  });

  it('stays paused', async () => {
    const { database, controller } = await runTimer(3_000);
    controller.pause();
    jest.advanceTimersByTime(90_000);

    expect(getTimerState(createPerformanceController(database))).toEqual({ status: 'paused', elapsedSec: 3 });
  });

  it.each(['save', 'discard'] as const)('has no performance following %s', async (commandName) => {
    const { database, controller } = await runTimer(3_000);
    controller.stop(Date.now());

    controller[commandName]();

    expect(getTimerState(createPerformanceController(database)).status).toBe('ready');
  });
});

describe('when writes fail', () => {
  it('still pauses', async () => {
    const { database, controller } = await runTimer(3_000);
    rejectWrites(database);

    expect(() => controller.pause()).toThrow();
    expect(getTimerState(controller)).toEqual({ status: 'paused', elapsedSec: 3 });
  });

  it('keeps the duration that it could not save', async () => {
    const { database, controller } = await runTimer(3_000);
    controller.stop(Date.now());
    rejectWrites(database);

    expect(() => controller.save()).toThrow();
    expect(getTimerState(controller)).toEqual({ status: 'stopped', elapsedSec: 3 });
  });
});
