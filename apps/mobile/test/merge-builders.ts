import type { Joke, PerformedJoke } from '@setlight/schema';

import { mergeSnapshots } from '@/lib/merge/merge-snapshots';
import {
  flattenRecords,
  nestRecords,
  type NestedRecords,
  type NestedSetList,
  type NestedShow,
} from '@/lib/merge/nested-records';

import { buildJokeInput, buildSetListInput } from './builders';
import { buildShowInput } from './show-builders';

export const DAY_1 = '2026-01-01T00:00:00.000Z';
export const DAY_2 = '2026-01-02T00:00:00.000Z';
export const DAY_3 = '2026-01-03T00:00:00.000Z';

/** The fields of a record that was deleted after every other edit. */
export const DELETED = { deletedAt: DAY_3, updatedAt: DAY_3 };

const TIMESTAMPS = { createdAt: DAY_1, updatedAt: DAY_1, deletedAt: null };

export function buildJoke(id: string, overrides: Partial<Joke> = {}): Joke {
  return { ...buildJokeInput({ title: id }), ...TIMESTAMPS, id, sortIndex: 0, ...overrides };
}

/** Builds one joke for each character of `ids`, in that order. */
export function buildJokes(ids: string) {
  return [...ids].map((id, sortIndex) => buildJoke(id, { sortIndex }));
}

/** Has one item for each character of `jokeIds`. */
export function buildSetList(jokeIds: string, overrides: Partial<NestedSetList> = {}): NestedSetList {
  const items = [...jokeIds].map((jokeId, position) => ({ id: `item ${jokeId}`, setListId: 'set', jokeId, position }));
  return { ...buildSetListInput(), ...TIMESTAMPS, id: 'set', sortIndex: 0, items, ...overrides };
}

export function buildPerformedJoke(jokeId: string, overrides: Partial<PerformedJoke> = {}): PerformedJoke {
  const result = { startSec: null, rating: null };
  return { id: `performed ${jokeId}`, showId: 'show', jokeId, title: jokeId, position: 0, ...result, ...overrides };
}

export function buildShow(overrides: Partial<NestedShow> = {}): NestedShow {
  const timing = { durationSec: null, audioUri: null, audioDurationSec: null };
  return { ...buildShowInput(), ...TIMESTAMPS, ...timing, id: 'show', performedJokes: [], ...overrides };
}

function buildSnapshot(records: Partial<NestedRecords> = {}) {
  const header = { schemaVersion: 1, exportedAt: DAY_3, deviceId: 'device', baseRevisions: [] };
  return { ...header, ...flattenRecords({ jokes: [], setLists: [], shows: [], ...records }) };
}

/** An omitted side is empty. Live records are returned first, in their order. */
export function runMerge({ base = {}, local = {}, remote = {}, recordedShowIds = [] }) {
  const { snapshot, summary } = mergeSnapshots({
    baseSnapshot: buildSnapshot(base),
    localSnapshot: buildSnapshot(local),
    remoteSnapshot: buildSnapshot(remote),
    recordedShowIds,
    createUuid: () => 'random id',
  });
  return { ...nestRecords(snapshot), summary };
}
