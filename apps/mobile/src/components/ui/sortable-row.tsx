import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/ui/use-theme';

const FADE_TIMING = { duration: 150 };

interface SortableRowProps {
  index: number;
  draggedIndex: SharedValue<number | null>;
  children: ReactNode;
}

/** Fades in an elevated surface behind the row while it is dragged, without re-rendering it. */
export function SortableRow({ index, draggedIndex, children }: SortableRowProps): ReactNode {
  const styles = useStyles();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(draggedIndex.get() === index ? 1 : 0, FADE_TIMING),
  }));

  return (
    <View>
      <Animated.View style={[styles.elevatedSurface, opacityStyle]} />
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
