import { useState, type ReactNode } from 'react';

import { TopicFilter } from '@/components/jokes/topics/topic-filter';
import { FormField } from '@/components/ui/form-field';
import { OptionButton, OptionButtonGroup } from '@/components/ui/option-button';
import { Sheet } from '@/components/ui/sheet';
import { SheetActions } from '@/components/ui/sheet-actions';
import type { JokeListState } from '@/hooks/jokes/use-joke-list-state';
import { useCloseSheet } from '@/hooks/ui/use-sheet';
import { JOKE_SORT_ORDERS, type JokeSortOrder } from '@/lib/jokes/joke-sort-order';

export const SORT_ORDER_LABELS: Record<JokeSortOrder, string> = {
  manual: 'My order',
  updatedAt: 'Recently edited',
  title: 'Title',
  duration: 'Length',
  lastPerformedAt: 'Longest unperformed',
};

interface ListOptionsSheetProps {
  /** Its values when the sheet opened. Each change is applied to it at once. */
  listState: JokeListState;
  onStartSelecting: () => void;
}

export function ListOptionsSheet({ listState, onStartSelecting }: ListOptionsSheetProps): ReactNode {
  const closeSheet = useCloseSheet();
  const [sortOrder, setSortOrder] = useState(listState.sortOrder);
  const [topic, setTopic] = useState(listState.filter.topic);

  function changeSortOrder(newSortOrder: JokeSortOrder): void {
    setSortOrder(newSortOrder);
    listState.changeSortOrder(newSortOrder);
  }

  function changeTopic(newTopic: string | undefined): void {
    setTopic(newTopic);
    listState.setTopic(newTopic);
  }

  return (
    <Sheet
      title="Sort and filter"
      footer={
        <SheetActions
          cancelLabel="Select bits"
          onCancel={onStartSelecting}
          confirmLabel="Done"
          onConfirm={closeSheet}
        />
      }
    >
      <FormField label="Sort by">
        <OptionButtonGroup>
          {JOKE_SORT_ORDERS.map((order) => (
            <OptionButton
              key={order}
              label={SORT_ORDER_LABELS[order]}
              isSelected={order === sortOrder}
              onPress={() => changeSortOrder(order)}
            />
          ))}
        </OptionButtonGroup>
      </FormField>
      <TopicFilter topic={topic} onChange={changeTopic} />
    </Sheet>
  );
}
