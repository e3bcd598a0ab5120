import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useStageScale } from '@/hooks/stage/use-stage-scale';
import type { Size } from '@/lib/stage/digit-layout';

import { Countdown } from './countdown';
import { ElapsedDigits } from './elapsed-digits';

const MIN_DIGITS_HEIGHT = 56;
const MIN_DIGITS_HEIGHT_ABOVE_JOKES = 100;
const COUNTDOWN_HEIGHT = 42;
// The remainder is padding around the digits.
const DIGITS_FILL_RATIO = 0.9;

interface StageClockProps {
  isPaused: boolean;
  hasCountdown: boolean;
  /** Raises the minimum height, because a joke list below can fill the rest. */
  isAboveJokes: boolean;
}

/** Fills the free space with the elapsed time and the countdown. */
export function StageClock({ isPaused, hasCountdown, isAboveJokes }: StageClockProps): ReactNode {
  const windowSize = useWindowDimensions();
  const scale = useStageScale();
  const [measuredSize, setMeasuredSize] = useState<Size | null>(null);
  const { width, height } = measuredSize ?? windowSize;
  const countdownHeight = hasCountdown ? COUNTDOWN_HEIGHT * scale : 0;
  const digitBounds = { width: width * DIGITS_FILL_RATIO, height: (height - countdownHeight) * DIGITS_FILL_RATIO };
  const minHeight = (isAboveJokes ? MIN_DIGITS_HEIGHT_ABOVE_JOKES : MIN_DIGITS_HEIGHT) * scale + countdownHeight;

  return (
    <View
      onLayout={(event) => setMeasuredSize(event.nativeEvent.layout)}
      style={[styles.clock, { flexBasis: minHeight }, measuredSize === null && styles.unmeasured]}
    >
      <ElapsedDigits bounds={digitBounds} isDimmed={isPaused} />
      {hasCountdown && <Countdown height={countdownHeight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { flexGrow: 1, justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' },
  unmeasured: { opacity: 0 },
});
