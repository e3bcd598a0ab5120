import type { Rating } from '@setlight/schema';

import { calculateMedianDurationSec, getRatingStreak, getRecentRatings, measureDurationSec } from './joke-history';

function buildRatedResults(ratings: (Rating | null)[]) {
  return ratings.map((rating) => ({ rating, startSec: null, nextStartSec: null }));
}

it.each([
  ['a joke that was skipped by advancing twice', 164, 165, null],
  ['an interval under 5 s', 10, 14, null],
  ['an interval of 5 s', 10, 15, 5],
  ['a next joke that started earlier', 200, 100, null],
])('measures %s, from %i to %i s, as %p', (_description, startSec, nextStartSec, expected) => {
  expect(measureDurationSec({ rating: null, startSec, nextStartSec })).toBe(expected);
});

it.each([
  ['no measurement', [null, 2], null],
  ['an odd count', [170, 90, 161], 161],
  ['an even count', [160, 163], 162],
  ['the latest five measurements', [10, null, 20, 30, 40, 50, 900, 900], 30],
  ['a measurement over 99:59', [7000], 5999],
])('calculates the median duration of %s', (_description, durations, expected) => {
  const results = durations.map((nextStartSec) => ({ rating: null, startSec: 0, nextStartSec }));

  expect(calculateMedianDurationSec(results)).toBe(expected);
});

it('returns the latest ratings, oldest first', () => {
  const results = buildRatedResults(['high', null, 'medium', 'low']);

  expect(getRecentRatings(results, 2)).toEqual(['medium', 'high']);
});

it.each([
  [['high', 'high', 'low', 'high'], { rating: 'high', showCount: 2 }],
  [['low', null, 'low'], { rating: 'low', showCount: 1 }],
  [[null, 'high'], null],
])('finds in the ratings %j the streak %j', (ratings, expected) => {
  expect(getRatingStreak(buildRatedResults(ratings))).toEqual(expected);
});
