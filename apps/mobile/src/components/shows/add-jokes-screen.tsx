import { MAX_JOKE_TITLE_LENGTH } from '@setlight/schema';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ESTIMATED_JOKE_ROW_HEIGHT } from '@/components/jokes/joke-row';
import { StackHeader } from '@/components/navigation/stack-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { SearchInput } from '@/components/ui/search-input';
import { VirtualList } from '@/components/ui/virtual-list';
import { GUTTER, SPACING } from '@/constants/theme';
import { useRowLimit } from '@/hooks/database/use-row-limit';
import { useJokeList } from '@/hooks/jokes/use-joke-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useCreateJokeInShow } from '@/hooks/shows/use-performed-joke-mutations';
import { countCharacters } from '@/lib/text';

import { AddableJokeRow } from './addable-joke-row';
import { ShowLoader } from './show-loader';

export function AddJokesScreen({ showId }: { showId: string }): ReactNode {
  const { goBack } = useScreenNavigation();
  const [searchText, setSearchText] = useState('');
  const { rowLimit, removeRowLimit } = useRowLimit();
  const jokesQuery = useJokeList({ searchText }, 'manual', rowLimit);

  return (
    <ShowLoader showId={showId}>
      {(show) => (
        <Screen>
          <StackHeader title="Add a bit">
            <Button label="Done" isCompact onPress={goBack} />
          </StackHeader>
          <SearchInput
            label="Search, or name a new bit"
            searchText={searchText}
            onSearch={setSearchText}
            style={styles.search}
          />
          <QueryContent query={jokesQuery}>
            {(jokes) =>
              jokes.length === 0 ? (
                <NoJokesToAdd showId={showId} title={searchText.trim()} />
              ) : (
                <VirtualList
                  data={jokes}
                  extraData={show}
                  estimatedItemSize={ESTIMATED_JOKE_ROW_HEIGHT}
                  scrollResetKey={searchText}
                  onRowLimitReached={removeRowLimit}
                  renderItem={({ item }) => <AddableJokeRow show={show} joke={item} />}
                />
              )
            }
          </QueryContent>
        </Screen>
      )}
    </ShowLoader>
  );
}

/** Offers to create a joke with the searched `title`. */
function NoJokesToAdd({ showId, title }: { showId: string; title: string }): ReactNode {
  const { mutate: createJoke } = useCreateJokeInShow(showId);

  if (title === '') {
    return <EmptyState icon={NotebookPen} title="No bits yet" message="Type a title above to add the first one." />;
  }
  if (countCharacters(title) > MAX_JOKE_TITLE_LENGTH) {
    return <EmptyState icon={SearchX} title="No bits match" message="Try fewer words." />;
  }
  return (
    <EmptyState icon={SearchX} title="No bits match" message="Made it up on stage? Keep it now and write it up later.">
      <Button label="Add as a new bit" onPress={() => createJoke(title)} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginVertical: SPACING.xs },
});
