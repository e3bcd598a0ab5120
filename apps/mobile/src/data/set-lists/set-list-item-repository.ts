import { and, eq } from 'drizzle-orm';
import clamp from 'lodash/clamp';

import type { Database } from '@/data/database/database';
import { savePositions } from '@/data/database/save-positions';
import { setListItems, setLists } from '@/data/database/tables';
import { runWrite } from '@/data/database/transaction';
import { updateRecord } from '@/data/database/update-record';
import { findJoke } from '@/data/jokes/joke-queries';
import { syncUpcomingShows } from '@/data/shows/performed-joke-sync';
import { moveItem, type MoveRequest } from '@/lib/ordering';

import { listSetListItems } from './set-list-queries';

interface SetListItemKey {
  setListId: string;
  jokeId: string;
}

/** Ends every change to a set list's items: numbers them 0..n-1, advances `updatedAt` and updates upcoming shows. */
function saveItemOrder(database: Database, setListId: string, items: readonly { id: string }[]): void {
  savePositions(database, setListItems, items);
  updateRecord(database, setLists, setListId);
  syncUpcomingShows(database, setListId);
}

/** Inserts the joke at `position`, or last. Does nothing if the joke is deleted or already in the set list. */
export function addJokeToSetList(
  database: Database,
  { setListId, jokeId, position }: SetListItemKey & { position?: number },
): void {
  const items = listSetListItems(database, setListId);
  if (items.some((item) => item.jokeId === jokeId) || findJoke(database, jokeId)?.deletedAt) return;

  const index = clamp(position ?? items.length, 0, items.length);
  const newItem = { id: database.createUuid(), setListId, jokeId, position: index };
  runWrite(database, () => {
    database.orm.insert(setListItems).values(newItem).run();
    saveItemOrder(database, setListId, [...items.slice(0, index), newItem, ...items.slice(index)]);
  });
}

/** `request` holds item ids, not joke ids. */
export function moveSetListItem(database: Database, setListId: string, request: MoveRequest): void {
  const reorderedItems = moveItem(listSetListItems(database, setListId), request);
  runWrite(database, () => saveItemOrder(database, setListId, reorderedItems));
}

export function removeJokeFromSetList(database: Database, { setListId, jokeId }: SetListItemKey): void {
  runWrite(database, () => {
    database.orm
      .delete(setListItems)
      .where(and(eq(setListItems.setListId, setListId), eq(setListItems.jokeId, jokeId)))
      .run();
    saveItemOrder(database, setListId, listSetListItems(database, setListId));
  });
}
