import type { Joke } from '@setlight/schema';

import type { Database } from '@/data/database/database';
import { insertRows } from '@/data/database/insert-rows';
import { jokes, jokeTexts, jokeTopics } from '@/data/database/tables';
import { normalizeSearchText } from '@/lib/search-text';
import { getFirstLine, truncateText } from '@/lib/text';
import { getTopicKey } from '@/lib/topics';

// One line of the widest list column.
const MAX_NOTES_PREVIEW_LENGTH = 120;

export function buildNotesPreview(notes: string): string {
  return truncateText(getFirstLine(notes), MAX_NOTES_PREVIEW_LENGTH);
}

export function buildTextRow(joke: Pick<Joke, 'id' | 'title' | 'notes'>): typeof jokeTexts.$inferInsert {
  return { jokeId: joke.id, notes: joke.notes, searchText: normalizeSearchText(`${joke.title}\n${joke.notes}`) };
}

export function buildTopicRows(joke: Pick<Joke, 'id' | 'topics'>): (typeof jokeTopics.$inferInsert)[] {
  return joke.topics.map((name, position) => ({ jokeId: joke.id, topicKey: getTopicKey(name), name, position }));
}

/** Inserts complete records into the three joke tables. The caller owns the transaction and the sort indexes. */
export function insertJokeRows(database: Database, records: Joke[]): void {
  const jokeRows = records.map(({ notes, topics, ...columns }) => ({
    ...columns,
    notesPreview: buildNotesPreview(notes),
  }));
  insertRows(database, jokes, jokeRows);
  insertRows(database, jokeTexts, records.map(buildTextRow));
  insertRows(database, jokeTopics, records.flatMap(buildTopicRows));
}
