import { downsampleLevels, normalizeLevel, padWaveform } from './audio-levels';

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

it.each([
  [[0.9, 0.2], 20, [0.9, 0.2, 0.2, 0.2]],
  [[0.9, 0.2], 12, [0.9, 0.2]],
  [[0.9, 0.2], 9, [0.9, 0.2]],
  [[], 20, []],
])('pads the levels %j of 10 s to %p s', (levels, durationSec, expected) => {
  expect(padWaveform({ levels, durationSec: 10 }, durationSec).levels).toEqual(expected);
});
