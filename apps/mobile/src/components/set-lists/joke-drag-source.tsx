import type { ReactNode } from 'react';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  type PanGestureActiveEvent,
} from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { JokeSummary } from '@/data/jokes/joke-queries';
import type { JokeDrag } from '@/hooks/set-lists/use-joke-drag';

const ACTIVATION_DISTANCE = 8;
const LONG_PRESS_DURATION_MS = 350;
const SOURCE_ROW_OPACITY = 0.3;

interface JokeDragSourceProps {
  joke: JokeSummary;
  drag: JokeDrag;
  children: ReactNode;
}

/** Starts a drag on a movement towards the set, or on a long press. A vertical movement scrolls the list. */
export function JokeDragSource({ joke, drag, children }: JokeDragSourceProps): ReactNode {
  const { activeJoke, startDrag, updateDrag, endDrag } = drag;

  function handleActivate(event: PanGestureActiveEvent): void {
    'worklet';
    startDrag(joke, event);
  }

  const horizontalPan = usePanGesture({
    activeOffsetX: ACTIVATION_DISTANCE,
    onActivate: handleActivate,
    onUpdate: updateDrag,
    onDeactivate: endDrag,
  });
  const longPressPan = usePanGesture({
    activateAfterLongPress: LONG_PRESS_DURATION_MS,
    onActivate: handleActivate,
    onUpdate: updateDrag,
    onDeactivate: endDrag,
  });
  const gesture = useCompetingGestures(horizontalPan, longPressPan);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: activeJoke.get()?.id === joke.id ? SOURCE_ROW_OPACITY : 1 }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={opacityStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
