const DEFAULT_NAME = 'New set';
const DEFAULT_NAME_PATTERN = new RegExp(`^${DEFAULT_NAME}( \\d+)?$`);

/** Returns the first of "New set", "New set 2" and so on that is not in `existingNames`. */
export function getDefaultSetListName(existingNames: readonly string[]): string {
  const usedNames = new Set(existingNames);
  let name = DEFAULT_NAME;
  for (let suffix = 2; usedNames.has(name); suffix++) name = `${DEFAULT_NAME} ${suffix}`;
  return name;
}

export function isDefaultSetListName(name: string): boolean {
  return DEFAULT_NAME_PATTERN.test(name);
}
