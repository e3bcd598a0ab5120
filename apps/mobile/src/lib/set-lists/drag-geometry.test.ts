import { containsPoint, getAutoScrollVelocity, getInsertionIndex, getRowOffset } from './drag-geometry';

const ROW_HEIGHTS = [60, 100, 60];

it.each([
  [0, 0],
  [29, 0],
  [30, 1],
  [109, 1],
  [110, 2],
  [190, 3],
  [900, 3],
])('inserts a drop at offset %d at index %d', (contentY, expected) => {
  expect(getInsertionIndex(ROW_HEIGHTS, contentY)).toBe(expected);
});

it('inserts into an empty list at index 0', () => {
  expect(getInsertionIndex([], 200)).toBe(0);
});

it.each([
  [0, 0],
  [2, 160],
  [3, 220],
])('finds row %d at offset %d', (index, expected) => {
  expect(getRowOffset(ROW_HEIGHTS, index)).toBe(expected);
});

it.each([
  [0, -0.8],
  [28, -0.4],
  [200, 0],
  [372, 0.4],
  [400, 0.8],
])('at %d of 400 points, scrolls %d points per millisecond', (viewportY, expected) => {
  expect(getAutoScrollVelocity(viewportY, 400)).toBe(expected);
});

it.each([
  [{ x: 150, y: 50 }, true],
  [{ x: 99, y: 50 }, false],
  [{ x: 201, y: 50 }, false],
  [{ x: 150, y: -1 }, false],
  [{ x: 150, y: 101 }, false],
])('whether the rectangle contains %j is %s', (point, expected) => {
  expect(containsPoint({ x: 100, y: 0, width: 100, height: 100 }, point)).toBe(expected);
});
