import type { ShowInput } from '@setlight/schema';

import { isUnnamedVenue } from '@/lib/shows/venue';
import type { ActivePerformance, PerformanceMode } from '@/lib/stage/active-performance';

export interface SavedOutcome {
  status: 'saved';
  mode: PerformanceMode;
  showId: string;
  showInput: ShowInput;
  durationSec: number;
  /** The recording was left unsaved by an earlier process. */
  isRecovered: boolean;
  needsVenue: boolean;
}

interface UnsavedOutcome {
  /** `empty` is a recording without audio. */
  status: 'discarded' | 'empty';
  /** Null if the show was deleted together with the performance. */
  showId: string | null;
}

export type PerformanceOutcome = SavedOutcome | UnsavedOutcome;

export function buildSavedOutcome(
  { mode, showInput, deletesShowOnDiscard }: ActivePerformance,
  result: Pick<SavedOutcome, 'showId' | 'durationSec' | 'isRecovered'>,
): SavedOutcome {
  return { ...result, status: 'saved', mode, showInput, needsVenue: deletesShowOnDiscard && isUnnamedVenue(showInput) };
}

export function buildUnsavedOutcome(performance: ActivePerformance, status: UnsavedOutcome['status']): UnsavedOutcome {
  return { status, showId: performance.deletesShowOnDiscard ? null : performance.showId };
}
