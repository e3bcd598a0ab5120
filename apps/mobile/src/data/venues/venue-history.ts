import { and, eq, max, sql } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { definePreparedQuery } from '@/data/database/prepared-query';
import { performedJokes } from '@/data/database/tables';
import { getCurrentTimestamp } from '@/data/database/timestamps';
import { IS_IN_PAST_SHOW } from '@/data/shows/past-show-condition';
import { getVenueKey, isUnnamedVenue, type Venue } from '@/lib/shows/venue';

/** By joke id, the `performedAt` of the latest show at one venue that has the joke. */
export type VenueHistory = Record<string, string>;

const getHistoryQuery = definePreparedQuery(({ orm }) => {
  const latestShows = orm
    .select({ jokeId: performedJokes.jokeId, lastPerformedAt: max(performedJokes.performedAt).as('last_performed_at') })
    .from(performedJokes)
    .where(and(eq(performedJokes.venueKey, sql.placeholder('venueKey')), IS_IN_PAST_SHOW))
    .groupBy(performedJokes.jokeId)
    .as('latest_shows');

  // SQLite builds the object, which is faster than reading a row for each joke.
  return orm
    .select({ json: sql<string>`json_group_object(${latestShows.jokeId}, ${latestShows.lastPerformedAt})` })
    .from(latestShows)
    .prepare();
});

/** Deleted shows and shows dated in the future are not counted. */
export function getVenueHistory(database: Database, venue: Venue): VenueHistory {
  if (isUnnamedVenue(venue)) return {};

  const row = getHistoryQuery(database).get({ venueKey: getVenueKey(venue), now: getCurrentTimestamp() });
  return JSON.parse(row?.json ?? '{}');
}
