import type { ShowInput } from '@setlight/schema';

import type { Database } from '@/data/database/database';
import { createShow } from '@/data/shows/show-repository';

import { createJokesWithTitles, createSetListWithJokes } from './builders';

export const FUTURE_TIMESTAMP = '2999-06-15T12:00:00.000Z';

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
