import type { PerformedJoke } from '@setlight/schema';
import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { jokes, performedJokes } from '@/data/database/tables';

export interface PerformedJokeSummary extends PerformedJoke {
  /** Null if the joke is deleted or purged. */
  jokeDurationSec: number | null;
}

const { performedAt, venueKey, ...recordColumns } = getTableColumns(performedJokes);

/** Selects a `PerformedJoke`, without the columns that are copied from its show. */
export const PERFORMED_JOKE_COLUMNS = recordColumns;

/** Lists the show's jokes in order. Each has its current title, or the stored copy once it is purged. */
export function listPerformedJokes(database: Database, showId: string): PerformedJokeSummary[] {
  return database.orm
    .select({
      ...PERFORMED_JOKE_COLUMNS,
      title: sql<string>`coalesce(${jokes.title}, ${performedJokes.title})`,
      jokeDurationSec: sql<number | null>`iif(${jokes.deletedAt} is null, ${jokes.durationSec}, null)`,
    })
    .from(performedJokes)
    .leftJoin(jokes, eq(jokes.id, performedJokes.jokeId))
    .where(eq(performedJokes.showId, showId))
    .orderBy(performedJokes.position)
    .all();
}
