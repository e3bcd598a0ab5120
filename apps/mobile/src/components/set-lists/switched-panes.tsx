import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PerformButton } from '@/components/stage/perform-button';
import { Button } from '@/components/ui/button';
import { SegmentedControl, type SelectOption } from '@/components/ui/segmented-control';
import { GUTTER, SPACING } from '@/constants/theme';
import { useJokeCounts } from '@/hooks/jokes/use-joke-queries';
import { useAddSetListItem } from '@/hooks/set-lists/use-set-list-items';
import { formatInteger } from '@/lib/text';

import { AvailableJokesPane } from './available-jokes-pane';
import type { EditorPaneProps } from './editor-pane-props';
import { PaneMessage } from './pane-message';
import { SetItemList } from './set-item-list';

type Pane = 'available' | 'set';

interface SwitchedPanesProps extends EditorPaneProps {
  isSwitchVisible: boolean;
  hasPerformButton: boolean;
}

/** The narrow layout: one pane at a time. An empty set starts on the available jokes. */
export function SwitchedPanes({ isSwitchVisible, hasPerformButton, ...paneProps }: SwitchedPanesProps): ReactNode {
  const { setList, items, venueHistory } = paneProps;
  const [pane, setPane] = useState<Pane>(items.length === 0 ? 'available' : 'set');
  const insets = useSafeAreaInsets();
  const addItem = useAddSetListItem(setList.id);
  const availableCount = useJokeCounts({ excludedSetListId: setList.id }).data?.all ?? 0;
  const options: SelectOption<Pane>[] = [
    { value: 'available', label: `Available ${formatInteger(availableCount)}` },
    { value: 'set', label: `Set ${formatInteger(items.length)}` },
  ];

  function renderPane(): ReactNode {
    if (pane === 'available') return <AvailableJokesPane {...paneProps} onAdd={addItem} />;
    if (items.length === 0) {
      return (
        <PaneMessage title="Nothing in this set yet" message="Tap an available bit to add it.">
          <Button label="Add bits" isCompact onPress={() => setPane('available')} />
        </PaneMessage>
      );
    }
    return (
      <>
        <SetItemList setListId={setList.id} items={items} venueHistory={venueHistory} />
        {hasPerformButton && (
          <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
            <PerformButton setList={setList} />
          </View>
        )}
      </>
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
  footer: { paddingHorizontal: GUTTER, paddingTop: SPACING.sm },
});
