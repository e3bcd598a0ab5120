import type { Database } from '@/data/database/database';
import { deleteDeviceState, readDeviceState, writeDeviceState } from '@/data/database/device-state';
import { runWrite } from '@/data/database/transaction';
import { updateShow } from '@/data/shows/show-repository';
import { activePerformanceSchema, type ActivePerformance } from '@/lib/active-performance';

const ACTIVE_PERFORMANCE_KEY = 'activePerformance';

export function readActivePerformance(database: Database): ActivePerformance | null {
  return readDeviceState(database, ACTIVE_PERFORMANCE_KEY, activePerformanceSchema);
}

export function writeActivePerformance(database: Database, performance: ActivePerformance): void {
  writeDeviceState(database, ACTIVE_PERFORMANCE_KEY, performance);
}

export function deleteActivePerformance(database: Database): void {
  deleteDeviceState(database, ACTIVE_PERFORMANCE_KEY);
}

/** Stores `durationSec` in the show and deletes the active performance, atomically. */
export function completeActivePerformance(database: Database, showId: string, durationSec: number): void {
  runWrite(database, () => {
    updateShow(database, showId, { durationSec });
    deleteActivePerformance(database);
  });
}
