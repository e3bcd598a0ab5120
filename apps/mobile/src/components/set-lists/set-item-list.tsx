import type { ReactNode } from 'react';
import { LinearTransition } from 'react-native-reanimated';

import { SortableList } from '@/components/ui/sortable-list';
import type { SetListItemSummary } from '@/data/set-lists/set-list-queries';
import type { VenueHistory } from '@/data/venues/venue-history';
import type { AppendScroll } from '@/hooks/set-lists/use-append-scroll';
import type { DropTarget } from '@/hooks/set-lists/use-drop-target';
import { useMoveSetListItem, useRemoveSetListItem } from '@/hooks/set-lists/use-set-list-items';
import { useScrollBottomPadding } from '@/hooks/ui/use-scroll-bottom-padding';
import { addStartTimes } from '@/lib/set-lists/set-length';

import { DropTargetRow, ROW_SHIFT_DURATION_MS } from './drop-gap';
import { SetItemRow } from './set-item-row';

const ROW_TRANSITION = LinearTransition.duration(ROW_SHIFT_DURATION_MS);

interface SetItemListProps {
  setListId: string;
  items: SetListItemSummary[];
  venueHistory: VenueHistory;
  /** Present when jokes can be dragged into the list. */
  dropTarget?: DropTarget;
  appendScroll?: AppendScroll;
}

export function SetItemList({ setListId, items, venueHistory, dropTarget, appendScroll }: SetItemListProps): ReactNode {
  const moveItem = useMoveSetListItem(setListId);
  const removeItem = useRemoveSetListItem(setListId);
  const paddingBottom = useScrollBottomPadding();

  return (
    <SortableList
      {...appendScroll?.listProps}
      ref={dropTarget?.listRef}
      items={addStartTimes(items)}
      getItemLabel={(item) => item.title}
      itemLayoutAnimation={ROW_TRANSITION}
      contentContainerStyle={{ paddingBottom: dropTarget?.paddingBottom ?? paddingBottom }}
      onScroll={dropTarget?.handleScroll}
      onMove={moveItem}
      renderItem={(item, dragHandle, index) => {
        const row = (
          <SetItemRow
            item={item}
            index={index}
            lastPerformedAt={venueHistory[item.jokeId]}
            dragHandle={dragHandle}
            onRemove={removeItem}
          />
        );
        if (!dropTarget) return row;
        return (
          <DropTargetRow dropTarget={dropTarget} itemId={item.id} index={index}>
            {row}
          </DropTargetRow>
        );
      }}
    />
  );
}
