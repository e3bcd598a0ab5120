import { indexById, isLive } from '@/lib/backup/snapshot-records';

import { mergeFields, mergeLists } from './merge-fields';
import { mergeOrder } from './merge-order';
import { mergeRecords } from './merge-records';
import { DERIVED_FIELDS, type NestedRecords, type NestedSetList } from './nested-records';
import { mapVersions, type Sides, type Versions } from './versions';

/**
 * Rule 4: deleting a joke is not an edit of its set lists, so the items that it removed are reinserted.
 * Rule 6 drops them again unless the joke stays live.
 */
export function reinsertItemsOfDeletedJokes(side: NestedRecords, base: NestedRecords): NestedRecords {
  const liveJokeIds = new Set(side.jokes.filter(isLive).map((joke) => joke.id));
  const baseSetListsById = indexById(base.setLists);

  const setLists = side.setLists.map((setList) => {
    const items = setList.items.filter((item) => liveJokeIds.has(item.jokeId));
    baseSetListsById.get(setList.id)?.items.forEach((baseItem, index) => {
      if (!liveJokeIds.has(baseItem.jokeId)) items.splice(index, 0, baseItem);
    });
    return { ...setList, items };
  });
  return { ...side, setLists };
}

function mergeSetListContent(versions: Versions<NestedSetList>): NestedSetList {
  const itemLists = mapVersions(versions, (setList) => setList.items);
  return { ...mergeFields(versions), items: mergeLists(itemLists, (item) => item.jokeId) };
}

export function mergeSetLists(sides: Sides<NestedSetList[]>): NestedSetList[] {
  const rules = { derivedFields: DERIVED_FIELDS.setLists, mergeContent: mergeSetListContent };
  return mergeOrder(sides, mergeRecords(sides, rules));
}
