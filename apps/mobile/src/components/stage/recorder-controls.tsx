import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';
import { usePerformanceCommand } from '@/hooks/stage/use-performance-command';

/** Pause stays mounted while `isPaused`, so that a double tap on it cannot hit Stop. */
export function RecorderControls({ isPaused }: { isPaused: boolean }): ReactNode {
  const runCommand = usePerformanceCommand();
  return (
    <View style={styles.controls}>
      <Button
        label="Pause"
        icon={Pause}
        isIconFilled
        variant="secondary"
        disabled={isPaused}
        onPress={() => runCommand((controller) => controller.pause())}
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
