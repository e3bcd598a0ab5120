import { and, eq, max, sql } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { performedJokes, shows } from '@/data/database/tables';
import { buildPastShowCondition } from '@/data/shows/past-show-condition';
import { getVenueKey, isUnnamedVenue, type Venue } from '@/lib/shows/venue';

/** By joke id, the `performedAt` of the latest show at one venue that has the joke. */
export type VenueHistory = Record<string, string>;

/** Deleted shows and shows dated in the future are not counted. */
export function getVenueHistory(database: Database, venue: Venue): VenueHistory {
  if (isUnnamedVenue(venue)) return {};

  const latestShows = database.orm
    .select({ jokeId: performedJokes.jokeId, lastPerformedAt: max(shows.performedAt).as('last_performed_at') })
    .from(shows)
    .innerJoin(performedJokes, eq(performedJokes.showId, shows.id))
    .where(and(eq(shows.venueKey, getVenueKey(venue)), buildPastShowCondition()))
    .groupBy(performedJokes.jokeId)
    .as('latest_shows');

  // SQLite builds the object, which is faster than reading a row for each joke.
  const row = database.orm
    .select({ json: sql<string>`json_group_object(${latestShows.jokeId}, ${latestShows.lastPerformedAt})` })
    .from(latestShows)
    .get();
  return JSON.parse(row?.json ?? '{}');
}
