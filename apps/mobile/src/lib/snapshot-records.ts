import type { Snapshot } from '@setlight/schema';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';

const COLLECTION_NAMES = ['jokes', 'setLists', 'items', 'shows', 'performedJokes'] as const;

export type SnapshotRecords = Pick<Snapshot, (typeof COLLECTION_NAMES)[number]>;

/** The numbers of records that are not in Trash. */
export interface RecordCounts {
  jokeCount: number;
  setListCount: number;
  showCount: number;
}

function isLive(record: { deletedAt: string | null }): boolean {
  return record.deletedAt === null;
}

export function countSnapshotRecords({ jokes, setLists, shows }: SnapshotRecords): RecordCounts {
  return {
    jokeCount: jokes.filter(isLive).length,
    setListCount: setLists.filter(isLive).length,
    showCount: shows.filter(isLive).length,
  };
}

function areCollectionsEqual(first: { id: string }[], second: { id: string }[]): boolean {
  if (first.length !== second.length) return false;
  const secondById = new Map(second.map((record) => [record.id, record]));
  return first.every((record) => isEqual(record, secondById.get(record.id)));
}

/** Ignores the order of the arrays, which carries no meaning. */
export function areRecordsEqual(first: SnapshotRecords, second: SnapshotRecords): boolean {
  return COLLECTION_NAMES.every((name) => areCollectionsEqual(first[name], second[name]));
}

function renumberLiveRecords<T extends { sortIndex: number; deletedAt: string | null }>(records: T[]): T[] {
  const [liveRecords, deletedRecords] = partition(records, isLive);
  const renumberedRecords = sortBy(liveRecords, 'sortIndex').map((record, sortIndex) => ({ ...record, sortIndex }));
  return [...renumberedRecords, ...deletedRecords];
}

function renumberPositions<T extends { position: number }>(records: T[], getParentId: (record: T) => string): T[] {
  return Object.values(groupBy(records, getParentId)).flatMap((siblings) =>
    sortBy(siblings, 'position').map((record, position) => ({ ...record, position })),
  );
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
