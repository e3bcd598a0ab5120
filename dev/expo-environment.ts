/** Stops the Expo CLI's network requests, so that every command works offline. */
export const OFFLINE_EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Also stops its download of React Native DevTools and its Bonjour advertising. */
export const HEADLESS_EXPO_ENVIRONMENT = { ...OFFLINE_EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' };
