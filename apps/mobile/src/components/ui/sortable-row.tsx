import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';

import { FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/ui/use-theme';

import { DragHandle, type DragHandleProps } from './drag-handle';

const FADE_TIMING = { duration: 150 };

interface SortableRowProps<T> extends DragHandleProps {
  item: T;
  draggedIndex: SharedValue<number | null>;
  renderItem: (item: T, dragHandle: ReactNode, index: number) => ReactNode;
}

/** Fades in an elevated surface behind the row while it is dragged, without re-rendering it. */
export function SortableRow<T>({
  item,
  itemLabel,
  index,
  itemCount,
  draggedIndex,
  isTouchActive,
  renderItem,
  onMove,
}: SortableRowProps<T>): ReactNode {
  const styles = useStyles();
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: withTiming(draggedIndex.get() === index ? 1 : 0, FADE_TIMING),
  }));
  const dragHandle = (
    <DragHandle
      itemLabel={itemLabel}
      index={index}
      itemCount={itemCount}
      isTouchActive={isTouchActive}
      onMove={onMove}
    />
  );

  return (
    <View>
      <Animated.View style={[styles.elevatedSurface, opacityStyle]} />
      {renderItem(item, dragHandle, index)}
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
