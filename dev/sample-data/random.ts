const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns the next number of a sequence in [0, 1). */
export type Random = () => number;

/** The Park-Miller generator. Equal values of `seed`, a non-negative integer, give equal sequences. */
export function createRandom(seed: number): Random {
  let state = ((seed * MULTIPLIER) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Includes `min` and `max`. */
export function pickInteger(random: Random, min: number, max: number): number {
  return min + Math.floor(random() * (max - min + 1));
}

/** A `skew` of 1 is uniform. A greater one favours the first items. */
export function pickItem<T>(random: Random, items: readonly T[], skew = 1): T {
  const item = items[Math.floor(random() ** skew * items.length)];
  if (item === undefined) throw new RangeError('items is empty');
  return item;
}

export function pickDistinctItems<T>(random: Random, items: readonly T[], count: number, skew = 1): T[] {
  const pickedItems = new Set<T>();
  while (pickedItems.size < Math.min(count, items.length)) pickedItems.add(pickItem(random, items, skew));
  return [...pickedItems];
}

function generateHex(random: Random, digitCount: number): string {
  const value = Math.floor(random() * 16 ** digitCount);
  return value.toString(16).padStart(digitCount, '0');
}

export function generateUuid(random: Random): string {
  return [8, 4, 4, 4, 12].map((digitCount) => generateHex(random, digitCount)).join('-');
}
