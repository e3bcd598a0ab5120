import { LegendList, type LegendListProps } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useScrollBottomPadding } from '@/hooks/ui/use-scroll-bottom-padding';

/** A long list that fills its parent. Rows are recycled, so they must hold no state of their own. */
export function VirtualList<T extends { id: string }>(props: LegendListProps<T>): ReactNode {
  const paddingBottom = useScrollBottomPadding();
  return (
    <LegendList
      keyExtractor={(item) => item.id}
      recycleItems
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
