import { calculateTimelineLayout } from './timeline-layout';

function calculateLayout(durationsSec: number[], targetLengthSec: number | null) {
  const items = durationsSec.map((durationSec) => ({ durationSec }));
  return calculateTimelineLayout(items, targetLengthSec);
}

it('fills the track in proportion to the durations when there is no target', () => {
  expect(calculateLayout([30, 90], null)).toMatchObject({
    segments: [
      { leftPercent: 0, widthPercent: 25 },
      { leftPercent: 25, widthPercent: 75 },
    ],
    targetPercent: null,
  });
});

it.each([
  [[], 95],
  [[150], 95],
  [[300], 95],
  [[600], 50],
])('with the durations %j, puts a 300-second target at %d percent', (durationsSec, expected) => {
  expect(calculateLayout(durationsSec, 300).targetPercent).toBeCloseTo(expected);
});

it('keeps an untimed segment narrow when no item is timed', () => {
  expect(calculateLayout([0], null).segments).toMatchObject([{ widthPercent: 2 }]);
});

it('ends a set that matches its target at the tick, despite untimed segments', () => {
  const { leftPercent, widthPercent } = calculateLayout([100, 0, 200, 0], 300).segments[3];

  expect(leftPercent + widthPercent).toBeCloseTo(95);
});

it('merges 5,000 items into 100 segments', () => {
  const { segments } = calculateLayout(new Array(5_000).fill(60), null);

  expect(segments.map((segment) => segment.widthPercent)).toEqual(new Array(100).fill(1));
});
