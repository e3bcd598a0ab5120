import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useActivePerformance } from '@/hooks/stage/use-active-performance';

/**
 * Reopens the stage if a performance is active at launch, and defers `children` until the stage closes,
 * so that a launch-time prompt never covers it.
 */
export function PerformanceResumeGate({ children }: { children: ReactNode }): ReactNode {
  const performance = useActivePerformance();
  const pathname = usePathname();
  const [isDeferring, setIsDeferring] = useState(performance !== null);
  if (isDeferring && performance === null && pathname !== '/stage') setIsDeferring(false);

  const reopenStage = useEffectEvent(() => {
    if (performance === null || pathname === '/stage') return;
    router.push({ pathname: '/stage', params: { mode: performance.mode } });
  });
  useEffect(() => reopenStage(), []);

  return isDeferring ? null : children;
}
