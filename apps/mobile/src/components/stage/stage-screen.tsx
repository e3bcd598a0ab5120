import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/navigation/not-found-screen';
import { QueryContent } from '@/components/ui/query-content';
import { useActivePerformance } from '@/hooks/stage/use-active-performance';
import { useStageShow } from '@/hooks/stage/use-stage-show';

import { StageTheme } from './stage-theme';
import { TimerStage } from './timer-stage';

/** An active performance takes precedence over `showId`, so a link to another show cannot replace it. */
export function StageScreen({ showId }: { showId: string }): ReactNode {
  const performance = useActivePerformance();
  const showQuery = useStageShow(performance?.showId ?? showId);
  return (
    <StageTheme>
      <QueryContent query={showQuery}>
        {(show) =>
          show?.deletedAt === null ? <TimerStage show={show} /> : <NotFoundScreen title="This show is gone" />
        }
      </QueryContent>
    </StageTheme>
  );
}
