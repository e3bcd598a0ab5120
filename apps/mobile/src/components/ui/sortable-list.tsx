import { useLayoutEffect, useRef, useState, type ReactNode, type Ref } from 'react';
import type { FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useComposedEventHandler, useSharedValue } from 'react-native-reanimated';
import ReorderableList, { type ReorderableListProps } from 'react-native-reorderable-list';

import { playDragFeedback } from '@/hooks/ui/haptics';
import { runWithProgress } from '@/hooks/ui/progress';
import { useDragWindowSize } from '@/hooks/ui/use-drag-window-size';
import { useReportInteraction } from '@/hooks/ui/use-user-activity';
import type { MoveRequest } from '@/lib/ordering';

import { SortableRow } from './sortable-row';

const DRAGGED_ROW_ANIMATIONS = { opacity: 1, transform: [{ scale: 1.03 }] };
// The pan cancels taps and swipes when it activates, so it needs as much movement as a scroll does.
const DRAG_ACTIVATION_DISTANCE = 10;
// Small batches keep the list responsive while it fills its window.
const ROWS_PER_BATCH = 3;

interface SortableListProps<T> extends Omit<ReorderableListProps<T>, 'data' | 'renderItem' | 'onReorder'> {
  ref?: Ref<FlatList<T>>;
  items: T[];
  /** Names an item in the accessible label of its drag handle. */
  getItemLabel: (item: T) => string;
  /** Must include `dragHandle` in the row. */
  renderItem: (item: T, dragHandle: ReactNode, index: number) => ReactNode;
  onMove: (request: MoveRequest) => void;
}

/** A virtualized list whose rows are reordered by their drag handles or by screen-reader actions. */
export function SortableList<T extends { id: string }>({
  items,
  getItemLabel,
  renderItem,
  onMove,
  onScroll,
  ...listProps
}: SortableListProps<T>): ReactNode {
  const draggedIndex = useSharedValue<number | null>(null);
  const isTouchActive = useSharedValue(false);
  // Activates on vertical movement only, which leaves horizontal swipes to the rows and the navigator.
  const [panGesture] = useState(() =>
    Gesture.Pan()
      .activeOffsetY([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
      .onTouchesDown(() => isTouchActive.set(true))
      .onTouchesUp(() => isTouchActive.set(false))
      .onTouchesCancelled(() => isTouchActive.set(false)),
  );

  const { windowSize, handleScroll, resetWindowSize } = useDragWindowSize(draggedIndex);
  const composedScrollHandler = useComposedEventHandler([handleScroll, onScroll ?? null]);

  useReportInteraction(true);

  // Read through a ref, so that a change to `items` re-renders only the rows that it affects.
  const itemsRef = useRef(items);
  useLayoutEffect(() => {
    itemsRef.current = items;
  });
  const itemCount = items.length;

  function handleDragStart({ index }: { index: number }): void {
    'worklet';
    draggedIndex.set(index);
    resetWindowSize();
  }

  function handleDragEnd(): void {
    'worklet';
    draggedIndex.set(null);
  }

  function moveByIndex(fromIndex: number, toIndex: number): void {
    const item = itemsRef.current[fromIndex];
    const targetItem = itemsRef.current[toIndex];
    if (!item || !targetItem || item === targetItem) return;
    playDragFeedback();
    runWithProgress(() => {
      onMove({ id: item.id, targetId: targetItem.id });
      resetWindowSize();
    });
  }

  return (
    <ReorderableList
      keyboardShouldPersistTaps="handled"
      windowSize={windowSize}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      // Without it, FlatList re-renders every row whenever it renders.
      strictMode
      {...listProps}
      data={items}
      keyExtractor={(item) => item.id}
      // @ts-expect-error -- The list takes a Gesture.Pan() builder, whose type gesture-handler 3 renamed.
      panGesture={panGesture}
      cellAnimations={DRAGGED_ROW_ANIMATIONS}
      onScroll={composedScrollHandler}
      onDragStart={handleDragStart}
      onDragEnd={handleDragEnd}
      onReorder={({ from, to }) => moveByIndex(from, to)}
      renderItem={({ item, index }) => (
        <SortableRow
          item={item}
          itemLabel={getItemLabel(item)}
          index={index}
          itemCount={itemCount}
          draggedIndex={draggedIndex}
          isTouchActive={isTouchActive}
          renderItem={renderItem}
          onMove={moveByIndex}
        />
      )}
    />
  );
}
