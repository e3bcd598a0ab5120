import { observable, type Observable } from '@legendapp/state';

import type { Database } from '@/data/database/database';
import { subscribeToChanges } from '@/data/database/transaction';
import { findShow } from '@/data/shows/show-queries';
import {
  cancelStop,
  getStoppedDurationSec,
  pausePerformance,
  resumePerformance,
  startPerformance,
  stopPerformance,
  type ActivePerformance,
} from '@/lib/active-performance';

import {
  completeActivePerformance,
  deleteActivePerformance,
  readActivePerformance,
  writeActivePerformance,
} from './performance-repository';

/**
 * Owns the device's one active performance. A command that does not apply to the current status has no effect.
 * A command throws if its write fails, but all except `save` still take effect, so the timer works on a full disk.
 */
export interface PerformanceController {
  readonly performance$: Observable<ActivePerformance | null>;
  start: (showId: string) => void;
  pause: () => void;
  resume: () => void;
  /** Freezes the elapsed time at `stoppedAtMs` until `save`, `discard` or `cancelStop`. */
  stop: (stoppedAtMs: number) => void;
  cancelStop: () => void;
  save: () => void;
  discard: () => void;
}

/** Continues the performance that is stored in `database`, if any. */
export function createPerformanceController(database: Database): PerformanceController {
  const performance$ = observable<ActivePerformance | null>(readActivePerformance(database));

  function setPerformance(performance: ActivePerformance): void {
    performance$.set(performance);
    writeActivePerformance(database, performance);
  }

  function startIfReady(showId: string): void {
    if (!performance$.peek()) setPerformance(startPerformance(showId, Date.now()));
  }

  function applyTransition(transition: (performance: ActivePerformance, nowMs: number) => ActivePerformance): void {
    const performance = performance$.peek();
    if (performance) setPerformance(transition(performance, Date.now()));
  }

  function savePerformance(): void {
    const performance = performance$.peek();
    const durationSec = performance && getStoppedDurationSec(performance);
    if (!performance || durationSec === null) return;
    completeActivePerformance(database, performance.showId, durationSec);
    performance$.set(null);
  }

  function discardPerformance(): void {
    performance$.set(null);
    deleteActivePerformance(database);
  }

  function discardIfShowDeleted(): void {
    const performance = performance$.peek();
    if (!performance) return;
    const show = findShow(database, performance.showId);
    if (!show || show.deletedAt !== null) discardPerformance();
  }

  discardIfShowDeleted();
  subscribeToChanges(database, discardIfShowDeleted);

  return {
    performance$,
    start: startIfReady,
    pause: () => applyTransition(pausePerformance),
    resume: () => applyTransition(resumePerformance),
    stop: (stoppedAtMs) => applyTransition((performance) => stopPerformance(performance, stoppedAtMs)),
    cancelStop: () => applyTransition(cancelStop),
    save: savePerformance,
    discard: discardPerformance,
  };
}
