import type { Show } from '@setlight/schema';
import { and, desc, eq, gte, isNull, max, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { readRows } from '@/data/database/read-rows';
import { setLists, shows, waveforms } from '@/data/database/tables';
import { getCurrentTimestamp } from '@/data/database/timestamps';
import { findSetList } from '@/data/set-lists/set-list-queries';
import { NO_ROW_LIMIT } from '@/lib/row-limit';
import { normalizeSearchText } from '@/lib/search-text';
import { getMonthStart } from '@/lib/shows/show-months';
import { isPerformed } from '@/lib/shows/show-status';
import { isUnnamedVenue, type Venue } from '@/lib/shows/venue';

import { listPerformedJokes, type PerformedJokeSummary } from './performed-joke-queries';

export interface SetListLink extends Pick<Show, 'setListId'> {
  /** Null if the show has no set list, or if its set list is deleted or purged. */
  setListName: string | null;
}

export type ShowSummary = Venue & SetListLink & Pick<Show, 'id' | 'performedAt' | 'durationSec' | 'audioUri'>;

export interface ShowDetail extends Show, SetListLink {
  performedJokes: PerformedJokeSummary[];
}

/** Returns the show, live or deleted, or null if it is purged or never existed. */
export function findShow(database: Database, id: string): Show | null {
  const row = database.orm.select().from(shows).where(eq(shows.id, id)).get();
  if (!row) return null;

  const { venueKey, ...show } = row;
  return show;
}

/** Returns null unless the show is live. */
export function findShowDetail(database: Database, id: string): ShowDetail | null {
  const show = findShow(database, id);
  if (!show || show.deletedAt) return null;

  const setList = show.setListId === null ? null : findSetList(database, show.setListId);
  const setListName = setList && !setList.deletedAt ? setList.name : null;
  return { ...show, setListName, performedJokes: listPerformedJokes(database, id) };
}

export function isShowPerformed(database: Database, id: string): boolean {
  const show = findShow(database, id);
  return show !== null && isPerformed({ ...show, performedJokes: listPerformedJokes(database, id) });
}

/** Returns no levels if the show has no stored waveform. */
export function listWaveformLevels(database: Database, showId: string): number[] {
  return database.orm.select().from(waveforms).where(eq(waveforms.showId, showId)).get()?.levels ?? [];
}

function buildSearchCondition(searchText: string): SQL | undefined {
  const searchWords = normalizeSearchText(searchText).match(/[^\s,]+/g) ?? [];
  // Unlike LIKE, instr treats % and _ literally.
  const containsEveryWord = sql`not exists (
    select 1 from json_each(${JSON.stringify(searchWords)}) where instr(${shows.venueKey}, value) = 0
  )`;
  return and(isNull(shows.deletedAt), searchWords.length > 0 ? containsEveryWord : undefined);
}

/** Matches the latest `rowLimit` shows and the rest of their last month, whose totals would otherwise be wrong. */
function buildLimitCondition({ orm }: Database, isListed: SQL | undefined, rowLimit: number): SQL | undefined {
  if (rowLimit === NO_ROW_LIMIT) return undefined;
  const lastShow = orm
    .select({ performedAt: shows.performedAt })
    .from(shows)
    .where(isListed)
    .orderBy(desc(shows.performedAt))
    .limit(1)
    .offset(rowLimit - 1)
    .get();
  return lastShow && gte(shows.performedAt, getMonthStart(lastShow.performedAt));
}

/** Lists the live shows whose venue name and city contain every word of `searchText`, newest first. */
export function listShows(database: Database, searchText = '', rowLimit = NO_ROW_LIMIT): ShowSummary[] {
  const isListed = buildSearchCondition(searchText);
  const query = database.orm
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
    .where(and(isListed, buildLimitCondition(database, isListed, rowLimit)))
    .orderBy(desc(shows.performedAt), desc(shows.createdAt));
  return readRows(database, query);
}

/** Lists each named venue of the live shows once, as its latest past show spells it, most recent first. */
export function listVenues(database: Database): Venue[] {
  // A venue that has only future shows sorts last.
  const pastPerformedAt = sql`iif(${shows.performedAt} <= ${getCurrentTimestamp()}, ${shows.performedAt}, '')`;
  // With one max() in the select list, SQLite takes the other columns from the row that has the maximum.
  const lastPerformedAt = max(pastPerformedAt).as('last_performed_at');
  const query = database.orm
    .select({ venueName: shows.venueName, city: shows.city, state: shows.state, lastPerformedAt })
    .from(shows)
    .where(isNull(shows.deletedAt))
    .groupBy(shows.venueKey)
    .orderBy(desc(lastPerformedAt));
  return readRows(database, query)
    .map(({ venueName, city, state }) => ({ venueName, city, state }))
    .filter((venue) => !isUnnamedVenue(venue));
}
