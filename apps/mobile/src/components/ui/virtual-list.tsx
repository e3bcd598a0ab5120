import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useScrollToTop } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useScrollBottomPadding } from '@/hooks/ui/use-scroll-bottom-padding';
import { INITIAL_ROW_LIMIT } from '@/lib/row-limit';

const PRELOADED_SCREEN_COUNT = 3;

type VirtualListProps<T> = LegendListProps<T> & {
  /** The list returns to its first row when this value changes, as it should for a new search. */
  scrollResetKey?: string;
  /** Called near the end of `data` that `INITIAL_ROW_LIMIT` may have truncated. */
  onRowLimitReached?: () => void;
};

/** A long list that fills its parent. Rows are recycled, so they must hold no state of their own. */
export function VirtualList<T extends { id: string }>({
  scrollResetKey,
  onRowLimitReached,
  ...props
}: VirtualListProps<T>): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  const previousResetKeyRef = useRef(scrollResetKey);
  const paddingBottom = useScrollBottomPadding();
  const rowCount = props.data?.length ?? 0;
  useScrollToTop(listRef);

  useEffect(() => {
    if (scrollResetKey === previousResetKeyRef.current) return;
    previousResetKeyRef.current = scrollResetKey;
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <LegendList
      ref={listRef}
      keyExtractor={(item) => item.id}
      recycleItems
      showImmediately
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={rowCount >= INITIAL_ROW_LIMIT ? onRowLimitReached : undefined}
      onEndReachedThreshold={PRELOADED_SCREEN_COUNT}
      style={styles.list}
      contentContainerStyle={{ paddingBottom }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
