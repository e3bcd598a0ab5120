import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { getTintColor, GUTTER, RADIUS, SPACING } from '@/constants/theme';
import { DROP_GAP_HEIGHT, type DropTarget } from '@/hooks/set-lists/use-drop-target';
import { createStylesHook } from '@/hooks/ui/use-theme';
import { getRowOffset } from '@/lib/set-lists/drag-geometry';

/** Shared by the gap and the rows' layout transition, so that their opposite movements cancel after a drop. */
export const ROW_SHIFT_DURATION_MS = 200;

/** Outlines the position at which the dragged joke will be inserted. */
export function DropGapIndicator({ dropTarget }: { dropTarget: DropTarget }): ReactNode {
  const styles = useStyles();
  const { gapIndex, rowHeights, scrollOffset } = dropTarget;
  const positionStyle = useAnimatedStyle(() => ({
    opacity: gapIndex.get() === null ? 0 : 1,
    transform: [{ translateY: getRowOffset(rowHeights.get(), gapIndex.get() ?? 0) - scrollOffset.get() }],
  }));
  return <Animated.View style={[styles.indicator, positionStyle]} />;
}

interface DropTargetRowProps {
  dropTarget: DropTarget;
  itemId: string;
  index: number;
  children: ReactNode;
}

/** Reports its height to `dropTarget`, and moves down while the gap is above it. */
export function DropTargetRow({ dropTarget, itemId, index, children }: DropTargetRowProps): ReactNode {
  const { gapIndex, setRowHeight } = dropTarget;
  const offset = useDerivedValue(() => (index >= (gapIndex.get() ?? Infinity) ? DROP_GAP_HEIGHT : 0));
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offset.get(), { duration: ROW_SHIFT_DURATION_MS }) }],
  }));
  return (
    <Animated.View onLayout={(event) => setRowHeight(itemId, event.nativeEvent.layout.height)} style={offsetStyle}>
      {children}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  indicator: {
    position: 'absolute',
    top: SPACING.xs,
    left: GUTTER,
    right: GUTTER,
    height: DROP_GAP_HEIGHT - 2 * SPACING.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS.input,
    borderColor: colors.primary,
    backgroundColor: getTintColor(colors.primary),
  },
}));
