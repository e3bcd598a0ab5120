import type { JokeStatus } from '@setlight/schema';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchInput } from '@/components/ui/search-input';
import { GUTTER, SPACING } from '@/constants/theme';
import { useJokeCounts } from '@/hooks/jokes/use-joke-queries';

import { JokeList } from './joke-list';
import { JokeStatusFilter } from './joke-status-filter';
import { NoMatchingJokes } from './no-matching-jokes';

// The search input and the status filter share a line where each can be this wide.
const CONTROL_BASE_WIDTH = 280;

/** The list of jokes, under the controls that filter it. */
export function JokeLibrary({ isReordering }: { isReordering: boolean }): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<JokeStatus>();
  const { data: counts } = useJokeCounts({ searchText });

  function clearFilter(): void {
    setSearchText('');
    setStatus(undefined);
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchInput label="Search bits" searchText={searchText} onSearch={setSearchText} style={styles.control} />
        <JokeStatusFilter status={status} onChange={setStatus} counts={counts} style={styles.control} />
      </View>
      <JokeList
        filter={{ searchText, status }}
        isReordering={isReordering}
        emptyState={<NoMatchingJokes onClearFilter={clearFilter} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.xs,
  },
  control: { flexGrow: 1, flexBasis: CONTROL_BASE_WIDTH },
});
