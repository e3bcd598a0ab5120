import { buildPerformanceSetup } from '@test/stage-builders';

import { getElapsedSec, getPerformanceStatus, getRemainingSec } from './active-performance';
import {
  cancelStop,
  pausePerformance,
  resumePerformance,
  startNextJoke,
  startPerformance,
  stopPerformance,
} from './performance-transitions';

const START_MS = 1_000_000;
const jokes = ['A', 'B'].map((title) => ({ jokeId: title, title }));
const runningPerformance = startPerformance(buildPerformanceSetup({ jokes, targetLengthSec: 300 }), START_MS);
const pausedPerformance = pausePerformance(runningPerformance, START_MS + 10_600, 'user');
const stoppedPerformance = stopPerformance(runningPerformance, START_MS + 3_000);

it.each([
  ['ready', null],
  ['running', runningPerformance],
  ['paused', pausedPerformance],
  ['stopped', stoppedPerformance],
])('reports the status %s', (expected, performance) => {
  expect(getPerformanceStatus(performance)).toBe(expected);
});

it.each([
  [0, 0],
  [999, 0],
  [1_000, 1],
  [3_999, 3],
  [3_600_000, 3600],
])('converts %i ms of running to %i whole seconds', (offsetMs, expected) => {
  expect(getElapsedSec(runningPerformance, START_MS + offsetMs)).toBe(expected);
});

it('clamps the elapsed time at 0 if the system clock is set back', () => {
  expect(getElapsedSec(runningPerformance, START_MS - 60_000)).toBe(0);
});

it('does not advance while paused', () => {
  expect(getElapsedSec(pausedPerformance, START_MS + 60_000)).toBe(10);
});

it('keeps fractions of a second across a pause', () => {
  const performance = resumePerformance(pausedPerformance, START_MS + 60_000);

  expect(getElapsedSec(performance, START_MS + 60_400)).toBe(11);
});

it('does not advance while stopped', () => {
  expect(getElapsedSec(stoppedPerformance, START_MS + 60_000)).toBe(3);
});

it('counts the time since a cancelled stop', () => {
  expect(getElapsedSec(cancelStop(stoppedPerformance), START_MS + 60_000)).toBe(60);
});

it('stays paused when a stop during a pause is cancelled', () => {
  const performance = cancelStop(stopPerformance(pausedPerformance, START_MS + 20_000));

  expect(getPerformanceStatus(performance)).toBe('paused');
});

it.each([
  ['a pause while paused', pausePerformance, pausedPerformance],
  ['a pause while stopped', pausePerformance, stoppedPerformance],
  ['a resume while running', resumePerformance, runningPerformance],
  ['a resume while stopped', resumePerformance, stoppedPerformance],
  ['the next joke while stopped', startNextJoke, stoppedPerformance],
  ['a stop while stopped', stopPerformance, stoppedPerformance],
])('ignores %s', (_description, applyTransition, performance) => {
  expect(applyTransition(performance, START_MS + 60_000, 'user')).toBe(performance);
});

it.each([
  ['user', 290],
  ['interruption', 240],
  ['background', 240],
  ['failure', 240],
] as const)('after a %s pause from 0:10 to 1:00 has %i s remaining', (reason, expected) => {
  const performance = pausePerformance(runningPerformance, START_MS + 10_000, reason);

  expect(getRemainingSec(resumePerformance(performance, START_MS + 60_000), START_MS + 60_000)).toBe(expected);
});

describe('startNextJoke', () => {
  const atFirstJoke = startNextJoke(runningPerformance, START_MS + 20_000);
  const atLastJoke = startNextJoke(atFirstJoke, START_MS + 50_000);

  it('restarts the countdown at the first joke only', () => {
    expect(getRemainingSec(atLastJoke, START_MS + 50_000)).toBe(270);
  });

  it('does not change the elapsed time', () => {
    expect(getElapsedSec(atFirstJoke, START_MS + 20_000)).toBe(20);
  });

  it('stores the elapsed time at each joke', () => {
    expect(atLastJoke.jokeStartSecs).toEqual([20, 50]);
  });

  it('has no effect after the last joke', () => {
    expect(startNextJoke(atLastJoke, START_MS + 60_000)).toBe(atLastJoke);
  });
});
