import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { DraftRecoveryPrompt } from '@/components/drafts/draft-recovery-prompt';
import { PerformanceProvider } from '@/components/stage/performance-provider';
import { PerformanceResumeGate } from '@/components/stage/performance-resume-gate';
import { COLORS } from '@/constants/theme';

import { TransitionTouchBlocker } from './transition-touch-blocker';

const STAGE_OPTIONS = {
  animation: 'fade',
  gestureEnabled: false,
  contentStyle: { backgroundColor: COLORS.dark.background },
} as const;

// Since iOS 26 the back swipe starts anywhere, which competes with a screen's own horizontal drags.
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

/** Every screen is a card. A native modal would cover the sheets and toasts that are drawn above this stack. */
export function RootNavigator(): ReactNode {
  return (
    <PerformanceProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="set-lists/[id]" options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="shows/[id]/index" options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="stage" options={STAGE_OPTIONS} />
      </Stack>
      <TransitionTouchBlocker />
      <PerformanceResumeGate>
        <DraftRecoveryPrompt />
      </PerformanceResumeGate>
    </PerformanceProvider>
  );
}
