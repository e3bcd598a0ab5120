// Characters that NFD does not decompose, and the punctuation that phone keyboards substitute.
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
  '…': '...',
  '\u00a0': ' ',
};

const REPLACED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`, 'g');
// The combining accents, and the three code points that SQLite's search index cannot hold.
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f\0\ufffe\uffff]/g;

/** Removes the differences in case, accents and typographic punctuation that search ignores. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(REPLACED_CHARACTER_PATTERN, (character) => CHARACTER_REPLACEMENTS[character] ?? character);
}
