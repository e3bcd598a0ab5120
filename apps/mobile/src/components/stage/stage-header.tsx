import type { LucideIcon } from 'lucide-react-native';
import Square from 'lucide-react-native/icons/square';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import type { PerformanceStatus } from '@/lib/active-performance';

const STATUS_INDICATORS: Record<PerformanceStatus, { icon: LucideIcon; label: string } | null> = {
  ready: { icon: Timer, label: 'Ready' },
  running: { icon: Timer, label: 'Timing' },
  // PausedBanner replaces the indicator.
  paused: null,
  stopped: { icon: Square, label: 'Stopped' },
};

export function StageHeader({ status }: { status: PerformanceStatus }): ReactNode {
  const { goBack } = useScreenNavigation();
  const indicator = STATUS_INDICATORS[status];
  return (
    <View style={styles.header}>
      <IconButton icon={X} label="Close" onPress={goBack} />
      {indicator && (
        <View style={styles.status}>
          <Icon icon={indicator.icon} />
          <AppText role="heading" variant="bodyStrong">
            {indicator.label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: MIN_TOUCH_TARGET, pointerEvents: 'box-none' },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    pointerEvents: 'none',
  },
});
