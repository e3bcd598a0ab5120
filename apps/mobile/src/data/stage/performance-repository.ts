import type { Show } from '@setlight/schema';

import type { Database } from '@/data/database/database';
import { deleteDeviceState, readDeviceState, writeDeviceState } from '@/data/database/device-state';
import { getCurrentTimestamp } from '@/data/database/timestamps';
import { runTransaction, runWrite } from '@/data/database/transaction';
import { enqueueFileDeletions } from '@/data/recordings/file-deletion';
import { listPerformedJokes } from '@/data/shows/performed-joke-queries';
import { clearStartTimes, setPerformedJokeStart } from '@/data/shows/performed-joke-repository';
import { syncShowWithSetList } from '@/data/shows/performed-joke-sync';
import { attachRecording, type Recording } from '@/data/shows/recording-repository';
import { findShow, isShowPerformed } from '@/data/shows/show-queries';
import { createShow, deleteShow, updateShow } from '@/data/shows/show-repository';
import { activePerformanceSchema, type ActivePerformance, type PerformanceMode } from '@/lib/stage/active-performance';

// Each mode has its own key, so that the timer never overwrites a recording that could not be saved.
const STATE_KEYS = { recorder: 'activeRecording', timer: 'activeTiming' };

export function readStoredPerformance(database: Database, mode: PerformanceMode): ActivePerformance | null {
  return readDeviceState(database, STATE_KEYS[mode], activePerformanceSchema);
}

/** Ignores a stopped recording, which stays stored for as long as its save fails. */
export function readActivePerformance(database: Database): ActivePerformance | null {
  const recording = readStoredPerformance(database, 'recorder');
  return recording?.stoppedAtMs === null ? recording : readStoredPerformance(database, 'timer');
}

export function writeActivePerformance(database: Database, performance: ActivePerformance): ActivePerformance {
  writeDeviceState(database, STATE_KEYS[performance.mode], performance);
  return performance;
}

/** Stores a performance at its start. Creates its show, dated now, or brings an unperformed one up to date. */
export function insertActivePerformance(database: Database, performance: ActivePerformance): ActivePerformance {
  return runTransaction(database, () => {
    if (performance.showId === null) {
      const showInput = { ...performance.showInput, performedAt: getCurrentTimestamp() };
      const showId = createShow(database, showInput).id;
      return writeActivePerformance(database, { ...performance, showId, showInput });
    }
    if (!isShowPerformed(database, performance.showId)) syncShowWithSetList(database, performance.showId);
    return writeActivePerformance(database, performance);
  });
}

function findLiveShow(database: Database, { showId }: ActivePerformance): Show | null {
  const show = showId === null ? null : findShow(database, showId);
  return show?.deletedAt === null ? show : null;
}

// A restore can remove the show during its performance.
function findOrCreateShow(database: Database, performance: ActivePerformance): Show {
  return findLiveShow(database, performance) ?? createShow(database, performance.showInput);
}

function replaceStartTimes(database: Database, showId: string, { jokes, jokeStartSecs }: ActivePerformance): void {
  const startSecsByJokeId = new Map(jokes.map(({ jokeId }, index) => [jokeId, jokeStartSecs[index]]));
  clearStartTimes(database, showId);
  for (const { id, jokeId } of listPerformedJokes(database, showId)) {
    const startSec = startSecsByJokeId.get(jokeId);
    if (startSec !== undefined) setPerformedJokeStart(database, { id, startSec });
  }
}

/** Returns the show's id. A show with a recording keeps it, and the start times that are positions in it. */
export function completeTiming(database: Database, performance: ActivePerformance, durationSec: number): string {
  return runWrite(database, () => {
    const show = findOrCreateShow(database, performance);
    updateShow(database, show.id, { durationSec });
    if (show.audioUri === null) replaceStartTimes(database, show.id, performance);
    deleteDeviceState(database, STATE_KEYS[performance.mode]);
    return show.id;
  });
}

/** Returns the show's id. Queues the deletion of the segments, and of the audio that `recording` replaces. */
export function completeRecording(database: Database, performance: ActivePerformance, recording: Recording): string {
  return runWrite(database, () => {
    const showId = findOrCreateShow(database, performance).id;
    attachRecording(database, showId, recording);
    enqueueFileDeletions(database, performance.segmentPaths);
    replaceStartTimes(database, showId, performance);
    deleteDeviceState(database, STATE_KEYS[performance.mode]);
    return showId;
  });
}

export function discardActivePerformance(database: Database, performance: ActivePerformance): void {
  runTransaction(database, () => {
    const show = findLiveShow(database, performance);
    // The show of an unsaved recording may have been timed since.
    if (performance.deletesShowOnDiscard && show?.durationSec === null) deleteShow(database, show.id);
    deleteDeviceState(database, STATE_KEYS[performance.mode]);
  });
}
