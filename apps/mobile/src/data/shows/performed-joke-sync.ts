import type { PerformedJoke, Show } from '@setlight/schema';
import { and, eq, gt } from 'drizzle-orm';
import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import * as z from 'zod';

import type { Database } from '@/data/database/database';
import { deleteDeviceState, readDeviceState, writeDeviceState } from '@/data/database/device-state';
import { insertRows } from '@/data/database/insert-rows';
import { performedJokes, shows } from '@/data/database/tables';
import { getCurrentTimestamp } from '@/data/database/timestamps';
import { runWrite } from '@/data/database/transaction';
import { updateRecord } from '@/data/database/update-record';
import { findSetList, listSetListItems } from '@/data/set-lists/set-list-queries';
import { hasResult } from '@/lib/shows/show-status';

import { listPerformedJokes } from './performed-joke-queries';
import { findShow, isShowPerformed } from './show-queries';

type ShowLink = Pick<Show, 'id' | 'setListId'>;

function getSyncDisabledKey(showId: string): string {
  return `isSetListSyncDisabled:${showId}`;
}

export function isSetListSyncDisabled(database: Database, showId: string): boolean {
  return readDeviceState(database, getSyncDisabledKey(showId), z.boolean()) ?? false;
}

/** Protects manual edits of the show's jokes from `syncShowWithSetList`, until the next `copySetListJokes`. */
export function disableSetListSync(database: Database, showId: string): void {
  writeDeviceState(database, getSyncDisabledKey(showId), true);
}

/**
 * Replaces the show's jokes with those that have a rating or a start time, followed by the rest of its set list.
 * Returns whether they changed. The caller owns the transaction and the show's `updatedAt`.
 */
export function copySetListJokes(database: Database, { id: showId, setListId }: ShowLink): boolean {
  deleteDeviceState(database, getSyncDisabledKey(showId));
  const currentJokes = listPerformedJokes(database, showId).map(({ jokeDurationSec, ...record }) => record);
  const currentIdsByJokeId = new Map(currentJokes.map((joke) => [joke.jokeId, joke.id]));
  const keptJokes = currentJokes.filter(hasResult);

  const items = setListId === null ? [] : listSetListItems(database, setListId);
  const copiedJokes = differenceBy(items, keptJokes, 'jokeId').map(({ jokeId, title }) => {
    const id = currentIdsByJokeId.get(jokeId) ?? database.createUuid();
    return { id, showId, jokeId, title, startSec: null, rating: null };
  });

  const newJokes: PerformedJoke[] = [...keptJokes, ...copiedJokes].map((joke, position) => ({ ...joke, position }));
  if (isEqual(newJokes, currentJokes)) return false;

  database.orm.delete(performedJokes).where(eq(performedJokes.showId, showId)).run();
  insertRows(database, performedJokes, newJokes);
  return true;
}

/** Copies the show's set list again, whatever the show's date. A purged set list changes nothing. */
export function syncShowWithSetList(database: Database, showId: string): void {
  const show = findShow(database, showId);
  if (!show?.setListId || !findSetList(database, show.setListId)) return;
  if (isSetListSyncDisabled(database, showId)) return;

  runWrite(database, () => {
    if (copySetListJokes(database, show)) updateRecord(database, shows, showId);
  });
}

/** Copies the set list to each of its shows that is dated in the future and unperformed. */
export function syncUpcomingShows(database: Database, setListId: string): void {
  const upcomingShows = database.orm
    .select({ id: shows.id, setListId: shows.setListId })
    .from(shows)
    .where(and(eq(shows.setListId, setListId), gt(shows.performedAt, getCurrentTimestamp())))
    .all()
    .filter((show) => !isShowPerformed(database, show.id));
  runWrite(database, () => {
    for (const show of upcomingShows) {
      if (copySetListJokes(database, show)) updateRecord(database, shows, show.id);
    }
  });
}
