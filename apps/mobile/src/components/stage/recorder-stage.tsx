import Circle from 'lucide-react-native/icons/circle';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import { useActivePerformance } from '@/hooks/stage/use-active-performance';
import { useMicrophoneAccess } from '@/hooks/stage/use-microphone-access';
import { usePerformanceCommand } from '@/hooks/stage/use-performance-command';

import { LevelMeter } from './level-meter';
import { MicrophoneDeniedView } from './microphone-denied-view';
import { NextJokeButton } from './next-joke-button';
import { PauseNotice } from './pause-notice';
import { RecorderOptions } from './recorder-options';
import { StageButton } from './stage-button';
import { LOCKED_HINT, StageHint } from './stage-hint';
import { StageLayout } from './stage-layout';
import type { StageProps } from './stage-props';
import { useLeaveRecordingPrompt } from './use-leave-recording-prompt';

const START_FAILURE_MESSAGE = 'Couldn’t start recording. End any call, and check that this device has free space.';

function RecorderControls({ isPaused }: { isPaused: boolean }): ReactNode {
  const runCommand = usePerformanceCommand();

  function togglePause(): void {
    if (isPaused) runCommand((controller) => controller.resume(), START_FAILURE_MESSAGE);
    else runCommand((controller) => controller.pause());
  }

  return (
    <View style={styles.controls}>
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? Circle : Pause}
        isIconFilled
        variant={isPaused ? 'destructive' : 'secondary'}
        onPress={togglePause}
        style={styles.control}
      />
      <Button
        label="Stop"
        icon={Square}
        isIconFilled
        variant="secondary"
        onPress={() => runCommand((controller) => controller.stop(Date.now()))}
        style={styles.control}
      />
    </View>
  );
}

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

  if (performance) {
    const { pauseReason } = performance;
    return (
      <StageLayout {...layoutProps} indicator={pauseReason ? <PauseNotice reason={pauseReason} /> : <LevelMeter />}>
        <NextJokeButton performance={performance} />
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

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.md },
  control: { flex: 1, paddingHorizontal: SPACING.sm },
});
