import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { inIdList } from '@/data/database/in-id-list';
import { setListItems, setLists, shows } from '@/data/database/tables';
import { getCurrentTimestamp, getNextUpdatedAt } from '@/data/database/timestamps';
import { syncUpcomingShows } from '@/data/shows/performed-joke-sync';

function renumberPositions({ orm }: Database, setListIds: readonly string[]): void {
  const rowNumber = sql`row_number() over (partition by ${setListItems.setListId} order by ${setListItems.position})`;
  const ranked = orm
    .select({ id: setListItems.id, newPosition: sql<number>`${rowNumber} - 1`.as('new_position') })
    .from(setListItems)
    .where(inIdList(setListItems.setListId, setListIds))
    .as('ranked');

  orm
    .update(setListItems)
    .set({ position: sql`${ranked.newPosition}` })
    .from(ranked)
    .where(eq(setListItems.id, ranked.id))
    .run();
}

function listSetListsWithFutureShows({ orm }: Database, setListIds: readonly string[]): { id: string }[] {
  return orm
    .selectDistinct({ id: setLists.id })
    .from(setLists)
    .innerJoin(shows, eq(shows.setListId, setLists.id))
    .where(and(inIdList(setLists.id, setListIds), gt(shows.performedAt, getCurrentTimestamp())))
    .all();
}

/** Includes deleted set lists, so that no item refers to a deleted joke. The caller owns the transaction. */
export function removeJokesFromAllSetLists(database: Database, jokeIds: readonly string[]): void {
  const { orm } = database;
  const isRemovedItem = inIdList(setListItems.jokeId, jokeIds);
  const setListIds = orm
    .selectDistinct({ id: setListItems.setListId })
    .from(setListItems)
    .where(isRemovedItem)
    .all()
    .map((setList) => setList.id);

  orm.delete(setListItems).where(isRemovedItem).run();
  renumberPositions(database, setListIds);
  orm
    .update(setLists)
    .set({ updatedAt: getNextUpdatedAt(setLists) })
    .where(inIdList(setLists.id, setListIds))
    .run();
  for (const { id } of listSetListsWithFutureShows(database, setListIds)) syncUpcomingShows(database, id);
}
