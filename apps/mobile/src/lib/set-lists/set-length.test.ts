import {
  addStartTimes,
  calculateRemainingSec,
  calculateSetLengthSec,
  describeTargetDifference,
  formatItemCounts,
  getTargetStatus,
} from './set-length';

function buildItems(durationsSec: number[]) {
  return durationsSec.map((durationSec) => ({ durationSec }));
}

it.each([
  ['auto', 600, 255],
  ['manual', 600, 600],
  ['manual', null, 0],
] as const)('in %s mode with a manual length of %s, the length is %d', (lengthMode, manualLengthSec, expected) => {
  expect(calculateSetLengthSec({ lengthMode, manualLengthSec }, buildItems([150, 105]))).toBe(expected);
});

it.each([
  [1, 'over'],
  [0, 'onTarget'],
  [-30, 'onTarget'],
  [-31, 'under'],
])('gives a difference of %d seconds the status %s', (differenceSec, expected) => {
  expect(getTargetStatus(differenceSec)).toBe(expected);
});

it.each([
  [30, '0:30 over target'],
  [0, 'on target'],
  [-45, '0:45 under target'],
])('describes a difference of %d seconds as "%s"', (differenceSec, expected) => {
  expect(describeTargetDifference(differenceSec)).toBe(expected);
});

it('starts each item when the previous one ends', () => {
  expect(addStartTimes(buildItems([150, 0, 105, 50])).map((item) => item.startSec)).toEqual([0, 150, 150, 255]);
});

it.each([
  [[], '0 bits'],
  [[60], '1 bit'],
  [[60, 0, 0], '3 bits · 2 untimed'],
])('counts the durations %j as "%s"', (durationsSec, expected) => {
  expect(formatItemCounts(buildItems(durationsSec))).toBe(expected);
});

it.each([
  ['auto', null, null],
  ['auto', 300, 45],
  ['auto', 255, 0],
  ['auto', 200, 0],
  ['manual', 300, 100],
] as const)('in %s mode with a target of %s seconds, %s seconds remain', (lengthMode, targetLengthSec, expected) => {
  const setList = { lengthMode, targetLengthSec, manualLengthSec: 200 };

  expect(calculateRemainingSec(setList, buildItems([150, 105]))).toBe(expected);
});
