import Circle from 'lucide-react-native/icons/circle';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import { usePerformanceCommand } from '@/hooks/stage/use-performance-command';

export const START_FAILURE_MESSAGE =
  'Couldn’t start recording. End any call, and check that this device has free space.';

export function RecorderControls({ isPaused }: { isPaused: boolean }): ReactNode {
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

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.md },
  control: { flex: 1, paddingHorizontal: SPACING.sm },
});
