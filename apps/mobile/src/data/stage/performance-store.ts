import { batch, observable, type Observable } from '@legendapp/state';

import type { Database } from '@/data/database/database';
import { getStoppedDurationSec, type ActivePerformance } from '@/lib/active-performance';
import { stopPerformance } from '@/lib/performance-transitions';
import type { FileStore } from '@/platform/files';

import { buildSavedOutcome, buildUnsavedOutcome, type PerformanceOutcome } from './performance-outcome';
import {
  completeTiming,
  discardActivePerformance,
  readActivePerformance,
  writeActivePerformance,
} from './performance-repository';
import { deleteAudioFiles, saveRecording } from './save-recording';

/** The observable state of the active performance, from its recovery at launch until it is saved or discarded. */
export interface PerformanceState {
  readonly performance$: Observable<ActivePerformance | null>;
  /** How the last performance ended. The stage clears it when it closes. */
  readonly outcome$: Observable<PerformanceOutcome | null>;
  /** Of the recording that is being saved, in [0, 1]. */
  readonly saveProgress$: Observable<number>;
}

interface PerformanceStore {
  state: PerformanceState;
  /** Takes effect even if its write throws, so that a performance can be paused and stopped on a full disk. */
  update: (performance: ActivePerformance) => void;
  /** Does nothing unless `performance` is stopped. If it rejects, nothing is lost and it can be called again. */
  save: (performance: ActivePerformance) => Promise<void>;
  /** Takes effect even if its write throws. */
  discard: (performance: ActivePerformance) => void;
}

/** A stored timer continues. A stored recording lost its recorder with the process, so it is stopped. */
export function createPerformanceStore(database: Database, files: FileStore): PerformanceStore {
  const storedPerformance = readActivePerformance(database);
  let isRecovered = storedPerformance?.mode === 'recorder';
  const performance$ = observable<ActivePerformance | null>(
    storedPerformance && isRecovered ? stopPerformance(storedPerformance, Date.now()) : storedPerformance,
  );
  const outcome$ = observable<PerformanceOutcome | null>(null);
  const saveProgress$ = observable(0);

  function updatePerformance(performance: ActivePerformance): void {
    performance$.set(performance);
    writeActivePerformance(database, performance);
  }

  function endPerformance(outcome: PerformanceOutcome): void {
    isRecovered = false;
    batch(() => {
      performance$.set(null);
      outcome$.set(outcome);
      saveProgress$.set(0);
    });
  }

  function discardPerformance(performance: ActivePerformance, status: 'discarded' | 'empty' = 'discarded'): void {
    deleteAudioFiles(files, performance.segmentPaths);
    endPerformance(buildUnsavedOutcome(performance, status));
    discardActivePerformance(database, performance);
  }

  async function savePerformance(performance: ActivePerformance): Promise<void> {
    const durationSec = getStoppedDurationSec(performance);
    if (durationSec === null) return;
    const result =
      performance.mode === 'timer'
        ? { showId: completeTiming(database, performance, durationSec), durationSec }
        : await saveRecording(database, files, performance, (fraction) => saveProgress$.set(fraction));
    if (result) endPerformance(buildSavedOutcome(performance, { ...result, isRecovered }));
    else discardPerformance(performance, 'empty');
  }

  return {
    state: { performance$, outcome$, saveProgress$ },
    update: updatePerformance,
    save: savePerformance,
    discard: discardPerformance,
  };
}
