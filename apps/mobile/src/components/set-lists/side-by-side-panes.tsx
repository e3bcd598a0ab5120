import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { GUTTER, SPACING } from '@/constants/theme';
import type { JokeSummary } from '@/data/jokes/joke-queries';
import { useAppendScroll } from '@/hooks/set-lists/use-append-scroll';
import { useDropTarget } from '@/hooks/set-lists/use-drop-target';
import { useJokeDrag } from '@/hooks/set-lists/use-joke-drag';
import { useAddSetListItem } from '@/hooks/set-lists/use-set-list-items';

import { AvailableJokesPane } from './available-jokes-pane';
import { DropGapIndicator } from './drop-gap';
import type { EditorPaneProps } from './editor-pane-props';
import { JokeDragOverlay } from './joke-drag-overlay';
import { PaneMessage } from './pane-message';
import { SetItemList } from './set-item-list';

interface SideBySidePanesProps extends EditorPaneProps {
  hasHeadings: boolean;
}

/** The wide layout: jokes are dragged from the left pane into the set on the right. */
export function SideBySidePanes({ hasHeadings, ...paneProps }: SideBySidePanesProps): ReactNode {
  const { setList, items, venueHistory } = paneProps;
  const containerRef = useAnimatedRef<Animated.View>();
  const addItem = useAddSetListItem(setList.id);
  const dropTarget = useDropTarget(items.map((item) => item.id));
  const drag = useJokeDrag({ containerRef, dropTarget, onDrop: addItem });
  const appendScroll = useAppendScroll(dropTarget.listRef);

  function handleAdd(joke: JokeSummary, position?: number): void {
    if (position === undefined) appendScroll.requestScroll(joke.id);
    addItem(joke, position);
  }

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
          <AvailableJokesPane {...paneProps} drag={drag} onAdd={handleAdd} />
        </View>
        <View onLayout={dropTarget.handleLayout} style={styles.pane}>
          <DropGapIndicator dropTarget={dropTarget} />
          {items.length === 0 ? (
            <PaneMessage title="Nothing in this set yet" message="Drag a bit here, or tap one to add it." />
          ) : (
            <SetItemList
              setListId={setList.id}
              items={items}
              venueHistory={venueHistory}
              dropTarget={dropTarget}
              appendScroll={appendScroll}
            />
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
