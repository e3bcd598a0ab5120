import { batch, observable, type Observable } from '@legendapp/state';

import type { Database } from '@/data/database/database';
import { deleteQueuedFiles, deleteUnattachedFiles } from '@/data/recordings/file-deletion';
import { getStoppedDurationSec, type ActivePerformance } from '@/lib/stage/active-performance';
import { stopPerformance } from '@/lib/stage/performance-transitions';
import type { FileStore } from '@/platform/files';

import { buildSavedOutcome, buildUnsavedOutcome, type PerformanceOutcome } from './performance-outcome';
import {
  completeTiming,
  discardActivePerformance,
  readStoredPerformance,
  writeActivePerformance,
} from './performance-repository';
import { saveRecording } from './save-recording';

/** The observable state of the active performance, from its recovery at launch until it is saved or discarded. */
export interface PerformanceState {
  readonly performance$: Observable<ActivePerformance | null>;
  /** A stopped recording that is not `performance$`, so that the timer is usable after a failed save. */
  readonly unsavedRecording$: Observable<ActivePerformance | null>;
  /** How the last performance ended. The stage clears it when it closes. */
  readonly outcome$: Observable<PerformanceOutcome | null>;
  /** Of the recording that is being saved, in [0, 1]. */
  readonly saveProgress$: Observable<number>;
}

interface PerformanceStore {
  state: PerformanceState;
  /** Takes effect even if its write throws, so that a performance can be paused and stopped on a full disk. */
  update: (performance: ActivePerformance) => void;
  /** Does nothing unless `performance` is stopped. If it rejects, a recording moves to `unsavedRecording$`. */
  save: (performance: ActivePerformance) => Promise<void>;
  /** Takes effect even if its write throws. */
  discard: (performance: ActivePerformance) => void;
}

/** A stored timer continues. A stored recording is stopped, because its recorder ended with the previous process. */
export function createPerformanceStore(database: Database, files: FileStore): PerformanceStore {
  deleteQueuedFiles(database, files);
  const storedTiming = readStoredPerformance(database, 'timer');
  const storedRecording = readStoredPerformance(database, 'recorder');
  const recoveredRecording = storedRecording && stopPerformance(storedRecording, Date.now());
  let isRecordingRecovered = recoveredRecording !== null;
  const performance$ = observable<ActivePerformance | null>(storedTiming ?? recoveredRecording);
  const unsavedRecording$ = observable<ActivePerformance | null>(storedTiming ? recoveredRecording : null);
  const outcome$ = observable<PerformanceOutcome | null>(null);
  const saveProgress$ = observable(0);

  function updatePerformance(performance: ActivePerformance): void {
    performance$.set(performance);
    writeActivePerformance(database, performance);
  }

  function endPerformance({ mode }: ActivePerformance, outcome: PerformanceOutcome): void {
    batch(() => {
      performance$.set(null);
      outcome$.set(outcome);
      if (mode === 'timer') return;
      unsavedRecording$.set(null);
      isRecordingRecovered = false;
    });
  }

  function discardPerformance(performance: ActivePerformance, status: 'discarded' | 'empty' = 'discarded'): void {
    // The files are deleted first, because on a full disk the write needs their space.
    deleteUnattachedFiles(database, files, performance.segmentPaths);
    endPerformance(performance, buildUnsavedOutcome(performance, status));
    discardActivePerformance(database, performance);
  }

  async function saveStoppedRecording(performance: ActivePerformance): Promise<void> {
    try {
      // The stop is not stored yet if the recording was recovered, or if that write failed.
      writeActivePerformance(database, performance);
      const result = await saveRecording(database, files, performance, (fraction) => saveProgress$.set(fraction));
      if (!result) return discardPerformance(performance, 'empty');
      endPerformance(performance, buildSavedOutcome(performance, { ...result, isRecovered: isRecordingRecovered }));
    } catch (error) {
      batch(() => {
        performance$.set(null);
        unsavedRecording$.set(performance);
      });
      throw error;
    } finally {
      saveProgress$.set(0);
    }
  }

  async function savePerformance(performance: ActivePerformance): Promise<void> {
    const durationSec = getStoppedDurationSec(performance);
    if (durationSec === null) return;
    if (performance.mode === 'recorder') return saveStoppedRecording(performance);
    const showId = completeTiming(database, performance, durationSec);
    endPerformance(performance, buildSavedOutcome(performance, { showId, durationSec, isRecovered: false }));
  }

  return {
    state: { performance$, unsavedRecording$, outcome$, saveProgress$ },
    update: updatePerformance,
    save: savePerformance,
    discard: discardPerformance,
  };
}
