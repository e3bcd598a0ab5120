import { useState, type ReactNode } from 'react';
import Animated, { useAnimatedReaction, useAnimatedStyle, useFrameCallback } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { JokeRowContent } from '@/components/jokes/joke-row-content';
import { FLOATING_SHADOW, GUTTER, RADIUS, SPACING } from '@/constants/theme';
import type { JokeSummary } from '@/data/jokes/joke-queries';
import type { DropTarget } from '@/hooks/set-lists/use-drop-target';
import type { JokeDrag } from '@/hooks/set-lists/use-joke-drag';
import { createStylesHook } from '@/hooks/ui/use-theme';

interface JokeDragOverlayProps {
  drag: JokeDrag;
  dropTarget: DropTarget;
}

/** Mounts the preview during a drag. The state is held here, so that a drag re-renders neither pane. */
export function JokeDragOverlay({ drag, dropTarget }: JokeDragOverlayProps): ReactNode {
  const { activeJoke, previewOpacity } = drag;
  const [joke, setJoke] = useState<JokeSummary | null>(null);

  useAnimatedReaction(
    () => ({ currentJoke: activeJoke.get(), isVisible: previewOpacity.get() > 0 }),
    ({ currentJoke, isVisible }, previous) => {
      if (currentJoke && !previous?.currentJoke) scheduleOnRN(setJoke, currentJoke);
      if (!currentJoke && !isVisible && previous) scheduleOnRN(setJoke, null);
    },
  );

  return joke && <JokeDragPreview joke={joke} drag={drag} dropTarget={dropTarget} />;
}

function JokeDragPreview({ joke, drag, dropTarget }: JokeDragOverlayProps & { joke: JokeSummary }): ReactNode {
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
