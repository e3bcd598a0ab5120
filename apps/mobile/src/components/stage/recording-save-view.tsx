import { router, usePreventRemove } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { TextButton } from '@/components/ui/text-button';
import { RADIUS } from '@/constants/theme';
import { usePerformanceCommand } from '@/hooks/stage/use-performance-command';
import { useRecordingSave } from '@/hooks/stage/use-recorder';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { createStylesHook } from '@/hooks/ui/use-theme';

import { DiscardRecordingDialog } from './discard-recording-dialog';
import { StagePage } from './stage-page';

/** Saves the stopped recording. A postponed save is retried when the recorder next opens, or at the next launch. */
export function RecordingSaveView({ onPostpone }: { onPostpone: () => void }): ReactNode {
  const styles = useStyles();
  const { progress, hasFailed, retrySave } = useRecordingSave();
  const runCommand = usePerformanceCommand();
  const openSheet = useOpenSheet();
  const percent = Math.round(progress * 100);
  usePreventRemove(!hasFailed);

  function confirmDiscard(): void {
    openSheet(
      <DiscardRecordingDialog onConfirm={() => runCommand((controller) => controller.discardUnsavedRecording())} />,
    );
  }

  if (hasFailed) {
    return (
      <StagePage onClose={onPostpone}>
        <EmptyState
          icon={HardDrive}
          title="Couldn’t finish saving"
          message="Your audio is still on this device. Free up some space, then try again."
        >
          <Button label="Try again" onPress={retrySave} />
          <Button
            label="Use the timer for now"
            variant="secondary"
            onPress={() => router.setParams({ mode: 'timer' })}
          />
          <TextButton label="Discard this recording" color="error" onPress={confirmDiscard} />
        </EmptyState>
      </StagePage>
    );
  }
  return (
    <Screen>
      <EmptyState icon={AudioLines} title="Saving your recording" message="A long set takes a moment.">
        <View
          role="progressbar"
          aria-label="Saving"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          accessible
          style={styles.track}
        >
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      </EmptyState>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { overflow: 'hidden', borderRadius: RADIUS.capsule, backgroundColor: colors.surfaceActive },
  fill: { height: 8, backgroundColor: colors.primary },
}));
