import dayjs from 'dayjs';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
    <AppText role="timer" variant="digits" isTabular style={styles.digits}>
      {formatDuration(elapsedSec)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  digits: { textAlign: 'center' },
});
