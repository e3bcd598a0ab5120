import compact from 'lodash/compact';
import omit from 'lodash/omit';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ESTIMATED_JOKE_ROW_HEIGHT } from '@/components/jokes/joke-row';
import { JOKE_STATUS_LABELS } from '@/components/jokes/joke-status';
import { JokeStatusFilter } from '@/components/jokes/joke-status-filter';
import { IconButton } from '@/components/ui/icon-button';
import { QueryContent } from '@/components/ui/query-content';
import { SearchInput } from '@/components/ui/search-input';
import { VirtualList } from '@/components/ui/virtual-list';
import { GUTTER, SPACING } from '@/constants/theme';
import type { JokeSummary } from '@/data/jokes/joke-queries';
import { useRowLimit } from '@/hooks/database/use-row-limit';
import { useJokeList } from '@/hooks/jokes/use-joke-queries';
import { useEditorLayout } from '@/hooks/set-lists/use-editor-layout';
import type { JokeDrag } from '@/hooks/set-lists/use-joke-drag';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { calculateRemainingSec } from '@/lib/set-lists/set-length';

import { ActiveFilterButtons } from './active-filter-buttons';
import { AvailableFilterSheet, formatDurationLimit } from './available-filter-sheet';
import { AvailableJokeRow } from './available-joke-row';
import type { EditorPaneProps } from './editor-pane-props';
import { NoAvailableJokes } from './no-available-jokes';

interface AvailableJokesPaneProps extends EditorPaneProps {
  /** Present when the jokes can be dragged into the set. */
  drag?: JokeDrag;
  onAdd: (joke: JokeSummary, position?: number) => void;
}

export function AvailableJokesPane({
  setList,
  items,
  venueHistory,
  filter,
  drag,
  onFilterChange,
  onAdd,
}: AvailableJokesPaneProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const { hasWidePanes } = useEditorLayout();
  const openSheet = useOpenSheet();

  const { status, topic, isLimitedToRemainingTime } = filter;
  const remainingSec = calculateRemainingSec(setList, items);
  const maxDurationSec = isLimitedToRemainingTime && remainingSec !== null ? remainingSec : undefined;
  const jokeFilter = { searchText, status, topic, maxDurationSec, excludedSetListId: setList.id };
  const { rowLimit, removeRowLimit } = useRowLimit();
  const jokesQuery = useJokeList(jokeFilter, 'manual', rowLimit);
  const activeFilters = compact([
    maxDurationSec !== undefined && { key: 'isLimitedToRemainingTime', label: formatDurationLimit(maxDurationSec) },
    !hasWidePanes && status && { key: 'status', label: JOKE_STATUS_LABELS[status] },
    topic && { key: 'topic', label: topic },
  ]);

  function openFilterSheet(): void {
    openSheet(<AvailableFilterSheet initialFilter={filter} remainingSec={remainingSec} onChange={onFilterChange} />);
  }

  function clearFilter(): void {
    setSearchText('');
    onFilterChange({});
  }

  function renderJokes(jokes: JokeSummary[]): ReactNode {
    if (jokes.length === 0) {
      return <NoAvailableJokes filter={jokeFilter} isSetEmpty={items.length === 0} onClearFilter={clearFilter} />;
    }
    return (
      <VirtualList
        data={jokes}
        // Adding moves the next joke into the tapped row. Keyed by index, that row ignores a second tap.
        keyExtractor={(_joke, index) => String(index)}
        extraData={[drag, venueHistory]}
        scrollResetKey={JSON.stringify([searchText, filter])}
        estimatedItemSize={ESTIMATED_JOKE_ROW_HEIGHT}
        ListHeaderComponent={
          <ActiveFilterButtons filters={activeFilters} onRemove={(key) => onFilterChange(omit(filter, key))} />
        }
        onRowLimitReached={removeRowLimit}
        renderItem={({ item }) => (
          <AvailableJokeRow joke={item} lastPerformedAt={venueHistory[item.id]} drag={drag} onAdd={onAdd} />
        )}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchInput label="Search" searchText={searchText} onSearch={setSearchText} style={styles.search} />
        {hasWidePanes && (
          <JokeStatusFilter
            status={status}
            onChange={(newStatus) => onFilterChange({ ...filter, status: newStatus })}
          />
        )}
        <IconButton
          icon={ListFilter}
          label="Filter bits"
          variant={activeFilters.length > 0 ? 'primary' : 'secondary'}
          onPress={openFilterSheet}
        />
      </View>
      <QueryContent query={jokesQuery}>{renderJokes}</QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: GUTTER },
  search: { flex: 1 },
});
