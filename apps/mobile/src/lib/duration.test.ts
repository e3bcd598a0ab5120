import { formatDuration, formatSignedDuration } from './duration';

it.each([
  [0, '0:00'],
  [2.9, '0:02'],
  [150, '2:30'],
  [3599, '59:59'],
  [3600, '1:00:00'],
  [90_061, '25:01:01'],
])('formats %d seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

it.each([
  [30, '+0:30'],
  [0, '0:00'],
  [-45, '-0:45'],
  [-3600, '-1:00:00'],
])('formats a difference of %d seconds as %s', (differenceSec, expected) => {
  expect(formatSignedDuration(differenceSec)).toBe(expected);
});
