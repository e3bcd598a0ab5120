import dayjs from 'dayjs';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { formatDuration } from '@/lib/duration';

import { AppText } from './app-text';

const POLL_INTERVAL_MS = 100;

/** Runs while it is mounted, and calls `onTick` at each whole second. */
export function DurationStopwatch({ onTick }: { onTick: (elapsedSec: number) => void }): ReactNode {
  const [elapsedSec, setElapsedSec] = useState(0);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const updateElapsedSec = useEffectEvent((newElapsedSec: number) => {
    if (newElapsedSec <= elapsedSec) return;
    setElapsedSec(newElapsedSec);
    onTick(newElapsedSec);
  });

  useEffect(() => {
    // Reads the clock, because intervals drift and do not run in the background.
    const startTime = dayjs();
    const interval = setInterval(() => updateElapsedSec(dayjs().diff(startTime, 'second')), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  return (
    <View style={styles.stopwatch}>
      <AppText role="timer" variant="digits" isTabular>
        {formatDuration(elapsedSec)}
      </AppText>
      <AppText variant="secondary" color="foregroundMuted" style={styles.hint}>
        Say it out loud. Leave room for laughs.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stopwatch: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.lg },
  hint: { textAlign: 'center' },
});
