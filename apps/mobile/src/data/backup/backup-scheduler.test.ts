import { createTestDatabase } from '@test/test-database';

import { createBackupScheduler } from './backup-scheduler';

async function createForegroundScheduler(activity) {
  const runTrigger = jest.fn(async () => {});
  const scheduler = createBackupScheduler(await createTestDatabase(), runTrigger);
  await scheduler.handleAppStateChange('foreground');
  await scheduler.setUserActivity(activity);
  runTrigger.mockClear();
  return { scheduler, listTriggers: () => runTrigger.mock.calls.map(([trigger]) => trigger) };
}

it.each(['editing', 'performing'])('runs nothing on a reconnect while the user is %s', async (activity) => {
  const { scheduler, listTriggers } = await createForegroundScheduler(activity);

  await scheduler.handleTrigger('reconnect');

  expect(listTriggers()).toEqual([]);
});

it('runs a repeated trigger once when the user becomes idle', async () => {
  const { scheduler, listTriggers } = await createForegroundScheduler('editing');
  await scheduler.handleTrigger('reconnect');
  await scheduler.handleTrigger('reconnect');

  await scheduler.setUserActivity('idle');

  expect(listTriggers()).toEqual(['reconnect']);
});

it.each([
  ['editing', ['background']],
  ['performing', []],
])('on going to the background while %s, runs %j', async (activity, expectedTriggers) => {
  const { scheduler, listTriggers } = await createForegroundScheduler(activity);

  await scheduler.handleAppStateChange('background');

  expect(listTriggers()).toEqual(expectedTriggers);
});

it('suspends work in progress until the user is idle', async () => {
  const { scheduler } = await createForegroundScheduler('performing');
  const events = [];
  const work = scheduler.waitUntilIdle().then(() => events.push('resumed'));

  await new Promise(setImmediate);
  events.push('idle');
  await scheduler.setUserActivity('idle');
  await work;

  expect(events).toEqual(['idle', 'resumed']);
});

it.each([
  ['foreground', 1],
  ['background', 0],
])('in the %s, displays progress %i times before work resumes', async (appState, expectedCount) => {
  const { scheduler } = await createForegroundScheduler('idle');
  const displayProgress = jest.fn();
  scheduler.setProgressHandler(displayProgress);
  await scheduler.handleAppStateChange(appState);

  await scheduler.waitUntilIdle();

  expect(displayProgress).toHaveBeenCalledTimes(expectedCount);
});

it('keeps work suspended if an editor opens while progress is being displayed', async () => {
  const { scheduler } = await createForegroundScheduler('idle');
  scheduler.setProgressHandler(() => scheduler.setUserActivity('editing'));
  const resumeWork = jest.fn();

  void scheduler.waitUntilIdle().then(resumeWork);
  await new Promise(setImmediate);

  expect(resumeWork).not.toHaveBeenCalled();
});
