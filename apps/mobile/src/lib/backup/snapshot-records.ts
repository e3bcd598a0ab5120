import type { Snapshot } from '@setlight/schema';
import groupBy from 'lodash/groupBy';

const COLLECTION_NAMES = ['jokes', 'setLists', 'items', 'shows', 'performedJokes'] as const;

export type SnapshotRecords = Pick<Snapshot, (typeof COLLECTION_NAMES)[number]>;

/** The numbers of records that are not in Trash. */
export interface RecordCounts {
  jokeCount: number;
  setListCount: number;
  showCount: number;
}

export interface SortedRecord {
  id: string;
  sortIndex: number;
  deletedAt: string | null;
}

export function isLive(record: { deletedAt: string | null }): boolean {
  return record.deletedAt === null;
}

export function countSnapshotRecords({ jokes, setLists, shows }: SnapshotRecords): RecordCounts {
  return {
    jokeCount: jokes.filter(isLive).length,
    setListCount: setLists.filter(isLive).length,
    showCount: shows.filter(isLive).length,
  };
}

export function indexById<T extends { id: string }>(records: readonly T[]): Map<string, T> {
  const recordsById = new Map<string, T>();
  records.forEach((record) => recordsById.set(record.id, record));
  return recordsById;
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares two JSON values, apart from `ignoredFields` at any depth. */
export function areValuesEqual(first: unknown, second: unknown, ignoredFields: readonly string[] = []): boolean {
  if (first === second) return true;
  if (!isObject(first) || !isObject(second)) return false;

  // A merge compares every record several times, so this builds no array of keys.
  for (const name in first) {
    if (first[name] === second[name] || ignoredFields.includes(name)) continue;
    if (!areValuesEqual(first[name], second[name], ignoredFields)) return false;
  }
  for (const name in second) {
    if (!(name in first)) return false;
  }
  return true;
}

function areCollectionsEqual(first: { id: string }[], second: { id: string }[]): boolean {
  if (first.length !== second.length) return false;
  const secondById = indexById(second);
  return first.every((record) => areValuesEqual(record, secondById.get(record.id)));
}

/** Ignores the order of the arrays, which carries no meaning. */
export function areRecordsEqual(first: SnapshotRecords, second: SnapshotRecords): boolean {
  return COLLECTION_NAMES.every((name) => areCollectionsEqual(first[name], second[name]));
}

export function listLiveRecordsInOrder<T extends SortedRecord>(records: T[]): T[] {
  return records.filter(isLive).sort((first, second) => first.sortIndex - second.sortIndex);
}

export function sortByPosition<T extends { position: number }>(siblings: T[]): T[] {
  return [...siblings].sort((first, second) => first.position - second.position);
}

export function assignPositions<T extends { position: number }>(siblings: T[]): T[] {
  return siblings.map((record, position) => (record.position === position ? record : { ...record, position }));
}

function renumberLiveRecords<T extends SortedRecord>(records: T[]): T[] {
  const renumberedRecords = listLiveRecordsInOrder(records).map((record, sortIndex) => ({ ...record, sortIndex }));
  return [...renumberedRecords, ...records.filter((record) => !isLive(record))];
}

function renumberPositions<T extends { position: number }>(records: T[], getParentId: (record: T) => string): T[] {
  return Object.values(groupBy(records, getParentId)).flatMap((siblings) => assignPositions(sortByPosition(siblings)));
}

/** Drops the set list items whose joke is not live, and renumbers each order from 0, as the repositories expect. */
export function normalizeRecords({ jokes, setLists, items, shows, performedJokes }: SnapshotRecords): SnapshotRecords {
  const liveJokeIds = new Set(jokes.filter(isLive).map((joke) => joke.id));
  const liveItems = items.filter((item) => liveJokeIds.has(item.jokeId));
  return {
    jokes: renumberLiveRecords(jokes),
    setLists: renumberLiveRecords(setLists),
    items: renumberPositions(liveItems, (item) => item.setListId),
    shows,
    performedJokes: renumberPositions(performedJokes, (performedJoke) => performedJoke.showId),
  };
}
