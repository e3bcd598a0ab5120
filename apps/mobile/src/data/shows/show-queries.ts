import type { Show } from '@setlight/schema';
import { and, desc, eq, isNull, max, sql } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { setLists, shows } from '@/data/database/tables';
import { normalizeSearchText } from '@/lib/search-text';
import type { Venue } from '@/lib/venue';

export interface ShowSummary
  extends Venue, Pick<Show, 'id' | 'performedAt' | 'setListId' | 'durationSec' | 'audioUri'> {
  /** Null if the show has no set list, or if its set list is deleted or purged. */
  setListName: string | null;
}

/** Returns the show, live or deleted, or null if it is purged or never existed. */
export function findShow(database: Database, id: string): Show | null {
  const row = database.orm.select().from(shows).where(eq(shows.id, id)).get();
  if (!row) return null;

  const { venueKey, ...show } = row;
  return show;
}

/** Lists the live shows whose venue name and city contain every word of `searchText`, newest first. */
export function listShows(database: Database, searchText = ''): ShowSummary[] {
  const searchWords = normalizeSearchText(searchText).match(/[^\s,]+/g) ?? [];
  // Unlike LIKE, instr treats % and _ literally.
  const containsEveryWord = sql`not exists (
    select 1 from json_each(${JSON.stringify(searchWords)}) where instr(${shows.venueKey}, value) = 0
  )`;

  return database.orm
    .select({
      id: shows.id,
      performedAt: shows.performedAt,
      venueName: shows.venueName,
      city: shows.city,
      state: shows.state,
      durationSec: shows.durationSec,
      audioUri: shows.audioUri,
      setListId: shows.setListId,
      setListName: setLists.name,
    })
    .from(shows)
    .leftJoin(setLists, and(eq(setLists.id, shows.setListId), isNull(setLists.deletedAt)))
    .where(and(isNull(shows.deletedAt), containsEveryWord))
    .orderBy(desc(shows.performedAt), desc(shows.createdAt))
    .all();
}

/** Lists each venue of the live shows once, as its latest show spells it, most recent first. */
export function listVenues(database: Database): Venue[] {
  // With one max() in the select list, SQLite takes the other columns from the row that has the maximum.
  const lastPerformedAt = max(shows.performedAt);
  return database.orm
    .select({ venue: { venueName: shows.venueName, city: shows.city, state: shows.state }, lastPerformedAt })
    .from(shows)
    .where(isNull(shows.deletedAt))
    .groupBy(shows.venueKey)
    .orderBy(desc(lastPerformedAt))
    .all()
    .map((row) => row.venue);
}
