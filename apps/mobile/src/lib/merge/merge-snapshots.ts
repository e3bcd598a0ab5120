import type { Snapshot } from '@setlight/schema';

import { normalizeRecords, type SnapshotRecords } from '@/lib/backup/snapshot-records';

import { createConflictCopies, mergeJokes } from './merge-jokes';
import { mergeSetLists, reinsertItemsOfDeletedJokes } from './merge-set-lists';
import { mergeShows } from './merge-shows';
import { summarizeMerge, type MergeSummary } from './merge-summary';
import { flattenRecords, nestRecords } from './nested-records';
import { mapSides } from './versions';

/** The base of two Snapshots that have no known common ancestor. */
export const EMPTY_BASE: SnapshotRecords = { jokes: [], setLists: [], items: [], shows: [], performedJokes: [] };

interface MergeRequest {
  baseSnapshot: SnapshotRecords;
  localSnapshot: Snapshot;
  remoteSnapshot: SnapshotRecords;
  /** The shows that have a recording on this device. */
  recordedShowIds: readonly string[];
  createUuid: () => string;
}

/** A three-way merge with no I/O. The rule numbers in this directory are those of docs/backup.md. */
export function mergeSnapshots(request: MergeRequest): { snapshot: Snapshot; summary: MergeSummary } {
  const base = nestRecords(request.baseSnapshot);
  const local = reinsertItemsOfDeletedJokes(nestRecords(request.localSnapshot), base);
  const remote = reinsertItemsOfDeletedJokes(nestRecords(request.remoteSnapshot), base);
  const jokeSides = mapSides({ base, local, remote }, (side) => side.jokes);
  const setListSides = mapSides({ base, local, remote }, (side) => side.setLists);
  const showSides = mapSides({ base, local, remote }, (side) => side.shows);

  const merged = {
    jokes: mergeJokes(jokeSides),
    setLists: mergeSetLists(setListSides),
    shows: mergeShows(showSides, request.recordedShowIds),
  };
  const copies = createConflictCopies(jokeSides, merged.jokes, request.createUuid);
  const jokes = [...merged.jokes, ...copies.map((copy) => copy.joke)];

  // Rule 6.
  const records = normalizeRecords(flattenRecords({ ...merged, jokes }));
  return { snapshot: { ...request.localSnapshot, ...records }, summary: summarizeMerge(local, merged, copies) };
}
