import type { ReactNode } from 'react';

import { ShowLoader } from '@/components/shows/show-loader';
import { useActivePerformance } from '@/hooks/stage/use-active-performance';

import { StageTheme } from './stage-theme';
import { TimerStage } from './timer-stage';

/** An active performance takes precedence over `showId`, so a link to another show cannot replace it. */
export function StageScreen({ showId }: { showId: string }): ReactNode {
  const performance = useActivePerformance();
  return (
    <StageTheme>
      <ShowLoader showId={performance?.showId ?? showId}>{(show) => <TimerStage show={show} />}</ShowLoader>
    </StageTheme>
  );
}
