import { getTimeWarning } from './time-warning';

it.each([
  [null, 60, 'none'],
  [61, 60, 'none'],
  [60, 60, 'nearTarget'],
  [0, 60, 'nearTarget'],
  [-1, 60, 'overTarget'],
  [0, 0, 'none'],
  [-1, 0, 'overTarget'],
])('with %p s remaining and an offset of %i s returns %s', (remainingSec, warningOffsetSec, expected) => {
  expect(getTimeWarning(remainingSec, warningOffsetSec)).toBe(expected);
});
