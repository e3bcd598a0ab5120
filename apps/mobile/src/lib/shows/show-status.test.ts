import { isUpcoming } from './show-status';

const FUTURE_SHOW = { performedAt: '2999-01-01T00:00:00Z', durationSec: null, audioUri: null, performedJokes: [] };

it('counts an unperformed future show as upcoming', () => {
  expect(isUpcoming(FUTURE_SHOW)).toBe(true);
});

it.each([
  { performedAt: '2025-01-01T00:00:00Z' },
  { durationSec: 0 },
  { audioUri: 'show.m4a' },
  { performedJokes: [{ rating: null, startSec: 0 }] },
])('does not count a show with %j as upcoming', (changes) => {
  expect(isUpcoming({ ...FUTURE_SHOW, ...changes })).toBe(false);
});
