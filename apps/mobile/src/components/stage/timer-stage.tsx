import type { Show } from '@setlight/schema';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { useActivePerformance } from '@/hooks/stage/use-active-performance';
import { usePerformanceCommand } from '@/hooks/stage/use-performance-command';
import { playSelectionFeedback } from '@/hooks/ui/haptics';
import { getPerformanceStatus, type PerformanceStatus } from '@/lib/active-performance';

import { StageLayout } from './stage-layout';
import { TimerTouchSurface } from './timer-touch-surface';
import { useStopConfirmation } from './use-stop-confirmation';

// Larger footer text would leave no room for the digits in landscape.
const MAX_FOOTER_FONT_SCALE = 2;

const INSTRUCTIONS: Record<PerformanceStatus, { tapLabel: string; hint: string }> = {
  ready: { tapLabel: 'Start timer', hint: 'Tap anywhere to start' },
  running: { tapLabel: 'Pause timer', hint: 'Tap to pause · Hold to stop' },
  paused: { tapLabel: 'Resume timer', hint: 'Tap to resume · Hold to stop' },
  stopped: { tapLabel: 'Timer stopped', hint: 'Not saved yet' },
};

export function TimerStage({ show }: { show: Show }): ReactNode {
  const status = getPerformanceStatus(useActivePerformance());
  const runCommand = usePerformanceCommand();
  const { tapLabel, hint } = INSTRUCTIONS[status];
  useStopConfirmation(show);

  function toggleTimer(): void {
    playSelectionFeedback();
    if (status === 'ready') runCommand((controller) => controller.start(show.id));
    if (status === 'running') runCommand((controller) => controller.pause());
    if (status === 'paused') runCommand((controller) => controller.resume());
  }

  function stopTimer(stoppedAtMs: number): void {
    runCommand((controller) => controller.stop(stoppedAtMs));
  }

  const footer = (
    <View style={styles.footer}>
      <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE} style={styles.text}>
        {show.venueName}
      </AppText>
      <AppText color="foregroundMuted" maxFontSizeMultiplier={MAX_FOOTER_FONT_SCALE} style={styles.text}>
        {hint}
      </AppText>
    </View>
  );

  return (
    <TimerTouchSurface label={tapLabel} canStop={status !== 'ready'} onTap={toggleTimer} onStop={stopTimer}>
      <StageLayout status={status} footer={footer} />
    </TimerTouchSurface>
  );
}

const styles = StyleSheet.create({
  footer: { paddingBottom: SPACING.sm, pointerEvents: 'none' },
  text: { textAlign: 'center' },
});
