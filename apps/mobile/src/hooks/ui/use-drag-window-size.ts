import { useState } from 'react';
import {
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useSharedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// The visible screen and two on each side.
const BASE_WINDOW_SIZE = 5;

interface DragWindowSize {
  /** FlatList's `windowSize`. */
  windowSize: number;
  handleScroll: ScrollHandlerProcessed;
  /** A worklet. Call it when a drag starts, and once the dropped row has its new index. */
  resetWindowSize: () => void;
}

/** A dragged row that leaves the list's window is unmounted, so the window grows by as much as a drag scrolls. */
export function useDragWindowSize(draggedIndex: SharedValue<number | null>): DragWindowSize {
  const [windowSize, setWindowSize] = useState(BASE_WINDOW_SIZE);
  const scrollOffset = useSharedValue(0);
  const dragStartOffset = useSharedValue(0);
  const scrolledScreenCount = useSharedValue(0);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset, layoutMeasurement }) => {
    scrollOffset.set(contentOffset.y);
    if (draggedIndex.get() === null) return;
    scrolledScreenCount.set(Math.ceil(Math.abs(contentOffset.y - dragStartOffset.get()) / layoutMeasurement.height));
  });

  useAnimatedReaction(
    () => BASE_WINDOW_SIZE + 2 * scrolledScreenCount.get(),
    (newWindowSize) => scheduleOnRN(setWindowSize, newWindowSize),
  );

  function resetWindowSize(): void {
    'worklet';
    dragStartOffset.set(scrollOffset.get());
    scrolledScreenCount.set(0);
  }

  return { windowSize, handleScroll, resetWindowSize };
}
