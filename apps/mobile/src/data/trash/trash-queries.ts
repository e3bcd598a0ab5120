import type { Show } from '@setlight/schema';
import { count, eq, isNotNull, sql } from 'drizzle-orm';
import orderBy from 'lodash/orderBy';

import type { Database } from '@/data/database/database';
import { readRows } from '@/data/database/read-rows';
import { jokes, setListItems, setLists, shows } from '@/data/database/tables';

interface DeletedRecord {
  id: string;
  /** A joke's title, a set list's name or a show's venue name. */
  title: string;
  deletedAt: string;
}

interface DeletedJoke extends DeletedRecord {
  recordType: 'joke';
  notesPreview: string;
}

interface DeletedSetList extends DeletedRecord {
  recordType: 'setList';
  jokeCount: number;
}

interface DeletedShow extends DeletedRecord, Pick<Show, 'performedAt' | 'audioUri'> {
  recordType: 'show';
}

export type TrashItem = DeletedJoke | DeletedSetList | DeletedShow;

function listDeletedJokes(database: Database): DeletedJoke[] {
  const query = database.orm
    .select({
      recordType: sql<'joke'>`'joke'`,
      id: jokes.id,
      title: jokes.title,
      deletedAt: sql<string>`${jokes.deletedAt}`,
      notesPreview: jokes.notesPreview,
    })
    .from(jokes)
    .where(isNotNull(jokes.deletedAt))
    .orderBy(jokes.sortIndex);
  return readRows(database, query);
}

function listDeletedSetLists({ orm }: Database): DeletedSetList[] {
  return orm
    .select({
      recordType: sql<'setList'>`'setList'`,
      id: setLists.id,
      title: setLists.name,
      deletedAt: sql<string>`${setLists.deletedAt}`,
      jokeCount: count(setListItems.id),
    })
    .from(setLists)
    .leftJoin(setListItems, eq(setListItems.setListId, setLists.id))
    .where(isNotNull(setLists.deletedAt))
    .groupBy(setLists.id)
    .all();
}

function listDeletedShows({ orm }: Database): DeletedShow[] {
  return orm
    .select({
      recordType: sql<'show'>`'show'`,
      id: shows.id,
      title: shows.venueName,
      deletedAt: sql<string>`${shows.deletedAt}`,
      performedAt: shows.performedAt,
      audioUri: shows.audioUri,
    })
    .from(shows)
    .where(isNotNull(shows.deletedAt))
    .all();
}

/** Lists the deleted jokes, set lists and shows, most recently deleted first. */
export function listTrashItems(database: Database): TrashItem[] {
  const items = [...listDeletedJokes(database), ...listDeletedSetLists(database), ...listDeletedShows(database)];
  return orderBy(items, 'deletedAt', 'desc');
}
