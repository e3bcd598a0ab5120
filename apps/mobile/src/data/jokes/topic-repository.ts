import { MAX_TOPIC_COUNT, topicSchema } from '@setlight/schema';
import { and, count, eq, lt, notInArray, sql } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { inIdList } from '@/data/database/in-id-list';
import { jokes, jokeTopics } from '@/data/database/tables';
import { getNextUpdatedAt } from '@/data/database/timestamps';
import { runWrite } from '@/data/database/transaction';
import { getTopicKey } from '@/lib/jokes/topics';

import { selectJokeRowIdsWithTopic } from './topic-queries';

export interface AddTopicRequest {
  jokeIds: readonly string[];
  topic: string;
}

export interface AddTopicResult {
  /** The number of jokes that still lack the topic, because they have `MAX_TOPIC_COUNT` others. */
  skippedCount: number;
}

/** Appends the topic to each of the jokes that lacks it. */
export function addTopicToJokes(database: Database, { jokeIds, topic }: AddTopicRequest): AddTopicResult {
  const { orm } = database;
  const name = topicSchema.parse(topic);
  const topicKey = getTopicKey(name);
  const topicCount = orm.$count(jokeTopics, eq(jokeTopics.jokeRowId, jokes.rowId));
  const lacksTopic = and(
    inIdList(jokes.id, jokeIds),
    notInArray(jokes.rowId, selectJokeRowIdsWithTopic(database, topicKey)),
  );
  const acceptsTopic = and(lacksTopic, lt(topicCount, MAX_TOPIC_COUNT));
  const newTopicRows = orm
    .select({
      jokeRowId: jokes.rowId,
      topicKey: sql`${topicKey}`.as('topic_key'),
      name: sql`${name}`.as('name'),
      position: topicCount.as('position'),
    })
    .from(jokes)
    .where(acceptsTopic);

  return runWrite(database, () => {
    // The insert changes which rows the conditions match, so the order of these statements matters.
    orm
      .update(jokes)
      .set({ updatedAt: getNextUpdatedAt(jokes) })
      .where(acceptsTopic)
      .run();
    orm.insert(jokeTopics).select(newTopicRows).run();
    return orm.select({ skippedCount: count() }).from(jokes).where(lacksTopic).get() ?? { skippedCount: 0 };
  });
}
