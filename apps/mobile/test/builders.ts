import type { JokeInput, SetListInput } from '@setlight/schema';

import type { Database } from '@/data/database/database';
import { createJoke } from '@/data/jokes/joke-repository';
import { createSetList } from '@/data/set-lists/set-list-repository';

export function buildJokeInput(overrides: Partial<JokeInput> = {}): JokeInput {
  return { title: 'Airport bit', notes: '', status: 'working', durationSec: 60, topics: [], ...overrides };
}

export function buildSetListInput(overrides: Partial<SetListInput> = {}): SetListInput {
  return { name: 'Tight five', lengthMode: 'auto', manualLengthSec: null, targetLengthSec: null, ...overrides };
}

/** Creates one joke for each title, listed in the order of `titles`, and returns their ids. */
export function createJokesWithTitles(database: Database, titles: string[]) {
  return [...titles]
    .reverse()
    .map((title) => createJoke(database, buildJokeInput({ title })).id)
    .reverse();
}

export function createSetListWithJokes(database: Database, jokeIds: string[], overrides: Partial<SetListInput> = {}) {
  return createSetList(database, buildSetListInput(overrides), jokeIds);
}
