import type { Joke, JokeStatus } from '@setlight/schema';
import { and, between, count, eq, inArray, isNull, notInArray, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { jokes, jokeTexts, jokeTopics, setListItems, setLists } from '@/data/database/tables';
import { normalizeSearchText } from '@/lib/search-text';
import { getTopicKey } from '@/lib/topics';

export interface JokeSummary extends Pick<Joke, 'id' | 'title' | 'status' | 'durationSec'> {
  notesPreview: string;
}

export interface JokeFilter {
  searchText?: string;
  status?: JokeStatus;
  /** Matched ignoring case. */
  topic?: string;
  /** Omits longer jokes, and untimed ones. */
  maxDurationSec?: number;
  /** Omits the jokes of this set list, which leaves its available jokes. */
  excludedSetListId?: string;
}

export type JokeCounts = Record<JokeStatus | 'all', number>;

function buildFilterConditions({ orm }: Database, filter: JokeFilter): SQL[] {
  const conditions = [isNull(jokes.deletedAt)];
  if (filter.status) conditions.push(eq(jokes.status, filter.status));
  if (filter.maxDurationSec !== undefined) conditions.push(between(jokes.durationSec, 1, filter.maxDurationSec));

  if (filter.topic) {
    const hasTopic = eq(jokeTopics.topicKey, getTopicKey(filter.topic));
    conditions.push(inArray(jokes.id, orm.select({ id: jokeTopics.jokeId }).from(jokeTopics).where(hasTopic)));
  }

  const searchText = normalizeSearchText(filter.searchText ?? '').trim();
  if (searchText) {
    // Unlike LIKE, instr treats % and _ literally.
    const containsSearchText = sql`instr(${jokeTexts.searchText}, ${searchText}) > 0`;
    conditions.push(inArray(jokes.id, orm.select({ id: jokeTexts.jokeId }).from(jokeTexts).where(containsSearchText)));
  }

  if (filter.excludedSetListId) {
    const isInSetList = eq(setListItems.setListId, filter.excludedSetListId);
    conditions.push(
      notInArray(jokes.id, orm.select({ id: setListItems.jokeId }).from(setListItems).where(isInSetList)),
    );
  }
  return conditions;
}

/** Lists the live jokes that match `filter`, in the user's order. */
export function listJokes(database: Database, filter: JokeFilter = {}): JokeSummary[] {
  return database.orm
    .select({
      id: jokes.id,
      title: jokes.title,
      status: jokes.status,
      durationSec: jokes.durationSec,
      notesPreview: jokes.notesPreview,
    })
    .from(jokes)
    .where(and(...buildFilterConditions(database, filter)))
    .orderBy(jokes.sortIndex)
    .all();
}

export function countJokesByStatus(database: Database, filter: Omit<JokeFilter, 'status'> = {}): JokeCounts {
  const rows = database.orm
    .select({ status: jokes.status, jokeCount: count() })
    .from(jokes)
    .where(and(...buildFilterConditions(database, filter)))
    .groupBy(jokes.status)
    .all();

  const counts = { all: 0, solid: 0, working: 0 };
  for (const { status, jokeCount } of rows) {
    counts[status] = jokeCount;
    counts.all += jokeCount;
  }
  return counts;
}

/** Deleted set lists are not counted. */
export function countSetListsWithJoke({ orm }: Database, jokeId: string): number {
  const row = orm
    .select({ setListCount: count() })
    .from(setListItems)
    .innerJoin(setLists, eq(setLists.id, setListItems.setListId))
    .where(and(eq(setListItems.jokeId, jokeId), isNull(setLists.deletedAt)))
    .get();
  return row?.setListCount ?? 0;
}

/** Returns the joke, live or deleted, or null if it is purged or never existed. */
export function findJoke({ orm }: Database, id: string): Joke | null {
  const row = orm
    .select({ joke: jokes, notes: jokeTexts.notes })
    .from(jokes)
    .innerJoin(jokeTexts, eq(jokeTexts.jokeId, jokes.id))
    .where(eq(jokes.id, id))
    .get();
  if (!row) return null;

  const topicRows = orm.select().from(jokeTopics).where(eq(jokeTopics.jokeId, id)).orderBy(jokeTopics.position).all();
  const { notesPreview, ...columns } = row.joke;
  return { ...columns, notes: row.notes, topics: topicRows.map((topicRow) => topicRow.name) };
}
