import { listPerformedJokes } from '@/data/shows/performed-joke-queries';
import { findShow } from '@/data/shows/show-queries';
import { createPerformanceController, type PerformanceController } from '@/data/stage/performance-controller';
import { findShowPlan } from '@/data/stage/performance-plan';
import { getElapsedSec, getPerformanceStatus, type PerformanceSetup } from '@/lib/stage/active-performance';

import { buildShowInput, createShowWithJokes } from './show-builders';
import { createTestDatabase } from './test-database';
import { createFakeMicrophone } from '../../../dev/fakes/fake-microphone';
import { createMemoryFileStore } from '../../../dev/fakes/memory-file-store';

export function buildPerformanceSetup(overrides: Partial<PerformanceSetup> = {}): PerformanceSetup {
  return {
    mode: 'timer',
    showId: null,
    showInput: buildShowInput(),
    previousDurationSec: null,
    jokes: [],
    targetLengthSec: null,
    allowsBackgroundRecording: false,
    deletesShowOnDiscard: false,
    ...overrides,
  };
}

/** A controller that has not started, and the setup for an unperformed show of the jokes A, B and C. */
export async function createStageContext(overrides: Partial<PerformanceSetup> = {}) {
  const database = await createTestDatabase();
  const documentFiles = createMemoryFileStore('file:///documents/');
  const services = { documentFiles, microphone: createFakeMicrophone(documentFiles) };
  const { show, setList, jokeIds } = createShowWithJokes(database, ['A', 'B', 'C']);

  return {
    ...services,
    database,
    show,
    setList,
    jokeIds,
    setup: buildPerformanceSetup({ ...findShowPlan(database, show.id), ...overrides }),
    controller: createPerformanceController(database, services),
    getShow: () => findShow(database, show.id),
    getStartSecs: () => listPerformedJokes(database, show.id).map((joke) => joke.startSec),
    getFilePaths: () => [...documentFiles.files.keys()],
    /** Simulates process death, and returns the controller of the next launch. */
    relaunchController: () => {
      services.microphone.recorders = [];
      return createPerformanceController(database, services);
    },
  };
}

export function getClockState({ performance$ }: PerformanceController) {
  const performance = performance$.peek();
  return {
    status: getPerformanceStatus(performance),
    elapsedSec: performance && getElapsedSec(performance, Date.now()),
  };
}

export async function stopAndSave(controller: PerformanceController) {
  await controller.stop(Date.now());
  await controller.save();
}

/** Leaves a recording running at `durationSec`. Needs fake timers. */
export async function runRecorder(durationSec: number, overrides: Partial<PerformanceSetup> = {}) {
  const context = await createStageContext({ mode: 'recorder', ...overrides });
  await context.controller.start(context.setup);
  jest.advanceTimersByTime(durationSec * 1000);
  return { ...context, recorder: context.microphone.recorders[0] };
}
