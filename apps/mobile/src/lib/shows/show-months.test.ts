import { formatShowTotals, groupShowsByMonth } from './show-months';

function countShowsByMonth(localTimes: string[]) {
  const shows = localTimes.map((localTime) => ({ performedAt: new Date(localTime).toISOString() }));
  return groupShowsByMonth(shows).map((month) => month.shows.length);
}

it('starts a month at local midnight', () => {
  expect(countShowsByMonth(['2026-03-31T23:59', '2026-03-01T00:00', '2026-02-28T23:59'])).toEqual([2, 1]);
});

it('separates the same month of different years', () => {
  expect(countShowsByMonth(['2026-03-10T20:00', '2025-03-10T20:00'])).toEqual([1, 1]);
});

it.each([
  [[null], '1 show'],
  [[3], '1 show'],
  [[612, 304, 291], '3 shows · 20 min on stage'],
  [[290, null], '2 shows · 5 min on stage'],
])('totals durations %j as "%s"', (durationsSec, expected) => {
  expect(formatShowTotals(durationsSec.map((durationSec) => ({ durationSec })))).toBe(expected);
});
