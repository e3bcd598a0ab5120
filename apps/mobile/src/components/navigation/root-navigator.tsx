import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { DraftRecoveryPrompt } from '@/components/drafts/draft-recovery-prompt';
import { PerformanceProvider } from '@/components/stage/performance-provider';
import { PerformanceResumeGate } from '@/components/stage/performance-resume-gate';
import { COLORS } from '@/constants/theme';

const STAGE_OPTIONS = {
  animation: 'fade',
  gestureEnabled: false,
  contentStyle: { backgroundColor: COLORS.dark.background },
} as const;

/** Every screen is a card. A native modal would cover the sheets and toasts that are drawn above this stack. */
export function RootNavigator(): ReactNode {
  return (
    <PerformanceProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="stage" options={STAGE_OPTIONS} />
      </Stack>
      <PerformanceResumeGate>
        <DraftRecoveryPrompt />
      </PerformanceResumeGate>
    </PerformanceProvider>
  );
}
