import type { JokeInput, Rating, ShowInput } from '@setlight/schema';

interface SampleSetList {
  name: string;
  targetLengthSec: number | null;
  /** Indexes into `SampleLibrary.jokes`. */
  jokeIndexes: number[];
  isDeleted?: boolean;
}

export interface SampleShow extends Pick<ShowInput, 'venueName' | 'city' | 'state'> {
  /** Negative for a show in the future. */
  daysAgo: number;
  /** Local time; 21.5 is 9:30 PM. */
  startHour: number;
  setListIndex?: number;
  durationSec?: number;
  hasRecording?: boolean;
  notes?: string;
  /** By position in the set list. */
  ratings?: Rating[];
}

export interface SampleLibrary {
  jokes: JokeInput[];
  setLists: SampleSetList[];
  shows: SampleShow[];
}
