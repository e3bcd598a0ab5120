import type { Joke } from '@setlight/schema';

import type { Database } from '@/data/database/database';
import { insertRows } from '@/data/database/insert-rows';
import { jokes, jokeSearchTexts, jokeTexts, jokeTopics } from '@/data/database/tables';
import { getTopicKey } from '@/lib/jokes/topics';
import { normalizeSearchText } from '@/lib/search-text';
import { getFirstLine, truncateText } from '@/lib/text';

// One line of the widest list column.
const MAX_NOTES_PREVIEW_LENGTH = 120;

type JokeText = Pick<Joke, 'id' | 'title' | 'notes'>;

export function buildDerivedColumns({ title, notes }: JokeText): { titleKey: string; notesPreview: string } {
  return {
    titleKey: normalizeSearchText(title),
    notesPreview: truncateText(getFirstLine(notes), MAX_NOTES_PREVIEW_LENGTH),
  };
}

export function buildSearchRow({ id, title, notes }: JokeText): typeof jokeSearchTexts.$inferInsert {
  return { jokeId: id, searchText: normalizeSearchText(`${title}\n${notes}`) };
}

export function buildTopicRows(joke: Pick<Joke, 'id' | 'topics'>): (typeof jokeTopics.$inferInsert)[] {
  return joke.topics.map((name, position) => ({ jokeId: joke.id, topicKey: getTopicKey(name), name, position }));
}

/** Inserts complete records into the joke tables. The caller owns the transaction and the sort indexes. */
export function insertJokeRows(database: Database, records: Joke[]): void {
  const jokeRows = records.map((joke) => {
    const { notes, topics, ...columns } = joke;
    return { ...columns, ...buildDerivedColumns(joke) };
  });
  const textRows = records.map(({ id, notes }) => ({ jokeId: id, notes }));
  insertRows(database, jokes, jokeRows);
  insertRows(database, jokeTexts, textRows);
  insertRows(database, jokeSearchTexts, records.map(buildSearchRow));
  insertRows(database, jokeTopics, records.flatMap(buildTopicRows));
}
