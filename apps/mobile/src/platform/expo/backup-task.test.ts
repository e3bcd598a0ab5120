import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineBackupTask, registerBackupTask } from './backup-task';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function executeTask() {
  const [, executor] = jest.mocked(defineTask).mock.lastCall;
  return executor();
}

it('registers the defined task with an interval in minutes', async () => {
  defineBackupTask(jest.fn());

  await registerBackupTask();

  const [taskName] = jest.mocked(defineTask).mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it('reports success when the task resolves', async () => {
  defineBackupTask(async () => {});

  expect(await executeTask()).toBe('success');
});

it('reports failure when the task rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  defineBackupTask(() => Promise.reject(new Error('SQLITE_CANTOPEN')));

  expect(await executeTask()).toBe('failed');
});
