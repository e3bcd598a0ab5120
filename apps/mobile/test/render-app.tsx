import path from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { DEFAULT_PREFERENCES, updatePreferences } from '@/data/settings/preferences';
import { ServicesContext } from '@/hooks/platform/use-services';

import { createTestDatabase } from './test-database';
import { createTestServices } from './test-services';

const ROUTE_DIRECTORY = path.join(__dirname, '../src/app');
// Longer than the double-tap interval and the search delay.
const INTERACTION_DELAY_MS = 500;
const LIST_LOAD_DELAY_MS = 100;

const appStateListeners = new Set<(status: AppStateStatus) => void>();

/** The persistent state of one device. Write to `database` before `renderApp`; the app is not notified later. */
export async function createTestContext() {
  updatePreferences(DEFAULT_PREFERENCES);
  await AsyncStorage.clear();
  const database = await createTestDatabase();
  return { database, services: createTestServices(database) };
}

export type TestContext = Awaited<ReturnType<typeof createTestContext>>;

/** Renders the whole app at `initialUrl`, on fake timers. */
export async function renderApp({ services }: TestContext, initialUrl = '/') {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const app = await renderRouter(ROUTE_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await waitForUpdates();
  return app;
}

/** Simulates process death and a new launch. */
export async function relaunchApp(testContext: TestContext) {
  await screen.unmount();
  return renderApp(testContext);
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // React commits when act() ends. The queries of the components that it mounts deliver on chained zero timeouts,
  // each of which the asynchronous variant would delay by 1 ms.
  for (let passIndex = 0; passIndex < 3; passIndex++) await act(async () => jest.advanceTimersByTime(0));
}

/** Advances in two steps, because a long list that the first step mounts loads in the second. */
async function waitForUpdates() {
  await advanceTime(INTERACTION_DELAY_MS - LIST_LOAD_DELAY_MS);
  await advanceTime(LIST_LOAD_DELAY_MS);
}

/** Presses the control with this accessible name, and waits until the app has reacted. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await waitForUpdates();
}

export async function enterText(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  await waitForUpdates();
}

export async function emitAppState(status: AppStateStatus) {
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
}
