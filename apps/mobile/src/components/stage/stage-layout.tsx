import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type PressableProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_COLUMN_WIDTH, SPACING } from '@/constants/theme';
import { useActivePerformance } from '@/hooks/stage/use-active-performance';
import { useClockTicks } from '@/hooks/stage/use-stage-clock';
import { useStageScale } from '@/hooks/stage/use-stage-scale';
import { getPerformanceStatus, type PerformanceSetup } from '@/lib/stage/active-performance';

import type { LockProps } from './lock-button';
import { StageBorder } from './stage-border';
import { StageClock } from './stage-clock';
import { StageHeader } from './stage-header';
import { StageJokeList } from './stage-joke-list';

interface StageLayoutProps extends LockProps {
  setup: PerformanceSetup;
  /** Displayed below the clock. */
  indicator?: ReactNode;
  /** The joke list scrolls, so its touches cannot reach the view behind the layout. */
  jokeListPressProps?: PressableProps;
  /** The controls. */
  children: ReactNode;
}

/** Fills the window, with the jokes beside the clock in landscape. A touch that misses its controls passes through. */
export function StageLayout({
  setup,
  indicator,
  jokeListPressProps,
  children,
  ...lockProps
}: StageLayoutProps): ReactNode {
  const performance = useActivePerformance();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scale = useStageScale();
  const status = getPerformanceStatus(performance);
  const isLandscape = width > height;
  useClockTicks();

  // Each margin clears both the safe area and StageBorder.
  const gutter = Math.max(GUTTER, SPACING.xl * scale);
  const margins = {
    marginTop: Math.max(top + SPACING.sm, gutter),
    marginBottom: Math.max(bottom + SPACING.sm, gutter),
    marginLeft: left + gutter,
    marginRight: right + gutter,
  };
  const controlSpacing = { gap: SPACING.md * scale, marginTop: SPACING.sm * scale };

  const jokeList = setup.jokes.length > 0 && (
    <StageJokeList
      jokes={setup.jokes}
      currentIndex={(performance?.jokeStartSecs.length ?? 0) - 1}
      isScrollEnabled={!lockProps.isLocked}
      pressProps={jokeListPressProps}
    />
  );

  return (
    <>
      <StageBorder isPaused={status === 'paused'} />
      <View style={[styles.layout, margins]}>
        <View style={[styles.column, { gap: SPACING.sm * scale }]}>
          <StageHeader setup={setup} status={status} {...lockProps} />
          <StageClock
            isAboveJokes={!isLandscape && setup.jokes.length > 0}
            isPaused={status === 'paused'}
            hasCountdown={status !== 'ready' && setup.targetLengthSec !== null}
          />
          {indicator && <View style={styles.centered}>{indicator}</View>}
          {!isLandscape && jokeList}
          <View style={[styles.centered, styles.controls, controlSpacing]}>{children}</View>
        </View>
        {isLandscape && jokeList && <View style={styles.column}>{jokeList}</View>}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layout: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xl,
    pointerEvents: 'box-none',
  },
  column: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  centered: { alignSelf: 'center', width: '100%', maxWidth: MAX_COLUMN_WIDTH, pointerEvents: 'box-none' },
  controls: { flexShrink: 1 },
});
