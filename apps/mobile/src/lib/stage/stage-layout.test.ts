import { calculateJokeRowHeight, calculateStageScale } from './stage-layout';

it.each([
  [393, 852, 1],
  [320, 568, 0.7],
  [1194, 834, 1.5],
  [320, 1194, 0.81],
  [841, 701, 1.07],
])('scales a window of %i by %i by %p', (width, height, expected) => {
  expect(calculateStageScale({ width, height })).toBeCloseTo(expected);
});

it.each([
  [360, 12, 30],
  [360, 40, 31],
  [120, 12, 18],
])('divides a height of %i among %i jokes into rows of %i', (listHeight, jokeCount, expected) => {
  expect(calculateJokeRowHeight(listHeight, jokeCount)).toBe(expected);
});
