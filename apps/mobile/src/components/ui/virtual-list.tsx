import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useScrollBottomPadding } from '@/hooks/ui/use-scroll-bottom-padding';

type VirtualListProps<T> = LegendListProps<T> & {
  /** The list returns to its first row when this value changes, as it should for a new search. */
  scrollResetKey?: string;
};

/** A long list that fills its parent. Rows are recycled, so they must hold no state of their own. */
export function VirtualList<T extends { id: string }>({ scrollResetKey, ...props }: VirtualListProps<T>): ReactNode {
  const listRef = useRef<LegendListRef>(null);
  const previousResetKeyRef = useRef(scrollResetKey);
  const paddingBottom = useScrollBottomPadding();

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
      style={styles.list}
      contentContainerStyle={{ paddingBottom }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
