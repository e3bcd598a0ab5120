import { normalizeSearchText } from './search-text';

it.each([
  ['TSA', 'tsa'],
  ['CAFÉ', 'cafe'],
  ['Cafe\u0301', 'cafe'],
  ['Straße', 'strasse'],
  ['ŁÓDŹ', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['don’t', "don't"],
  ['“dog”', '"dog"'],
  ['wait… no—yes', 'wait... no-yes'],
  ['3\u00a0a.m.', '3 a.m.'],
  ['a\0b\ufffe\uffff', 'ab'],
  ['100% _ 🎤', '100% _ 🎤'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
