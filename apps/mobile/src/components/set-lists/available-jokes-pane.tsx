import type { JokeStatus } from '@setlight/schema';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ESTIMATED_JOKE_ROW_HEIGHT } from '@/components/jokes/joke-row';
import { JokeStatusFilter } from '@/components/jokes/joke-status-filter';
import { Button } from '@/components/ui/button';
import { QueryContent } from '@/components/ui/query-content';
import { SearchInput } from '@/components/ui/search-input';
import { VirtualList } from '@/components/ui/virtual-list';
import { GUTTER, SPACING } from '@/constants/theme';
import type { JokeSummary } from '@/data/jokes/joke-queries';
import { useJokeList } from '@/hooks/jokes/use-joke-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useEditorLayout } from '@/hooks/set-lists/use-editor-layout';
import type { JokeDrag } from '@/hooks/set-lists/use-joke-drag';
import { useAddSetListItem } from '@/hooks/set-lists/use-set-list-items';

import { AvailableJokeRow } from './available-joke-row';
import { PaneMessage } from './pane-message';

// The status filter moves to its own line where the search input would be narrower.
const MIN_SEARCH_WIDTH = 120;

interface AvailableJokesPaneProps {
  setListId: string;
  isSetEmpty: boolean;
  /** Present when the jokes can be dragged into the set. */
  drag?: JokeDrag;
}

export function AvailableJokesPane({ setListId, isSetEmpty, drag }: AvailableJokesPaneProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<JokeStatus>();
  const filter = { searchText, status, excludedSetListId: setListId };
  const jokesQuery = useJokeList(filter);
  const addItem = useAddSetListItem(setListId);
  const { pushScreen } = useScreenNavigation();
  const { isConstrainedByKeyboard } = useEditorLayout();

  function clearFilter(): void {
    setSearchText('');
    setStatus(undefined);
  }

  function renderEmptyState(): ReactNode {
    if (searchText !== '' || status) {
      return (
        <PaneMessage title="No bits match" message="Bits already in this set are hidden.">
          <Button label="Show all bits" variant="secondary" isCompact onPress={clearFilter} />
        </PaneMessage>
      );
    }
    return (
      <PaneMessage title={isSetEmpty ? 'No bits yet' : 'Every bit is in this set'} message="New jokes show up here.">
        <Button label="Write a joke" variant="secondary" isCompact onPress={() => pushScreen('/jokes/new')} />
      </PaneMessage>
    );
  }

  function renderJokes(jokes: JokeSummary[]): ReactNode {
    if (jokes.length === 0) return renderEmptyState();
    return (
      <VirtualList
        data={jokes}
        // A tap moves the next joke under the finger. Keyed by index, it is the same row, which ignores a double tap.
        keyExtractor={(_joke, index) => String(index)}
        extraData={drag}
        scrollResetKey={JSON.stringify(filter)}
        estimatedItemSize={ESTIMATED_JOKE_ROW_HEIGHT}
        renderItem={({ item }) => <AvailableJokeRow joke={item} drag={drag} onAdd={addItem} />}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchInput label="Search" searchText={searchText} onSearch={setSearchText} style={styles.search} />
        {!isConstrainedByKeyboard && (
          <JokeStatusFilter status={status} onChange={setStatus} style={styles.statusFilter} />
        )}
      </View>
      <QueryContent query={jokesQuery}>{renderJokes}</QueryContent>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingHorizontal: GUTTER },
  search: { flexGrow: 10, flexBasis: MIN_SEARCH_WIDTH },
  statusFilter: { flexGrow: 1 },
});
