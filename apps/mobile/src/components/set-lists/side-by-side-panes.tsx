import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { GUTTER, SPACING } from '@/constants/theme';
import type { SetListItemSummary } from '@/data/set-lists/set-list-queries';
import { useDropTarget } from '@/hooks/set-lists/use-drop-target';
import { useJokeDrag } from '@/hooks/set-lists/use-joke-drag';
import { useAddSetListItem } from '@/hooks/set-lists/use-set-list-items';

import { AvailableJokesPane } from './available-jokes-pane';
import { DropGapIndicator } from './drop-gap';
import { JokeDragOverlay } from './joke-drag-overlay';
import { PaneMessage } from './pane-message';
import { SetItemList } from './set-item-list';

interface SideBySidePanesProps {
  setListId: string;
  items: SetListItemSummary[];
  hasHeadings: boolean;
}

/** The wide layout: jokes are dragged from the left pane into the set on the right. */
export function SideBySidePanes({ setListId, items, hasHeadings }: SideBySidePanesProps): ReactNode {
  const containerRef = useAnimatedRef<Animated.View>();
  const addItem = useAddSetListItem(setListId);
  const dropTarget = useDropTarget(items.map((item) => item.id));
  const drag = useJokeDrag({ containerRef, dropTarget, onDrop: addItem });

  return (
    <>
      {hasHeadings && (
        <View style={styles.headings}>
          <AppText role="heading" variant="heading" style={styles.heading}>
            Available
          </AppText>
          <AppText role="heading" variant="heading" style={styles.heading}>
            Set
          </AppText>
        </View>
      )}
      <Animated.View ref={containerRef} collapsable={false} style={styles.container}>
        <View style={styles.pane}>
          <AvailableJokesPane setListId={setListId} isSetEmpty={items.length === 0} drag={drag} />
        </View>
        <View onLayout={dropTarget.handleLayout} style={styles.pane}>
          <DropGapIndicator dropTarget={dropTarget} />
          {items.length === 0 ? (
            <PaneMessage title="Nothing in this set yet" message="Drag a bit here, or tap one to add it." />
          ) : (
            <SetItemList setListId={setListId} items={items} dropTarget={dropTarget} />
          )}
        </View>
        <JokeDragOverlay drag={drag} dropTarget={dropTarget} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  headings: { flexDirection: 'row' },
  heading: { flex: 1, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  container: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1, overflow: 'hidden' },
});
