import { downsampleLevels, normalizeLevel } from './audio-levels';

it.each([
  [-160, 0],
  [-27.5, 0.5],
  [0, 1],
  [3, 1],
])('normalizes %p dBFS to %p', (levelDbfs, expected) => {
  expect(normalizeLevel(levelDbfs)).toBe(expected);
});

it.each([
  [[], []],
  [[0.123], [0.12]],
  [
    [0, 1, 0.2, 0.4, 0.6],
    [0.5, 0.4],
  ],
])('downsamples %j to at most two levels, %j', (levels, expected) => {
  expect(downsampleLevels(levels, 2)).toEqual(expected);
});
