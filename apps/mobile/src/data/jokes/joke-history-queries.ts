import type { Show } from '@setlight/schema';
import { and, desc, eq, gt, max, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/data/database/database';
import { definePreparedQuery } from '@/data/database/prepared-query';
import { prepareRowsQuery } from '@/data/database/read-rows';
import { jokes, performedJokes, shows } from '@/data/database/tables';
import { getCurrentTimestamp } from '@/data/database/timestamps';
import { IS_IN_PAST_SHOW } from '@/data/shows/past-show-condition';
import type { JokeResult } from '@/lib/jokes/joke-history';
import type { Venue } from '@/lib/shows/venue';

/** A show, with one joke's result there. */
export type JokeHistoryEntry = Pick<Show, 'id' | 'performedAt' | 'audioUri'> & Venue & JokeResult;

const getHistoryQuery = definePreparedQuery((database) => {
  const { orm } = database;
  const laterJokes = alias(performedJokes, 'later_jokes');
  const nextStartSec = orm
    .select({ startSec: laterJokes.startSec })
    .from(laterJokes)
    .where(and(eq(laterJokes.showId, performedJokes.showId), gt(laterJokes.position, performedJokes.position)))
    .orderBy(laterJokes.position)
    .limit(1);

  const query = orm
    .select({
      id: shows.id,
      performedAt: shows.performedAt,
      audioUri: shows.audioUri,
      venueName: shows.venueName,
      city: shows.city,
      state: shows.state,
      rating: performedJokes.rating,
      startSec: performedJokes.startSec,
      nextStartSec: sql<number | null>`${nextStartSec}`,
    })
    .from(performedJokes)
    .innerJoin(shows, eq(shows.id, performedJokes.showId))
    .where(and(eq(performedJokes.jokeId, sql.placeholder('jokeId')), IS_IN_PAST_SHOW))
    .orderBy(desc(performedJokes.performedAt), desc(shows.createdAt));
  return prepareRowsQuery(database, query);
});

/** Lists the live, past shows that include the joke, newest first. */
export function listJokeHistory(database: Database, jokeId: string): JokeHistoryEntry[] {
  return getHistoryQuery(database).all({ jokeId, now: getCurrentTimestamp() });
}

/** A subquery for a select from `jokes`: the date of the row's latest history entry at placeholder `now`, or null. */
export function selectLastPerformedAt({ orm }: Database): SQL<string | null> {
  const lastPerformedAt = orm
    .select({ performedAt: max(performedJokes.performedAt) })
    .from(performedJokes)
    .where(and(eq(performedJokes.jokeId, jokes.id), IS_IN_PAST_SHOW));
  return sql`${lastPerformedAt}`;
}
