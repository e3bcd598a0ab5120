import { usePathname, useSegments } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const BLOCK_DURATION_MS = 300;

/** Covers the stack while it changes screen, so that a double tap's second tap presses nothing on the new one. */
export function TransitionTouchBlocker(): ReactNode {
  const pathname = usePathname();
  const [rootSegment] = useSegments();
  const screenKey = rootSegment === '(tabs)' ? rootSegment : pathname;
  const [unblockedScreenKey, setUnblockedScreenKey] = useState(screenKey);

  useEffect(() => {
    const timeout = setTimeout(() => setUnblockedScreenKey(screenKey), BLOCK_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [screenKey]);

  if (screenKey === unblockedScreenKey) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
