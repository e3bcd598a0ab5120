import type { JokeInput } from '@setlight/schema';

import type { Database } from '@/data/database/database';
import { getCurrentTimestamp } from '@/data/database/timestamps';
import { readJokes } from '@/data/jokes/joke-records';
import { findSetList, listSetListItems, listSetListSummaries } from '@/data/set-lists/set-list-queries';
import { listLiveRecordsInOrder } from '@/lib/backup/snapshot-records';
import type { ExportedLibrary } from '@/lib/export/library-text';
import type { ExportedSetList } from '@/lib/export/set-list-text';

/** Lists the live jokes with their notes and topics, in the user's order. */
export function listJokeInputs(database: Database): JokeInput[] {
  const jokes = listLiveRecordsInOrder(readJokes(database));
  return jokes.map(({ title, notes, status, durationSec, topics }) => ({ title, notes, status, durationSec, topics }));
}

export function readExportedLibrary(database: Database): ExportedLibrary {
  return {
    exportedAt: getCurrentTimestamp(),
    jokes: listJokeInputs(database),
    setLists: listSetListSummaries(database),
  };
}

export function readExportedSetList(database: Database, setListId: string): ExportedSetList {
  const setList = findSetList(database, setListId);
  if (!setList) throw new Error(`No set list has id ${setListId}`);
  return { ...setList, jokes: listSetListItems(database, setListId) };
}
