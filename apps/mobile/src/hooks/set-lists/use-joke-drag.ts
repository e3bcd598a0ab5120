import { Keyboard } from 'react-native';
import type Animated from 'react-native-reanimated';
import { measure, useSharedValue, withTiming, type AnimatedRef, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { JokeSummary } from '@/data/jokes/joke-queries';
import { playDragFeedback } from '@/hooks/ui/haptics';
import { runWithProgress } from '@/hooks/ui/progress';
import type { Point } from '@/lib/set-lists/drag-geometry';

import type { DropTarget } from './use-drop-target';

const FADE_TIMING = { duration: 120 };

/** `x` and `y` are relative to the dragged row; the absolute values are relative to the window. */
interface DragEvent extends Point {
  absoluteX: number;
  absoluteY: number;
}

/** The drag of an available joke into the set. Its functions are worklets, so a drag in progress renders nothing. */
export interface JokeDrag {
  activeJoke: SharedValue<JokeSummary | null>;
  /** The touch, relative to the container of both panes. */
  touchPoint: SharedValue<Point>;
  /** The touch at the start of the drag, relative to its row. */
  touchOffset: SharedValue<Point>;
  previewOpacity: SharedValue<number>;
  startDrag: (joke: JokeSummary, event: DragEvent) => void;
  updateDrag: (event: DragEvent) => void;
  endDrag: (event: { canceled: boolean }) => void;
}

interface JokeDragOptions {
  containerRef: AnimatedRef<Animated.View>;
  dropTarget: DropTarget;
  onDrop: (joke: JokeSummary, index: number) => void;
}

export function useJokeDrag({ containerRef, dropTarget, onDrop }: JokeDragOptions): JokeDrag {
  const { gapIndex, getDropIndex } = dropTarget;
  const activeJoke = useSharedValue<JokeSummary | null>(null);
  const touchPoint = useSharedValue({ x: 0, y: 0 });
  const touchOffset = useSharedValue({ x: 0, y: 0 });
  const previewOpacity = useSharedValue(0);

  function handleDragStart(): void {
    Keyboard.dismiss();
    playDragFeedback();
  }

  function handleDrop(joke: JokeSummary, index: number): void {
    playDragFeedback();
    runWithProgress(() => onDrop(joke, index));
  }

  function updateDrag({ absoluteX, absoluteY }: DragEvent): void {
    'worklet';
    // Measured on each update, because the container moves when the keyboard closes.
    const container = measure(containerRef);
    if (container) touchPoint.set({ x: absoluteX - container.pageX, y: absoluteY - container.pageY });
  }

  function startDrag(joke: JokeSummary, event: DragEvent): void {
    'worklet';
    updateDrag(event);
    touchOffset.set({ x: event.x, y: event.y });
    activeJoke.set(joke);
    previewOpacity.set(withTiming(1, FADE_TIMING));
    scheduleOnRN(handleDragStart);
  }

  function endDrag({ canceled }: { canceled: boolean }): void {
    'worklet';
    const joke = activeJoke.get();
    const index = getDropIndex(touchPoint.get());
    if (joke && index !== null && !canceled) scheduleOnRN(handleDrop, joke, index);

    activeJoke.set(null);
    gapIndex.set(null);
    previewOpacity.set(withTiming(0, FADE_TIMING));
  }

  return { activeJoke, touchPoint, touchOffset, previewOpacity, startDrag, updateDrag, endDrag };
}
