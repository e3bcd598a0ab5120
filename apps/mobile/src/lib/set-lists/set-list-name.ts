import { MAX_SET_LIST_NAME_LENGTH } from '@setlight/schema';

import { truncateText } from '@/lib/text';

const DEFAULT_NAME = 'New set';
const DEFAULT_NAME_PATTERN = new RegExp(`^${DEFAULT_NAME}( \\d+)?$`);
const COPY_SUFFIX_PATTERN = / copy( \d+)?$/;

/** Calls `buildName` with "", " 2", " 3" and so on, until the result is not in `existingNames`. */
function findUnusedName(existingNames: readonly string[], buildName: (numberSuffix: string) => string): string {
  const usedNames = new Set(existingNames);
  let name = buildName('');
  for (let number = 2; usedNames.has(name); number++) name = buildName(` ${number}`);
  return name;
}

export function getDefaultSetListName(existingNames: readonly string[]): string {
  return findUnusedName(existingNames, (numberSuffix) => DEFAULT_NAME + numberSuffix);
}

/** Returns "Club ten copy", "Club ten copy 2" and so on, shortened to the name limit. */
export function getSetListCopyName(sourceName: string, existingNames: readonly string[]): string {
  const baseName = sourceName.replace(COPY_SUFFIX_PATTERN, '');
  return findUnusedName(existingNames, (numberSuffix) => {
    const suffix = ` copy${numberSuffix}`;
    return truncateText(baseName, MAX_SET_LIST_NAME_LENGTH - suffix.length) + suffix;
  });
}

export function isDefaultSetListName(name: string): boolean {
  return DEFAULT_NAME_PATTERN.test(name);
}
