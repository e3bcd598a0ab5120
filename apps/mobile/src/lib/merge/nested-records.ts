import type { Joke, PerformedJoke, SetList, SetListItem } from '@setlight/schema';
import groupBy from 'lodash/groupBy';

import { assignPositions, sortByPosition, type SnapshotRecords } from '@/lib/backup/snapshot-records';

export type NestedSetList = SetList & { items: SetListItem[] };
export type NestedShow = SnapshotRecords['shows'][number] & { performedJokes: PerformedJoke[] };

/** A Snapshot's records, each holding its children in order. */
export interface NestedRecords {
  jokes: Joke[];
  setLists: NestedSetList[];
  shows: NestedShow[];
}

/** Rule 1: the fields of a record and of its children that are no evidence of an edit. */
export const DERIVED_FIELDS = {
  jokes: ['updatedAt', 'sortIndex'],
  setLists: ['updatedAt', 'sortIndex', 'id', 'position'],
  shows: ['updatedAt', 'id', 'position', 'title'],
};

export function nestRecords({ jokes, setLists, items, shows, performedJokes }: SnapshotRecords): NestedRecords {
  const itemsBySetListId = groupBy(items, (item) => item.setListId);
  const jokesByShowId = groupBy(performedJokes, (joke) => joke.showId);
  return {
    jokes,
    setLists: setLists.map((setList) => ({ ...setList, items: sortByPosition(itemsBySetListId[setList.id] ?? []) })),
    shows: shows.map((show) => ({ ...show, performedJokes: sortByPosition(jokesByShowId[show.id] ?? []) })),
  };
}

export function flattenRecords({ jokes, setLists, shows }: NestedRecords): SnapshotRecords {
  return {
    jokes,
    setLists: setLists.map(({ items, ...setList }) => setList),
    items: setLists.flatMap((setList) => assignPositions(setList.items)),
    shows: shows.map(({ performedJokes, ...show }) => show),
    performedJokes: shows.flatMap((show) => assignPositions(show.performedJokes)),
  };
}
