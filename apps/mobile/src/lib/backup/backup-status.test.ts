import { formatBackupTime } from './backup-status';

afterEach(() => jest.useRealTimers());

it.each([
  ['2027-01-09T00:05', 'today at 12:05 AM'],
  ['2027-01-08T21:12', 'yesterday at 9:12 PM'],
  ['2027-01-07T23:40', 'Thu, Jan 7 at 11:40 PM'],
])('formats %s as "%s"', (timestamp, expectedText) => {
  jest.useFakeTimers({ now: new Date('2027-01-09T00:30') });

  expect(formatBackupTime(timestamp)).toBe(expectedText);
});
