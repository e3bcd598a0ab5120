import { count, desc, eq, isNull, sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { jokes, jokeTopics } from '@/data/database/tables';
import { getTopicKey } from '@/lib/jokes/topics';

export interface TopicSummary {
  name: string;
  jokeCount: number;
}

/** Lists the topics of the live jokes, the most used first. Of two spellings, the capitalized one is listed. */
export function listTopics({ orm }: Database): TopicSummary[] {
  return orm
    .select({ name: sql<string>`min(${jokeTopics.name})`, jokeCount: count() })
    .from(jokeTopics)
    .innerJoin(jokes, eq(jokes.id, jokeTopics.jokeId))
    .where(isNull(jokes.deletedAt))
    .groupBy(jokeTopics.topicKey)
    .orderBy(desc(count()), jokeTopics.topicKey)
    .all();
}

/** A subquery for `inArray`. `topic` is matched ignoring case. */
export function selectJokeIdsWithTopic({ orm }: Database, topic: string): SQLWrapper {
  return orm
    .select({ id: jokeTopics.jokeId })
    .from(jokeTopics)
    .where(eq(jokeTopics.topicKey, getTopicKey(topic)));
}
