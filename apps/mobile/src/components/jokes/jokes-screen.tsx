import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { TabHeader } from '@/components/navigation/tab-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { useJokeCounts } from '@/hooks/jokes/use-joke-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';

import { JokeLibrary } from './joke-library';

export function JokesScreen(): ReactNode {
  const { pushScreen } = useScreenNavigation();
  const countsQuery = useJokeCounts({});
  const [isReordering, setIsReordering] = useState(false);
  const [libraryKey, setLibraryKey] = useState(0);
  const jokeCount = countsQuery.data?.all ?? 0;

  function openNewJoke(): void {
    setIsReordering(false);
    // Remounting clears the filter and the scroll offset, either of which could hide the new joke.
    setLibraryKey(libraryKey + 1);
    pushScreen('/jokes/new');
  }

  const emptyState = (
    <EmptyState icon={NotebookPen} title={'No bits yet.\nAdd your first joke.'} message="Half a premise counts.">
      <Button label="Add a joke" onPress={openNewJoke} />
    </EmptyState>
  );

  return (
    <Screen>
      <TabHeader title="Jokes">
        {(isReordering || jokeCount > 1) && (
          <Button
            label={isReordering ? 'Done' : 'Reorder'}
            variant={isReordering ? 'primary' : 'secondary'}
            isCompact
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
        <IconButton icon={Plus} label="New joke" variant="primary" onPress={openNewJoke} />
      </TabHeader>
      <QueryContent query={countsQuery}>
        {(counts) => (counts.all === 0 ? emptyState : <JokeLibrary key={libraryKey} isReordering={isReordering} />)}
      </QueryContent>
    </Screen>
  );
}
