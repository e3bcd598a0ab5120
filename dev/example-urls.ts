/** Stands in for the project's address. A release build takes the real one from EXPO_PUBLIC_SOURCE_URL. */
export const EXAMPLE_SOURCE_URL = 'https://example.com/setlight';
