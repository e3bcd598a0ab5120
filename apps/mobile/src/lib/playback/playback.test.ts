import { findJokeIdAtPosition, getNextPlaybackRate } from './playback';

const JOKES = [
  { id: 'a', startSec: 10 },
  { id: 'b', startSec: null },
  { id: 'c', startSec: 200 },
  { id: 'd', startSec: 100 },
  { id: 'e', startSec: 200 },
];

it.each([
  [1, 1.5],
  [1.5, 2],
  [2, 1],
])('follows rate %d with rate %d', (currentRate, expected) => {
  expect(getNextPlaybackRate(currentRate)).toBe(expected);
});

it.each([
  [9.9, null],
  [10, 'a'],
  [99.9, 'a'],
  [150, 'd'],
  [200, 'e'],
])('finds at %d s the joke %s', (positionSec, expected) => {
  expect(findJokeIdAtPosition(JOKES, positionSec)).toBe(expected);
});
