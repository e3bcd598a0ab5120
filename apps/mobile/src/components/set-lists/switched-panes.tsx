import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { SegmentedControl, type SelectOption } from '@/components/ui/segmented-control';
import { GUTTER, SPACING } from '@/constants/theme';
import type { SetListItemSummary } from '@/data/set-lists/set-list-queries';
import { useJokeCounts } from '@/hooks/jokes/use-joke-queries';
import { formatInteger } from '@/lib/text';

import { AvailableJokesPane } from './available-jokes-pane';
import { PaneMessage } from './pane-message';
import { SetItemList } from './set-item-list';

type Pane = 'available' | 'set';

interface SwitchedPanesProps {
  setListId: string;
  items: SetListItemSummary[];
  isSwitchVisible: boolean;
}

/** The narrow layout: one pane at a time. An empty set starts on the available jokes. */
export function SwitchedPanes({ setListId, items, isSwitchVisible }: SwitchedPanesProps): ReactNode {
  const [pane, setPane] = useState<Pane>(items.length === 0 ? 'available' : 'set');
  const availableCount = useJokeCounts({ excludedSetListId: setListId }).data?.all ?? 0;
  const options: SelectOption<Pane>[] = [
    { value: 'available', label: `Available ${formatInteger(availableCount)}` },
    { value: 'set', label: `Set ${formatInteger(items.length)}` },
  ];

  function renderPane(): ReactNode {
    if (pane === 'available') return <AvailableJokesPane setListId={setListId} isSetEmpty={items.length === 0} />;
    if (items.length > 0) return <SetItemList setListId={setListId} items={items} />;
    return (
      <PaneMessage title="Nothing in this set yet" message="Tap an available bit to add it.">
        <Button label="Add bits" isCompact onPress={() => setPane('available')} />
      </PaneMessage>
    );
  }

  return (
    <>
      {isSwitchVisible && (
        <SegmentedControl
          label="Bits to show"
          options={options}
          value={pane}
          onChange={setPane}
          style={styles.switch}
        />
      )}
      {renderPane()}
    </>
  );
}

const styles = StyleSheet.create({
  switch: { marginHorizontal: GUTTER, marginBottom: SPACING.sm },
});
