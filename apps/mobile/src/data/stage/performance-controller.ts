import type { Database } from '@/data/database/database';
import { createExclusiveRunner } from '@/lib/concurrency';
import {
  getPerformanceStatus,
  type ActivePerformance,
  type PauseReason,
  type PerformanceSetup,
} from '@/lib/stage/active-performance';
import {
  addSegment,
  cancelStop,
  pausePerformance,
  resumePerformance,
  startNextJoke,
  startPerformance,
  stopPerformance,
} from '@/lib/stage/performance-transitions';

import { createPerformanceRecorder, type PerformanceRecorder } from './performance-recorder';
import { insertActivePerformance, writeActivePerformance } from './performance-repository';
import { createPerformanceStore, type PerformanceState } from './performance-store';
import type { RecordingServices, SegmentEndReason } from './record-segment';

/**
 * The state machine of the device's one active performance. Commands run one at a time, in order, and one that does
 * not apply to the current status has no effect. A command rejects if its write fails.
 */
export interface PerformanceController
  extends PerformanceState, Pick<PerformanceRecorder, 'meterReading$' | 'inputName$'> {
  /** Rejects a recording while `unsavedRecording$` has a value. */
  start: (setup: PerformanceSetup) => Promise<void>;
  pause: () => Promise<void>;
  resume: () => Promise<void>;
  startNextJoke: () => Promise<void>;
  /** Freezes the performance at `stoppedAtMs` until `save`, `discard` or `cancelStop`. */
  stop: (stoppedAtMs: number) => Promise<void>;
  cancelStop: () => Promise<void>;
  save: () => Promise<void>;
  discard: () => Promise<void>;
  saveUnsavedRecording: () => Promise<void>;
  discardUnsavedRecording: () => Promise<void>;
  enterBackground: () => Promise<void>;
  enterForeground: () => Promise<void>;
  /** Ends the controller's use of the microphone, and leaves the stored performance for the next one to recover. */
  release: () => Promise<void>;
}

type PerformanceCommand = (performance: ActivePerformance) => Promise<void> | void;

export function createPerformanceController(database: Database, services: RecordingServices): PerformanceController {
  const store = createPerformanceStore(database, services.documentFiles);
  const recorder = createPerformanceRecorder(services, {
    onSegmentEnd: handleSegmentEnd,
    onCheckpoint: handleCheckpoint,
  });
  const { performance$, unsavedRecording$ } = store.state;
  const runExclusively = createExclusiveRunner();

  /** Skips `command` if `target$` is null when it is dequeued. */
  function enqueueCommand(command: PerformanceCommand, target$ = performance$): Promise<void> {
    return runExclusively(async () => {
      const performance = target$.peek();
      if (performance) await command(recorder.addWaveform(performance));
    });
  }

  async function handleStart(setup: PerformanceSetup): Promise<void> {
    if (performance$.peek()) return;
    const performance = startPerformance(setup, Date.now());
    if (setup.mode === 'timer') {
      // The timer runs even if the write throws.
      performance$.set(performance);
      performance$.set(insertActivePerformance(database, performance));
      return;
    }
    if (unsavedRecording$.peek()) {
      throw new Error('unsavedRecording$ must be saved or discarded before a new recording');
    }
    // The clocks start when the recorder is prepared, not when it is requested.
    await recorder.startSegment(performance, (path) => {
      performance$.set(insertActivePerformance(database, addSegment(startPerformance(setup, Date.now()), path)));
    });
  }

  async function handleResume(performance: ActivePerformance): Promise<void> {
    if (getPerformanceStatus(performance) !== 'paused') return;
    if (performance.mode === 'timer') return store.update(resumePerformance(performance, Date.now()));
    await recorder.startSegment(performance, (path) => {
      performance$.set(writeActivePerformance(database, addSegment(resumePerformance(performance, Date.now()), path)));
    });
  }

  async function endInterval(performance: ActivePerformance, reason: PauseReason): Promise<ActivePerformance> {
    const nowMs = Date.now();
    return pausePerformance(await recorder.endSegment(performance, nowMs), nowMs, reason);
  }

  async function handlePause(performance: ActivePerformance, reason: PauseReason): Promise<void> {
    store.update(await endInterval(performance, reason));
  }

  async function handleStop(performance: ActivePerformance, stoppedAtMs: number): Promise<void> {
    const isRecorder = performance.mode === 'recorder';
    store.update(stopPerformance(isRecorder ? await endInterval(performance, 'user') : performance, stoppedAtMs));
  }

  async function handleBackground(performance: ActivePerformance): Promise<void> {
    if (performance.mode === 'timer' || performance.allowsBackgroundRecording) return;
    await handlePause(performance, 'background');
  }

  async function handleRelease(performance: ActivePerformance): Promise<void> {
    await recorder.endSegment(performance, Date.now());
    performance$.set(null);
  }

  function handleSegmentEnd(reason: SegmentEndReason): void {
    enqueueCommand((performance) =>
      reason === 'systemStop' ? handleStop(performance, Date.now()) : handlePause(performance, reason),
    ).catch((error: unknown) => console.warn(`Storing the segment end "${reason}" failed`, error));
  }

  // Setting performance$ here would re-render the stage, so each command gets the waveform from the recorder.
  function handleCheckpoint(): void {
    const performance = performance$.peek();
    try {
      if (performance) writeActivePerformance(database, recorder.addWaveform(performance));
    } catch (error) {
      console.warn('Storing the waveform checkpoint failed', error);
    }
  }

  return {
    ...store.state,
    meterReading$: recorder.meterReading$,
    inputName$: recorder.inputName$,
    start: (setup) => runExclusively(() => handleStart(setup)),
    pause: () => enqueueCommand((performance) => handlePause(performance, 'user')),
    resume: () => enqueueCommand(handleResume),
    startNextJoke: () => enqueueCommand((performance) => store.update(startNextJoke(performance, Date.now()))),
    stop: (stoppedAtMs) => enqueueCommand((performance) => handleStop(performance, stoppedAtMs)),
    cancelStop: () => enqueueCommand((performance) => store.update(cancelStop(performance))),
    save: () => enqueueCommand(store.save),
    discard: () => enqueueCommand(async (performance) => store.discard(await endInterval(performance, 'user'))),
    saveUnsavedRecording: () => enqueueCommand(store.save, unsavedRecording$),
    discardUnsavedRecording: () => enqueueCommand(store.discard, unsavedRecording$),
    enterBackground: () => enqueueCommand(handleBackground),
    enterForeground: () =>
      enqueueCommand((performance) => store.update(recorder.alignElapsed(performance, Date.now()))),
    release: () => enqueueCommand(handleRelease),
  };
}
