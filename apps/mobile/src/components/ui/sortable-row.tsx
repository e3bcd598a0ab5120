import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { useReorderableDragEnd, useReorderableDragStart } from 'react-native-reorderable-list';

import { FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/ui/use-theme';

const FADE_TIMING = { duration: 150 };

/** Fades in an elevated surface behind the row while it is dragged, without re-rendering it. */
export function SortableRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(0);

  useReorderableDragStart(() => {
    'worklet';
    opacity.set(withTiming(1, FADE_TIMING));
  });
  useReorderableDragEnd(() => {
    'worklet';
    opacity.set(withTiming(0, FADE_TIMING));
  });

  return (
    <View>
      <Animated.View style={[styles.elevatedSurface, { opacity }]} />
      {children}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  elevatedSurface: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SPACING.sm,
    right: SPACING.sm,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceElevated,
    boxShadow: FLOATING_SHADOW,
  },
}));
