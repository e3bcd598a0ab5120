import { count, desc, eq, isNotNull, notInArray, sql, type Placeholder, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { definePreparedQuery } from '@/data/database/prepared-query';
import { jokes, jokeTopics } from '@/data/database/tables';

export interface TopicSummary {
  name: string;
  jokeCount: number;
}

const getTopicsQuery = definePreparedQuery(({ orm }) => {
  // Excluding the few deleted jokes is faster than looking up the joke of every row.
  const deletedRowIds = orm.select({ rowId: jokes.rowId }).from(jokes).where(isNotNull(jokes.deletedAt));
  return orm
    .select({ name: sql<string>`min(${jokeTopics.name})`, jokeCount: count() })
    .from(jokeTopics)
    .where(notInArray(jokeTopics.jokeRowId, deletedRowIds))
    .groupBy(jokeTopics.topicKey)
    .orderBy(desc(count()), jokeTopics.topicKey)
    .prepare();
});

/** Lists the topics of the live jokes, the most used first. Of two spellings, the capitalized one is listed. */
export function listTopics(database: Database): TopicSummary[] {
  return getTopicsQuery(database).all();
}

/** A subquery for `inArray`. */
export function selectJokeRowIdsWithTopic({ orm }: Database, topicKey: string | Placeholder): SQLWrapper {
  return orm.select({ rowId: jokeTopics.jokeRowId }).from(jokeTopics).where(eq(jokeTopics.topicKey, topicKey));
}
