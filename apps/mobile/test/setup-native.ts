import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
// expo-router's testing library replaces Reanimated with this module.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// On a device, it runs as soon as the JavaScript thread is free, without waiting for a timer.
globalThis.requestIdleCallback = (callback) => Promise.resolve().then(callback);

// React retries a render that throws, so a broken component is visible only through console.error.
const consoleErrors: string[] = [];
console.error = (...values) => consoleErrors.push(format(...values));

afterEach(() => {
  const messages = consoleErrors.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console.error:\n${messages.join('\n')}`);
});

const IGNORED_WARNINGS = [
  // react-native-toast-notifications uses SafeAreaView.
  'SafeAreaView has been deprecated',
  '[Reanimated] measure() cannot be used with Jest',
];

const printWarning = console.warn;
console.warn = (...values) => {
  if (!IGNORED_WARNINGS.some((prefix) => format(...values).startsWith(prefix))) printWarning(...values);
};
