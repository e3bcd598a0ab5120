import type { Joke, SetList, SetListItem } from '@setlight/schema';
import { eq, isNull, sql } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { inJsonArray } from '@/data/database/in-id-list';
import { definePreparedQuery } from '@/data/database/prepared-query';
import { prepareRowsQuery } from '@/data/database/read-rows';
import { jokes, setListItems, setLists } from '@/data/database/tables';
import { NO_ROW_LIMIT } from '@/lib/row-limit';

export type SetListItemSummary = Omit<SetListItem, 'setListId'> & Pick<Joke, 'title' | 'status' | 'durationSec'>;

export interface SetListSummary extends Omit<SetList, 'sortIndex'> {
  jokes: Pick<Joke, 'id' | 'title' | 'status' | 'durationSec'>[];
}

const getSetListsQuery = definePreparedQuery((database) => {
  const query = database.orm.select().from(setLists).where(isNull(setLists.deletedAt)).orderBy(setLists.sortIndex);
  return prepareRowsQuery(database, query.limit(sql.placeholder('rowLimit')));
});

// SQLite aggregates the jokes, which is faster than reading a row for each.
const getSetListJokesQuery = definePreparedQuery(({ orm }) => {
  const jokeJson = sql`json_object('id', ${jokes.id}, 'title', ${jokes.title}, 'status', ${jokes.status}, 'durationSec', ${jokes.durationSec})`;
  const jokeLists = orm
    .select({
      setListId: setListItems.setListId,
      jokesJson: sql`json_group_array(${jokeJson} order by ${setListItems.position})`.as('jokes_json'),
    })
    .from(setListItems)
    .innerJoin(jokes, eq(jokes.id, setListItems.jokeId))
    .where(inJsonArray(setListItems.setListId, sql.placeholder('idsJson')))
    .groupBy(setListItems.setListId)
    .as('joke_lists');
  return orm
    .select({ json: sql<string>`json_group_object(${jokeLists.setListId}, json(${jokeLists.jokesJson}))` })
    .from(jokeLists)
    .prepare();
});

/** Lists the live set lists in the user's order. */
export function listSetLists(database: Database, rowLimit = NO_ROW_LIMIT): SetList[] {
  return getSetListsQuery(database).all({ rowLimit });
}

/** Lists the live set lists with their jokes. */
export function listSetListSummaries(database: Database, rowLimit = NO_ROW_LIMIT): SetListSummary[] {
  const listedSetLists = listSetLists(database, rowLimit);
  const row = getSetListJokesQuery(database).get({ idsJson: JSON.stringify(listedSetLists.map(({ id }) => id)) });
  const jokesBySetListId: Record<string, SetListSummary['jokes']> = JSON.parse(row?.json ?? '{}');
  return listedSetLists.map((setList) => ({ ...setList, jokes: jokesBySetListId[setList.id] ?? [] }));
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
