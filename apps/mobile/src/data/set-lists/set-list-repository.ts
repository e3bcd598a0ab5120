import { setListInputSchema, type SetList, type SetListInput } from '@setlight/schema';

import type { Database } from '@/data/database/database';
import { insertRows } from '@/data/database/insert-rows';
import { moveSortedRecord, renumberSortIndexes, reserveFirstSortIndexes } from '@/data/database/sort-indexes';
import { setListItems, setLists } from '@/data/database/tables';
import { createRecordTimestamps, getCurrentTimestamp } from '@/data/database/timestamps';
import { runWrite } from '@/data/database/transaction';
import { updateRecord } from '@/data/database/update-record';
import type { MoveRequest } from '@/lib/ordering';
import { getDefaultSetListName, getSetListCopyName } from '@/lib/set-lists/set-list-name';

import { findSetList, listSetListItems, listSetLists } from './set-list-queries';

/** Inserts the set list first in the user's order, with `jokeIds` as its items. */
export function createSetList(database: Database, input: SetListInput, jokeIds: readonly string[] = []): SetList {
  const id = database.createUuid();
  const setList = { ...setListInputSchema.parse(input), ...createRecordTimestamps(), id, sortIndex: 0 };
  const items = jokeIds.map((jokeId, position) => ({ id: database.createUuid(), setListId: id, jokeId, position }));

  runWrite(database, () => {
    reserveFirstSortIndexes(database, setLists, 1);
    insertRows(database, setLists, [setList]);
    insertRows(database, setListItems, items);
  });
  return setList;
}

function listSetListNames(database: Database): string[] {
  return listSetLists(database).map((setList) => setList.name);
}

export function createEmptySetList(database: Database): SetList {
  const name = getDefaultSetListName(listSetListNames(database));
  return createSetList(database, { name, lengthMode: 'auto', manualLengthSec: null, targetLengthSec: null });
}

export function duplicateSetList(database: Database, id: string): SetList {
  const source = findSetList(database, id);
  if (!source) throw new Error(`No set list has id ${id}`);

  const name = getSetListCopyName(source.name, listSetListNames(database));
  const jokeIds = listSetListItems(database, id).map((item) => item.jokeId);
  return createSetList(database, { ...source, name }, jokeIds);
}

export function updateSetList(database: Database, id: string, changes: Partial<SetListInput>): void {
  const input = setListInputSchema.parse({ ...findSetList(database, id), ...changes });
  runWrite(database, () => updateRecord(database, setLists, id, input));
}

export function moveSetList(database: Database, request: MoveRequest): void {
  runWrite(database, () => moveSortedRecord(database, setLists, request));
}

/** Keeps the set list's items and its shows. */
export function deleteSetList(database: Database, id: string): void {
  runWrite(database, () => {
    updateRecord(database, setLists, id, { deletedAt: getCurrentTimestamp() });
    renumberSortIndexes(database, setLists);
  });
}
