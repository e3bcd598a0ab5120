import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Size } from '@/lib/digit-layout';

import { ElapsedDigits } from './elapsed-digits';
import { PausedBanner } from './paused-banner';

const BANNER_HEIGHT_PER_WIDTH = 0.24;
const BANNER_HEIGHT_PER_HEIGHT = 0.3;

/** Fills the free space with the elapsed time. The digits move for the Paused banner only if it has no room. */
export function StageClock({ isPaused }: { isPaused: boolean }): ReactNode {
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const { width, height } = measuredSize ?? windowSize;
  const bannerHeight = isPaused ? Math.min(width * BANNER_HEIGHT_PER_WIDTH, height * BANNER_HEIGHT_PER_HEIGHT) : 0;

  return (
    <View
      onLayout={(event) => setMeasuredSize(event.nativeEvent.layout)}
      style={[styles.clock, measuredSize === null && styles.unmeasured]}
    >
      <View style={[styles.spacer, { minHeight: bannerHeight }]}>
        {isPaused && <PausedBanner height={bannerHeight} />}
      </View>
      <ElapsedDigits bounds={{ width, height: height - bannerHeight }} isDimmed={isPaused} />
      <View style={styles.spacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
  unmeasured: { opacity: 0 },
  spacer: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
