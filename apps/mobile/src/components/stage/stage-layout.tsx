import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SPACING } from '@/constants/theme';
import type { PerformanceStatus } from '@/lib/active-performance';

import { StageClock } from './stage-clock';
import { StageHeader } from './stage-header';

interface StageLayoutProps {
  status: PerformanceStatus;
  footer: ReactNode;
}

/** Fills the window and keeps the screen awake. A touch that misses its controls reaches the view behind it. */
export function StageLayout({ status, footer }: StageLayoutProps): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View style={[styles.layout, { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left }]}>
      <StageHeader status={status} />
      <StageClock isPaused={status === 'paused'} />
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm, pointerEvents: 'box-none' },
});
