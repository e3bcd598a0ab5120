import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { useFocusEffect, usePathname } from 'expo-router';
import { useCallback } from 'react';

import { getUserActivity, type UserActivity } from '@/lib/user-activity';

const interactionCount$ = observable(0);

/** Counts as editing while `isActive` and the screen is focused, which defers automatic work that blocks the thread. */
export function useReportInteraction(isActive: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (!isActive) return undefined;
      interactionCount$.set((count) => count + 1);
      return () => interactionCount$.set((count) => count - 1);
    }, [isActive]),
  );
}

export function useUserActivity(): UserActivity {
  const screenActivity = getUserActivity(usePathname());
  const isInteracting = useValue(interactionCount$) > 0;
  return screenActivity === 'idle' && isInteracting ? 'editing' : screenActivity;
}
