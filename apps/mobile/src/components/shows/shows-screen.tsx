import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TabHeader } from '@/components/navigation/tab-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { SearchInput } from '@/components/ui/search-input';
import { GUTTER, SPACING } from '@/constants/theme';
import { useRowLimit } from '@/hooks/database/use-row-limit';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useShows } from '@/hooks/shows/use-show-queries';

import { ShowList } from './show-list';

export function ShowsScreen(): ReactNode {
  const { pushScreen } = useScreenNavigation();
  const [searchText, setSearchText] = useState('');
  const { rowLimit, removeRowLimit } = useRowLimit();
  const showsQuery = useShows(searchText, rowLimit);

  function openNewShow(): void {
    pushScreen('/shows/new');
  }

  return (
    <Screen>
      <TabHeader title="Shows">
        <IconButton icon={Plus} label="New show" variant="primary" onPress={openNewShow} />
      </TabHeader>
      <QueryContent query={showsQuery}>
        {(result) => {
          const isEmpty = result.shows.length === 0;
          if (isEmpty && result.searchText === '') return <NoShowsState onCreate={openNewShow} />;
          return (
            <>
              <SearchInput
                label="Search venues and cities"
                searchText={searchText}
                onSearch={setSearchText}
                style={styles.search}
              />
              {isEmpty ? (
                <NoMatchesState onClearSearch={() => setSearchText('')} />
              ) : (
                <ShowList
                  searchText={result.searchText}
                  shows={result.shows}
                  onRowLimitReached={removeRowLimit}
                  onOpenShow={(id) => pushScreen(`/shows/${id}`)}
                />
              )}
            </>
          );
        }}
      </QueryContent>
    </Screen>
  );
}

function NoShowsState({ onCreate }: { onCreate: () => void }): ReactNode {
  return (
    <EmptyState
      icon={MicVocal}
      title="Log your first show."
      message="Every room you play, the set you did and how long you ran."
    >
      <Button label="Log a show" onPress={onCreate} />
    </EmptyState>
  );
}

function NoMatchesState({ onClearSearch }: { onClearSearch: () => void }): ReactNode {
  return (
    <EmptyState icon={SearchX} title="No shows match" message="Try another venue or city.">
      <Button label="See all shows" variant="secondary" onPress={onClearSearch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginBottom: SPACING.xs },
});
