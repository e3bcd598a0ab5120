const SURROGATE_PAIR_PATTERN = /[\ud800-\udbff][\udc00-\udfff]/g;

const integerFormat = new Intl.NumberFormat('en-US');

/** Counts Unicode code points, the unit of every text limit. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** Shortens `text` to `maxLength` code points, the last of which is an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (countCharacters(text) <= maxLength) return text;
  const characters = Array.from(text.slice(0, maxLength * 2)).slice(0, maxLength - 1);
  return `${characters.join('').trimEnd()}…`;
}

/** Returns the first line that is not blank, trimmed. */
export function getFirstLine(text: string): string {
  return /\S.*/.exec(text)?.[0].trimEnd() ?? '';
}

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** `formatCount(2, 'bit')` is "2 bits". */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatInteger(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
