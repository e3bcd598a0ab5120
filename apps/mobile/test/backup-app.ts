import AsyncStorage from '@react-native-async-storage/async-storage';
import { AccessibilityInfo } from 'react-native';

import { launchDevice, signInDevice } from './backup-device';
import { createJokesWithTitles } from './builders';
import { createTestContext } from './render-app';

export function listToastMessages() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}

export function clearToastMessages() {
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
}

/** The persistent state of a device that has signed in and backed up one joke for each title. */
export async function createBackedUpContext(titles = ['A']) {
  const testContext = await createTestContext();
  createJokesWithTitles(testContext.database, titles);
  const device = await launchDevice({ ...testContext.services, database: testContext.database, storage: AsyncStorage });
  await signInDevice(device);
  await device.controller.backUpNow();
  testContext.services.transport.mockClear();
  return testContext;
}
