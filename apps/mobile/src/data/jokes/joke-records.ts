import type { Joke } from '@setlight/schema';
import { eq, getTableColumns } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';

import type { Database } from '@/data/database/database';
import { readRows } from '@/data/database/read-rows';
import { jokes, jokeTexts, jokeTopics } from '@/data/database/tables';

/** Every joke, Trash included, with its notes and topics. */
export function readJokes(database: Database): Joke[] {
  const topicsQuery = database.orm
    .select({ jokeId: jokeTopics.jokeId, name: jokeTopics.name })
    .from(jokeTopics)
    .orderBy(jokeTopics.position);
  const topicsByJokeId = groupBy(readRows(database, topicsQuery), 'jokeId');

  const { titleKey, notesPreview, ...columns } = getTableColumns(jokes);
  const query = database.orm
    .select({ ...columns, notes: jokeTexts.notes })
    .from(jokes)
    .innerJoin(jokeTexts, eq(jokeTexts.jokeId, jokes.id));
  return readRows(database, query).map((joke) => ({
    ...joke,
    topics: topicsByJokeId[joke.id]?.map((topic) => topic.name) ?? [],
  }));
}
