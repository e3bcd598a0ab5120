import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState, type ReactNode } from 'react';

import { SortableTabHeader } from '@/components/navigation/sortable-tab-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { SortableList } from '@/components/ui/sortable-list';
import { VirtualList } from '@/components/ui/virtual-list';
import type { SetListSummary } from '@/data/set-lists/set-list-queries';
import { useRowLimit } from '@/hooks/database/use-row-limit';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useCreateSetList, useMoveSetList, useSetListSummaries } from '@/hooks/set-lists/use-set-lists';
import { useScrollBottomPadding } from '@/hooks/ui/use-scroll-bottom-padding';

import { SetListCard } from './set-list-card';

const ESTIMATED_CARD_HEIGHT = 116;

export function SetListsScreen(): ReactNode {
  const [isReordering, setIsReordering] = useState(false);
  const { pushScreen } = useScreenNavigation();
  const paddingBottom = useScrollBottomPadding();
  const { rowLimit, removeRowLimit } = useRowLimit();
  const setListsQuery = useSetListSummaries(rowLimit);
  const createMutation = useCreateSetList();
  const moveSetList = useMoveSetList();

  function openSetList({ id }: { id: string }): void {
    setIsReordering(false);
    pushScreen(`/set-lists/${id}`);
  }

  function startReordering(): void {
    removeRowLimit();
    setIsReordering(true);
  }

  function createSetList(): void {
    createMutation.mutate(undefined, { onSuccess: openSetList });
  }

  function renderSetLists(setLists: SetListSummary[]): ReactNode {
    if (setLists.length === 0) {
      return (
        <EmptyState
          icon={ListOrdered}
          title="Build your first set list."
          message="Put your bits in order and see how long they run."
        >
          <Button label="Build a set list" onPress={createSetList} />
        </EmptyState>
      );
    }
    if (isReordering) {
      return (
        <SortableList
          items={setLists}
          getItemLabel={(setList) => setList.name}
          renderItem={(setList, dragHandle) => (
            <SetListCard setList={setList} dragHandle={dragHandle} onOpen={openSetList} />
          )}
          onMove={moveSetList}
          contentContainerStyle={{ paddingBottom }}
        />
      );
    }
    return (
      <VirtualList
        data={setLists}
        estimatedItemSize={ESTIMATED_CARD_HEIGHT}
        onRowLimitReached={removeRowLimit}
        renderItem={({ item }) => <SetListCard setList={item} onOpen={openSetList} />}
      />
    );
  }

  return (
    <Screen>
      <SortableTabHeader
        title="Set Lists"
        addLabel="New set list"
        itemCount={setListsQuery.data?.length ?? 0}
        isEditing={isReordering}
        onAdd={createSetList}
        onReorder={startReordering}
        onDone={() => setIsReordering(false)}
      />
      <QueryContent query={setListsQuery}>{renderSetLists}</QueryContent>
    </Screen>
  );
}
