import isEqual from 'lodash/isEqual';
import unionBy from 'lodash/unionBy';

import { mapVersions, type Versions } from './versions';

/** Rules 2 and 3: each field takes the value of the side that changed it, and `preferred`'s if both did. */
export function mergeFields<T extends object>({ base, preferred, other }: Versions<T>): T {
  if (!base) return preferred;

  const mergedRecord = { ...preferred };
  for (const fieldName in preferred) {
    if (isEqual(preferred[fieldName], base[fieldName])) mergedRecord[fieldName] = other[fieldName];
  }
  return mergedRecord;
}

/** Whether both sides changed the field, to different values. */
export function hasConflict<T>({ base, preferred, other }: Versions<T>, fieldName: keyof T): boolean {
  return new Set([base?.[fieldName], preferred[fieldName], other[fieldName]]).size === 3;
}

/** Rule 3 for a list: applies the additions and removals of both sides, except the removal of a retained element. */
export function mergeLists<T>(
  lists: Versions<T[]>,
  getKey: (element: T) => string,
  isRetained: (element: T) => boolean = () => false,
): T[] {
  const keys = mapVersions(lists, (list) => list.map(getKey));
  const keySets = mapVersions(keys, (list) => new Set(list));

  function isRemoved(key: string): boolean {
    return keySets.base?.has(key) === true && !(keySets.preferred.has(key) && keySets.other.has(key));
  }

  const elements = isEqual(keys.preferred, keys.base)
    ? unionBy(lists.other, lists.preferred, getKey)
    : unionBy(lists.preferred, lists.other, getKey);
  return elements.filter((element) => !isRemoved(getKey(element)) || isRetained(element));
}
