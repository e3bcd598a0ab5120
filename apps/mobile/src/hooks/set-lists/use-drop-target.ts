import type { FlatList, LayoutChangeEvent } from 'react-native';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useDerivedValue,
  useSharedValue,
  type AnimatedRef,
  type DerivedValue,
  type ScrollHandlerProcessed,
  type SharedValue,
} from 'react-native-reanimated';

import { useScrollBottomPadding } from '@/hooks/ui/use-scroll-bottom-padding';
import {
  containsPoint,
  getAutoScrollVelocity,
  getInsertionIndex,
  getRowOffset,
  type Point,
  type Rectangle,
} from '@/lib/set-lists/drag-geometry';

/** Also the estimated height of a row that the list has not rendered yet. */
export const DROP_GAP_HEIGHT = 64;

/** The set's list as the target of a drag. Points are relative to the parent of the view that gets `handleLayout`. */
export interface DropTarget {
  listRef: AnimatedRef<FlatList>;
  /** The list's bottom padding, which includes room for the gap. */
  paddingBottom: number;
  scrollOffset: SharedValue<number>;
  rowHeights: DerivedValue<number[]>;
  /** The index at which the gap is open, or null. */
  gapIndex: SharedValue<number | null>;
  handleLayout: (event: LayoutChangeEvent) => void;
  handleScroll: ScrollHandlerProcessed;
  setRowHeight: (itemId: string, height: number) => void;
  /** A worklet. Returns null if `point` is outside the list. */
  getDropIndex: (point: Point) => number | null;
  /** A worklet. Scrolls by one frame's distance if `point` is near the top or bottom edge. */
  applyAutoScroll: (point: Point, frameDurationMs: number) => void;
}

export function useDropTarget(itemIds: string[]): DropTarget {
  const paddingBottom = useScrollBottomPadding() + DROP_GAP_HEIGHT;
  const listRef = useAnimatedRef<FlatList>();
  const viewport = useSharedValue<Rectangle>({ x: 0, y: 0, width: 0, height: 0 });
  const scrollOffset = useSharedValue(0);
  const gapIndex = useSharedValue<number | null>(null);
  const heightsByItemId = useSharedValue<Record<string, number>>({});
  const rowHeights = useDerivedValue(() => itemIds.map((id) => heightsByItemId.get()[id] ?? DROP_GAP_HEIGHT));
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  function handleLayout(event: LayoutChangeEvent): void {
    viewport.set(event.nativeEvent.layout);
  }

  function setRowHeight(itemId: string, height: number): void {
    heightsByItemId.modify((heights) => {
      'worklet';
      return { ...heights, [itemId]: height };
    });
  }

  function getDropIndex(point: Point): number | null {
    'worklet';
    if (!containsPoint(viewport.get(), point)) return null;
    return getInsertionIndex(rowHeights.get(), point.y - viewport.get().y + scrollOffset.get());
  }

  function applyAutoScroll(point: Point, frameDurationMs: number): void {
    'worklet';
    if (!containsPoint(viewport.get(), point)) return;
    const { y, height } = viewport.get();
    const contentHeight = getRowOffset(rowHeights.get(), rowHeights.get().length) + paddingBottom;
    const distance = getAutoScrollVelocity(point.y - y, height) * frameDurationMs;
    if (distance === 0 || contentHeight <= height) return;

    scrollOffset.set(clamp(scrollOffset.get() + distance, 0, contentHeight - height));
    scrollTo(listRef, 0, scrollOffset.get(), false);
  }

  return {
    listRef,
    paddingBottom,
    scrollOffset,
    rowHeights,
    gapIndex,
    handleLayout,
    handleScroll,
    setRowHeight,
    getDropIndex,
    applyAutoScroll,
  };
}
