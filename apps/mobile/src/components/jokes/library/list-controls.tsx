import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { JokeStatusFilter } from '@/components/jokes/joke-status-filter';
import { BadgeButton } from '@/components/ui/badge-button';
import { IconButton } from '@/components/ui/icon-button';
import { OptionButtonGroup } from '@/components/ui/option-button';
import { SearchInput } from '@/components/ui/search-input';
import { GUTTER, SPACING } from '@/constants/theme';
import type { JokeListState } from '@/hooks/jokes/use-joke-list-state';
import { useJokeCounts } from '@/hooks/jokes/use-joke-queries';
import { useOpenSheet } from '@/hooks/ui/use-sheet';

import { ListOptionsSheet, SORT_ORDER_LABELS } from './list-options-sheet';

// The search input and the status filter share a line where each can be this wide.
const CONTROL_BASE_WIDTH = 280;

interface ListControlsProps {
  listState: JokeListState;
  onStartSelecting: () => void;
}

export function ListControls({ listState, onStartSelecting }: ListControlsProps): ReactNode {
  const openSheet = useOpenSheet();
  const { searchText, status, topic } = listState.filter;
  const { data: counts } = useJokeCounts({ searchText, topic });
  const sortLabel = SORT_ORDER_LABELS[listState.sortOrder].toLowerCase();

  function openOptionsSheet(): void {
    openSheet(<ListOptionsSheet listState={listState} onStartSelecting={onStartSelecting} />);
  }

  return (
    <View style={styles.container}>
      <View style={styles.controls}>
        <View style={[styles.control, styles.searchRow]}>
          <SearchInput
            label="Search bits"
            searchText={searchText}
            onSearch={listState.setSearchText}
            style={styles.search}
          />
          <IconButton icon={ListFilter} label="Sort and filter" onPress={openOptionsSheet} />
        </View>
        <JokeStatusFilter status={status} onChange={listState.setStatus} counts={counts} style={styles.control} />
      </View>
      <OptionButtonGroup>
        {topic !== undefined && (
          <BadgeButton
            label={topic}
            actionLabel={`Stop filtering by ${topic}`}
            trailingIcon={X}
            onPress={() => listState.setTopic(undefined)}
          />
        )}
        {listState.sortOrder !== 'manual' && (
          <BadgeButton
            label={`By ${sortLabel}`}
            actionLabel={`Stop sorting by ${sortLabel}`}
            color="foregroundMuted"
            trailingIcon={X}
            onPress={() => listState.changeSortOrder('manual')}
          />
        )}
      </OptionButtonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingHorizontal: GUTTER },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  control: { flexGrow: 1, flexBasis: CONTROL_BASE_WIDTH },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  search: { flex: 1 },
});
