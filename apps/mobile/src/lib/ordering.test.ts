import { moveItem } from './ordering';

const ITEMS = Object.freeze([{ id: 'A' }, { id: 'B' }, { id: 'C' }]);

it.each([
  ['C', 'A', ['C', 'A', 'B']],
  ['A', 'C', ['B', 'C', 'A']],
  ['A', 'B', ['B', 'A', 'C']],
  ['B', 'B', ['A', 'B', 'C']],
])('moves %s to the index of %s', (id, targetId, expectedIds) => {
  expect(moveItem(ITEMS, { id, targetId }).map((item) => item.id)).toEqual(expectedIds);
});

it.each([
  { id: 'X', targetId: 'A' },
  { id: 'A', targetId: 'X' },
])('rejects the unknown id in %j', (request) => {
  expect(() => moveItem(ITEMS, request)).toThrow(RangeError);
});
