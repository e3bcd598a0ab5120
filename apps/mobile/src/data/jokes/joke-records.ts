import type { Joke } from '@setlight/schema';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { readJsonValue, selectRowsJson } from '@/data/database/select-json';
import { jokes, jokeTexts, jokeTopics } from '@/data/database/tables';

/** A subquery for every joke, Trash included, with its notes and topics. */
export function selectJokesJson({ orm }: Database): SQL<Joke[]> {
  const topicsJson = orm
    .select({ json: sql`json_group_array(${jokeTopics.name} order by ${jokeTopics.position})` })
    .from(jokeTopics)
    .where(eq(jokeTopics.jokeRowId, jokes.rowId));

  const { rowId, titleKey, notesPreview, ...columns } = getTableColumns(jokes);
  const query = orm
    .select({ ...columns, notes: jokeTexts.notes, topics: sql<string[]>`${topicsJson}` })
    .from(jokes)
    .innerJoin(jokeTexts, eq(jokeTexts.jokeRowId, jokes.rowId));
  return selectRowsJson(query, ['topics']);
}

export function readJokes(database: Database): Joke[] {
  return readJsonValue(database, selectJokesJson(database));
}
