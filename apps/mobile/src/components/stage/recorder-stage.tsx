import Circle from 'lucide-react-native/icons/circle';
import { useState, type ReactNode } from 'react';

import { useActivePerformance } from '@/hooks/stage/use-active-performance';
import { useMicrophoneAccess } from '@/hooks/stage/use-microphone-access';
import { usePerformanceCommand } from '@/hooks/stage/use-performance-command';

import { LevelMeter } from './level-meter';
import { MicrophoneDeniedView } from './microphone-denied-view';
import { NextJokeButton } from './next-joke-button';
import { PauseNotice } from './pause-notice';
import { RecorderControls } from './recorder-controls';
import { RecorderOptions } from './recorder-options';
import { StageButton } from './stage-button';
import { LOCKED_HINT, StageHint } from './stage-hint';
import { StageLayout } from './stage-layout';
import type { StageProps } from './stage-props';
import { useLeaveRecordingPrompt } from './use-leave-recording-prompt';

const START_FAILURE_MESSAGE = 'Couldn’t start recording. End any call, and check that this device has free space.';

export function RecorderStage({ setup, onTargetChange, onStarted }: StageProps): ReactNode {
  const performance = useActivePerformance();
  const microphoneAccess = useMicrophoneAccess();
  const runCommand = usePerformanceCommand();
  const [isLocked, setIsLocked] = useState(false);
  const layoutProps = { setup, isLocked, onLockChange: setIsLocked };
  useLeaveRecordingPrompt(isLocked);

  function startRecording(): void {
    runCommand((controller) => controller.start(setup).then(onStarted), START_FAILURE_MESSAGE);
  }

  function resumeRecording(): void {
    runCommand((controller) => controller.resume(), START_FAILURE_MESSAGE);
  }

  if (performance) {
    const { pauseReason } = performance;
    return (
      <StageLayout {...layoutProps} indicator={pauseReason ? <PauseNotice reason={pauseReason} /> : <LevelMeter />}>
        {pauseReason ? (
          <StageButton label="Resume" icon={Circle} fill="error" onPress={resumeRecording} />
        ) : (
          <NextJokeButton performance={performance} />
        )}
        {isLocked ? <StageHint text={LOCKED_HINT} /> : <RecorderControls isPaused={pauseReason !== null} />}
      </StageLayout>
    );
  }
  if (microphoneAccess === 'denied') return <MicrophoneDeniedView />;
  // The hint keeps Start clear of the position of Pause and Stop, which a double tap would otherwise hit.
  return (
    <StageLayout {...layoutProps}>
      <RecorderOptions targetLengthSec={setup.targetLengthSec} onTargetChange={onTargetChange} />
      <StageButton
        label="Start"
        icon={Circle}
        fill="error"
        disabled={microphoneAccess === 'pending'}
        onPress={startRecording}
      />
      <StageHint text="Start before you’re called up." />
    </StageLayout>
  );
}
