import type { SetList } from '@setlight/schema';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '@/components/ui/query-content';
import { VenuePickerSheet } from '@/components/venues/venue-picker-sheet';
import type { SetListItemSummary } from '@/data/set-lists/set-list-queries';
import { useEditorLayout } from '@/hooks/set-lists/use-editor-layout';
import { useSetListItems } from '@/hooks/set-lists/use-set-list-items';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { useVenueHistory } from '@/hooks/venues/use-venue-history';
import type { Venue } from '@/lib/shows/venue';

import type { AvailableJokesFilter } from './available-filter-sheet';
import { SetLengthCard } from './set-length-card';
import { SetListHeader } from './set-list-header';
import { SideBySidePanes } from './side-by-side-panes';
import { SwitchedPanes } from './switched-panes';
import { VenueCheckButton } from './venue-check-button';

interface SetListEditorProps {
  setList: SetList;
  onDelete: () => void;
}

export function SetListEditor({ setList, onDelete }: SetListEditorProps): ReactNode {
  const [isNameFocused, setIsNameFocused] = useState(false);
  const [filter, setFilter] = useState<AvailableJokesFilter>({});
  const [venue, setVenue] = useState<Venue | null>(null);
  const venueHistory = useVenueHistory(venue);
  const itemsQuery = useSetListItems(setList.id);
  const openSheet = useOpenSheet();
  const { isSideBySide, isCompactHeight, keyboardHeight, isConstrainedByKeyboard } = useEditorLayout();
  const isSearchExpanded = isConstrainedByKeyboard && !isNameFocused;

  function openVenuePicker(): void {
    openSheet(<VenuePickerSheet selectedVenue={venue} onChange={setVenue} />);
  }

  function renderBody(items: SetListItemSummary[]): ReactNode {
    const paneProps = { setList, items, venueHistory, filter, onFilterChange: setFilter };
    const venueButton = venue && (
      <VenueCheckButton
        venueName={venue.venueName}
        performedCount={items.filter((item) => item.jokeId in venueHistory).length}
        onPress={openVenuePicker}
      />
    );
    return (
      <View style={[styles.body, { paddingBottom: keyboardHeight }]}>
        {!isSearchExpanded && <SetLengthCard setList={setList} items={items} venueButton={venueButton} />}
        {isSideBySide ? (
          <SideBySidePanes {...paneProps} hasHeadings={!isCompactHeight} />
        ) : (
          <SwitchedPanes {...paneProps} isSwitchVisible={!isSearchExpanded} hasPerformButton={keyboardHeight === 0} />
        )}
      </View>
    );
  }

  return (
    <>
      <SetListHeader
        setList={setList}
        hasPerformButton={isSideBySide && Boolean(itemsQuery.data?.length)}
        isNameFocused={isNameFocused}
        onNameFocusChange={setIsNameFocused}
        onCheckVenue={openVenuePicker}
        onDelete={onDelete}
      />
      <QueryContent query={itemsQuery}>{renderBody}</QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
