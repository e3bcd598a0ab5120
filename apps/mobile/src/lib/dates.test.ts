import { formatDateTime, formatMonth } from './dates';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T12:00') }));
afterEach(() => jest.useRealTimers());

it.each([
  ['2027-01-07T21:30', 'January'],
  ['2026-12-30T20:00', 'December 2026'],
])('formats the month of %s as %s', (localTime, expected) => {
  expect(formatMonth(new Date(localTime).toISOString())).toBe(expected);
});

it.each([
  ['2027-01-07T21:30', 'Thu, Jan 7 at 9:30 PM'],
  ['2026-12-30T00:05', 'Wed, Dec 30, 2026 at 12:05 AM'],
])('formats %s as %s', (localTime, expected) => {
  expect(formatDateTime(new Date(localTime).toISOString())).toBe(expected);
});
