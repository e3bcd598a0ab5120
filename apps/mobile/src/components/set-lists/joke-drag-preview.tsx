import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle, useFrameCallback } from 'react-native-reanimated';

import { JokeRowContent } from '@/components/jokes/joke-row-content';
import { FLOATING_SHADOW, GUTTER, RADIUS, SPACING } from '@/constants/theme';
import type { JokeSummary } from '@/data/jokes/joke-queries';
import type { DropTarget } from '@/hooks/set-lists/use-drop-target';
import type { JokeDrag } from '@/hooks/set-lists/use-joke-drag';
import { createStylesHook } from '@/hooks/ui/use-theme';

interface JokeDragPreviewProps {
  joke: JokeSummary;
  drag: JokeDrag;
  dropTarget: DropTarget;
}

/** The copy of a row that follows the touch. It is mounted only during a drag. */
export function JokeDragPreview({ joke, drag, dropTarget }: JokeDragPreviewProps): ReactNode {
  const styles = useStyles();
  const { activeJoke, touchPoint, touchOffset, previewOpacity } = drag;
  const { gapIndex, getDropIndex, applyAutoScroll } = dropTarget;

  // Runs on each frame, not each touch event, because the set scrolls under a touch that rests near an edge.
  useFrameCallback(({ timeSincePreviousFrame }) => {
    if (!activeJoke.get()) return;
    applyAutoScroll(touchPoint.get(), timeSincePreviousFrame ?? 0);
    gapIndex.set(getDropIndex(touchPoint.get()));
  });

  const positionStyle = useAnimatedStyle(() => ({
    opacity: previewOpacity.get(),
    transform: [
      { translateX: touchPoint.get().x - touchOffset.get().x },
      { translateY: touchPoint.get().y - touchOffset.get().y },
      { scale: 1.03 },
    ],
  }));

  return (
    <Animated.View aria-hidden style={[styles.preview, positionStyle]}>
      <JokeRowContent joke={joke} />
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  preview: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '45%',
    flexDirection: 'row',
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceElevated,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
}));
