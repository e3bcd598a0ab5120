import type { ShowInput } from '@setlight/schema';

import type { Database } from '@/data/database/database';
import { listPerformedJokes } from '@/data/shows/performed-joke-queries';
import { setPerformedJokeStart } from '@/data/shows/performed-joke-repository';
import { attachRecording } from '@/data/shows/recording-repository';
import { createShow } from '@/data/shows/show-repository';

import { createJokesWithTitles, createSetListWithJokes } from './builders';

export const FUTURE_TIMESTAMP = '2999-06-15T12:00:00.000Z';
export const RECORDING = { audioUri: 'recordings/show.m4a', durationSec: 600, levels: [0.2, 0.8] };

/** The show is dated in the past. */
export function buildShowInput(overrides: Partial<ShowInput> = {}): ShowInput {
  return {
    performedAt: '2025-03-14T12:00:00.000Z',
    venueName: 'Laugh Cellar',
    city: 'Red Deer',
    state: 'AB',
    setListId: null,
    notes: '',
    ...overrides,
  };
}

/** Creates one joke for each title, a set list of them and a show that is linked to it. */
export function createShowWithJokes(database: Database, titles: string[], overrides: Partial<ShowInput> = {}) {
  const jokeIds = createJokesWithTitles(database, titles);
  const setList = createSetListWithJokes(database, jokeIds);
  const show = createShow(database, buildShowInput({ setListId: setList.id, ...overrides }));
  return { show, setList, jokeIds };
}

/** Creates a show that has `RECORDING`, without its file, and one joke for each key of `startSecByTitle`. */
export function createRecordedShow(database: Database, startSecByTitle: Record<string, number | null> = {}) {
  const records = createShowWithJokes(database, Object.keys(startSecByTitle));
  attachRecording(database, records.show.id, RECORDING);
  for (const { id, title } of listPerformedJokes(database, records.show.id)) {
    setPerformedJokeStart(database, { id, startSec: startSecByTitle[title] });
  }
  return records;
}
