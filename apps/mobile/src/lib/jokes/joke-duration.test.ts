import { formatJokeDuration } from './joke-duration';

it.each([
  [0, '0:00'],
  [65, '1:05'],
  [3600, '60:00'],
  [5999, '99:59'],
])('formats %i s as %j', (durationSec, expected) => {
  expect(formatJokeDuration(durationSec)).toBe(expected);
});
