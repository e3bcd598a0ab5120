import { useState, type ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { useActivePerformance } from '@/hooks/stage/use-active-performance';
import { usePerformanceCommand } from '@/hooks/stage/use-performance-command';
import { playSelectionFeedback } from '@/hooks/ui/haptics';
import { getPerformanceStatus, type PerformanceStatus } from '@/lib/stage/active-performance';

import { NextJokeButton } from './next-joke-button';
import { LOCKED_HINT, StageHint } from './stage-hint';
import { StageLayout } from './stage-layout';
import type { StageProps } from './stage-props';
import { TargetRow } from './target-row';
import { TimerTouchSurface } from './timer-touch-surface';
import { useStopConfirmation } from './use-stop-confirmation';

const INSTRUCTIONS: Record<PerformanceStatus, { tapLabel: string; hint: string }> = {
  ready: { tapLabel: 'Start timer', hint: 'Tap anywhere to start' },
  running: { tapLabel: 'Pause timer', hint: 'Tap to pause · Hold to stop' },
  paused: { tapLabel: 'Resume timer', hint: 'Tap to resume · Hold to stop' },
  stopped: { tapLabel: 'Timer stopped', hint: 'Not saved yet' },
};

export function TimerStage({ setup, onTargetChange, onStarted }: StageProps): ReactNode {
  const performance = useActivePerformance();
  const runCommand = usePerformanceCommand();
  const [isLocked, setIsLocked] = useState(false);
  const status = getPerformanceStatus(performance);
  const { tapLabel, hint } = INSTRUCTIONS[status];
  useStopConfirmation(setup, isLocked);

  function toggleTimer(): void {
    playSelectionFeedback();
    if (status === 'ready') runCommand((controller) => controller.start(setup).then(onStarted));
    if (status === 'running') runCommand((controller) => controller.pause());
    if (status === 'paused') runCommand((controller) => controller.resume());
  }

  function stopTimer(stoppedAtMs: number): void {
    runCommand((controller) => controller.stop(stoppedAtMs));
  }

  return (
    <TimerTouchSurface
      label={tapLabel}
      canStop={status !== 'ready'}
      disabled={isLocked}
      onTap={toggleTimer}
      onStop={stopTimer}
    >
      {(pressProps) => (
        <StageLayout setup={setup} isLocked={isLocked} onLockChange={setIsLocked} jokeListPressProps={pressProps}>
          {performance ? (
            <NextJokeButton performance={performance} />
          ) : (
            <ListGroup>
              <TargetRow targetLengthSec={setup.targetLengthSec} onTargetChange={onTargetChange} />
            </ListGroup>
          )}
          <StageHint text={isLocked ? LOCKED_HINT : hint} />
        </StageLayout>
      )}
    </TimerTouchSurface>
  );
}
