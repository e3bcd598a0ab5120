import type { Joke, SetList, SetListItem } from '@setlight/schema';
import { eq, isNull, sql } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { inIdList } from '@/data/database/in-id-list';
import { readRows } from '@/data/database/read-rows';
import { jokes, setListItems, setLists } from '@/data/database/tables';
import { NO_ROW_LIMIT } from '@/lib/row-limit';

export type SetListItemSummary = Omit<SetListItem, 'setListId'> & Pick<Joke, 'title' | 'status' | 'durationSec'>;

export interface SetListSummary extends SetList {
  jokes: Pick<Joke, 'id' | 'title' | 'status' | 'durationSec'>[];
}

/** Lists the live set lists in the user's order. */
export function listSetLists(database: Database, rowLimit = NO_ROW_LIMIT): SetList[] {
  const query = database.orm.select().from(setLists).where(isNull(setLists.deletedAt)).orderBy(setLists.sortIndex);
  return readRows(database, query.limit(rowLimit));
}

/** Lists the live set lists with their jokes. SQLite aggregates the jokes, which is faster than reading a row for each. */
export function listSetListSummaries(database: Database, rowLimit = NO_ROW_LIMIT): SetListSummary[] {
  const listedSetLists = listSetLists(database, rowLimit);
  const setListIds = listedSetLists.map((setList) => setList.id);
  const jokeJson = sql`json_object('id', ${jokes.id}, 'title', ${jokes.title}, 'status', ${jokes.status}, 'durationSec', ${jokes.durationSec})`;
  const query = database.orm
    .select({
      setListId: setListItems.setListId,
      jokesJson: sql<string>`json_group_array(${jokeJson} order by ${setListItems.position})`,
    })
    .from(setListItems)
    .innerJoin(jokes, eq(jokes.id, setListItems.jokeId))
    .where(inIdList(setListItems.setListId, setListIds))
    .groupBy(setListItems.setListId);
  const jsonBySetListId = new Map(readRows(database, query).map((row) => [row.setListId, row.jokesJson]));

  return listedSetLists.map((setList) => ({
    ...setList,
    jokes: JSON.parse(jsonBySetListId.get(setList.id) ?? '[]'),
  }));
}

/** Returns the set list, live or deleted, or null if it is purged or never existed. */
export function findSetList(database: Database, id: string): SetList | null {
  return database.orm.select().from(setLists).where(eq(setLists.id, id)).get() ?? null;
}

export function listSetListItems(database: Database, setListId: string): SetListItemSummary[] {
  return database.orm
    .select({
      id: setListItems.id,
      jokeId: setListItems.jokeId,
      position: setListItems.position,
      title: jokes.title,
      status: jokes.status,
      durationSec: jokes.durationSec,
    })
    .from(setListItems)
    .innerJoin(jokes, eq(jokes.id, setListItems.jokeId))
    .where(eq(setListItems.setListId, setListId))
    .orderBy(setListItems.position)
    .all();
}
