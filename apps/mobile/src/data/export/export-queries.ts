import type { JokeInput } from '@setlight/schema';
import { eq, isNull, sql } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { jokes, jokeTexts, jokeTopics } from '@/data/database/tables';
import { getCurrentTimestamp } from '@/data/database/timestamps';
import { findSetList, listSetListItems, listSetListSummaries } from '@/data/set-lists/set-list-queries';
import type { ExportedLibrary } from '@/lib/export/library-text';
import type { ExportedSetList } from '@/lib/export/set-list-text';

/** Lists the live jokes with their notes and topics, in the user's order. */
export function listJokeInputs({ orm }: Database): JokeInput[] {
  const topicsJson = orm
    .select({ names: sql`json_group_array(${jokeTopics.name} order by ${jokeTopics.position})` })
    .from(jokeTopics)
    .where(eq(jokeTopics.jokeId, jokes.id));

  return orm
    .select({
      title: jokes.title,
      notes: jokeTexts.notes,
      status: jokes.status,
      durationSec: jokes.durationSec,
      topics: sql`${topicsJson}`.mapWith((json: string): string[] => JSON.parse(json)),
    })
    .from(jokes)
    .innerJoin(jokeTexts, eq(jokeTexts.jokeId, jokes.id))
    .where(isNull(jokes.deletedAt))
    .orderBy(jokes.sortIndex)
    .all();
}

export function readExportedLibrary(database: Database): ExportedLibrary {
  return {
    exportedAt: getCurrentTimestamp(),
    jokes: listJokeInputs(database),
    setLists: listSetListSummaries(database),
  };
}

export function readExportedSetList(database: Database, setListId: string): ExportedSetList {
  const setList = findSetList(database, setListId);
  if (!setList) throw new Error(`No set list has id ${setListId}`);
  return { ...setList, jokes: listSetListItems(database, setListId) };
}
