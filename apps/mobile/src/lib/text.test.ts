import { countCharacters, formatCount, getFirstLine, truncateText } from './text';

it.each([
  ['', 0],
  ['café', 4],
  ['a🎤b', 3],
])('counts %j as %i code points', (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

it.each([
  ['abcd', 'abcd'],
  ['abcde', 'abc…'],
  ['ab cde', 'ab…'],
  ['🎤🎤🎤🎤', '🎤🎤🎤🎤'],
  ['a🎤🎤🎤🎤', 'a🎤🎤…'],
])('truncates %j to 4 code points as %j', (text, expected) => {
  expect(truncateText(text, 4)).toBe(expected);
});

it.each([
  ['', ''],
  [' \n\t', ''],
  ['Setup\nPunchline', 'Setup'],
  ['\r\n  Setup \r\nPunchline', 'Setup'],
])('reads the first line of %j as %j', (text, expected) => {
  expect(getFirstLine(text)).toBe(expected);
});

it.each([
  [0, '0 bits'],
  [1, '1 bit'],
  [5000, '5,000 bits'],
])('formats a count of %i as %j', (count, expected) => {
  expect(formatCount(count, 'bit')).toBe(expected);
});
