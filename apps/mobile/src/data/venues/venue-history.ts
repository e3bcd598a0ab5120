import { and, eq, isNull, lte, sql } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { performedJokes, shows } from '@/data/database/tables';
import { getCurrentTimestamp } from '@/data/database/timestamps';
import { getVenueKey, isUnnamedVenue, type Venue } from '@/lib/venue';

/** By joke id, the `performedAt` of the latest show at one venue that has the joke. */
export type VenueHistory = Record<string, string>;

/** Deleted shows and shows dated in the future are not counted. */
export function getVenueHistory(database: Database, venue: Venue): VenueHistory {
  if (isUnnamedVenue(venue)) return {};

  const rows = database.orm
    .select({ jokeId: performedJokes.jokeId, lastPerformedAt: sql<string>`max(${shows.performedAt})` })
    .from(shows)
    .innerJoin(performedJokes, eq(performedJokes.showId, shows.id))
    .where(
      and(
        eq(shows.venueKey, getVenueKey(venue)),
        isNull(shows.deletedAt),
        lte(shows.performedAt, getCurrentTimestamp()),
      ),
    )
    .groupBy(performedJokes.jokeId)
    .all();
  return Object.fromEntries(rows.map((row) => [row.jokeId, row.lastPerformedAt]));
}
