import { extractCodeDigits, getResendDelaySec } from './sign-in-code';

it.each([
  ['012', '012'],
  [' 012 345\n', '012345'],
  ['012-345', '012345'],
  ['0123456', '012345'],
  ['For 10 minutes, your code is 012345.', '012345'],
])('extracts the code from %j', (text, expectedCode) => {
  expect(extractCodeDigits(text)).toBe(expectedCode);
});

it.each([
  ['2026-12-20T11:00:00Z', 30],
  ['2026-12-20T12:00:29Z', 1],
  ['2026-12-20T12:05:00Z', 0],
])('at %s, delays a resend by %d s', (now, expectedDelaySec) => {
  expect(getResendDelaySec('2026-12-20T12:00:00Z', Date.parse(now))).toBe(expectedDelaySec);
});
