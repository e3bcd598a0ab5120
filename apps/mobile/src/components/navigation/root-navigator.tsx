import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Every screen is a card. A native modal would cover the sheets and toasts that are drawn above this stack. */
export function RootNavigator(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
