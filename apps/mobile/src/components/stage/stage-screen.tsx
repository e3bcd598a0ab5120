import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import { ShowNotFoundScreen } from '@/components/shows/show-not-found-screen';
import { QueryContent } from '@/components/ui/query-content';
import { useActivePerformance, usePerformanceOutcome } from '@/hooks/stage/use-active-performance';
import { usePerformanceSetup } from '@/hooks/stage/use-performance-setup';
import { useHasUnsavedRecording } from '@/hooks/stage/use-recorder';
import { useStageNavigation } from '@/hooks/stage/use-stage-navigation';
import { getPerformanceStatus, type PerformanceMode } from '@/lib/stage/active-performance';

import { RecorderStage } from './recorder-stage';
import { RecordingSaveView } from './recording-save-view';
import { StageExit } from './stage-exit';
import { StagePage } from './stage-page';
import { StageTheme } from './stage-theme';
import { TimerStage } from './timer-stage';
import { VenuePrompt } from './venue-prompt';

interface StageScreenProps {
  mode: PerformanceMode;
  /** Null for a show that is created when the performance starts. */
  showId: string | null;
}

function StageContent({ mode, showId }: StageScreenProps): ReactNode {
  const performance = useActivePerformance();
  const outcome = usePerformanceOutcome();
  const hasUnsavedRecording = useHasUnsavedRecording();
  const { planQuery, setup: newSetup, changeTarget } = usePerformanceSetup(mode, showId);
  const { releaseEditor, leaveStage } = useStageNavigation(showId);

  if (outcome?.status === 'saved' && outcome.needsVenue) return <VenuePrompt outcome={outcome} onLeave={leaveStage} />;
  if (outcome) return <StageExit outcome={outcome} onLeave={leaveStage} />;

  const isRecorder = (performance?.mode ?? mode) === 'recorder';
  if (isRecorder && (hasUnsavedRecording || getPerformanceStatus(performance) === 'stopped')) {
    return <RecordingSaveView onPostpone={() => leaveStage(null)} />;
  }

  // An active performance takes precedence over the route, so a link to another show cannot replace it.
  const setup = performance ?? newSetup;
  if (setup) {
    const Stage = setup.mode === 'recorder' ? RecorderStage : TimerStage;
    return <Stage setup={setup} onTargetChange={changeTarget} onStarted={releaseEditor} />;
  }
  if (planQuery.data === null) return <ShowNotFoundScreen />;
  return (
    <StagePage onClose={() => leaveStage(null)}>
      <QueryContent query={planQuery}>{() => null}</QueryContent>
    </StagePage>
  );
}

export function StageScreen(props: StageScreenProps): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <StageTheme>
      <StageContent {...props} />
    </StageTheme>
  );
}
