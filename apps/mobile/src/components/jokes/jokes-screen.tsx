import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';

import { SortableTabHeader } from '@/components/navigation/sortable-tab-header';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { useJokeListState } from '@/hooks/jokes/use-joke-list-state';
import { useJokeCounts } from '@/hooks/jokes/use-joke-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';

import { JokeLibrary } from './library/joke-library';

export function JokesScreen(): ReactNode {
  const { pushScreen } = useScreenNavigation();
  const countsQuery = useJokeCounts({});
  const listState = useJokeListState();

  function openNewJoke(): void {
    // The filter or the scroll offset could hide the new joke.
    listState.resetList();
    pushScreen('/jokes/new');
  }

  const emptyState = (
    <EmptyState icon={NotebookPen} title={'No bits yet.\nAdd your first joke.'} message="Half a premise counts.">
      <Button label="Add a joke" onPress={openNewJoke} />
      <Button label="Import from your notes" variant="link" onPress={() => pushScreen('/import')} />
    </EmptyState>
  );

  return (
    <Screen>
      <SortableTabHeader
        title="Jokes"
        addLabel="New joke"
        itemCount={countsQuery.data?.all ?? 0}
        isEditing={listState.mode !== 'browse'}
        onAdd={openNewJoke}
        onReorder={() => listState.changeMode('reorder')}
        onDone={() => listState.changeMode('browse')}
      />
      <QueryContent query={countsQuery}>
        {(counts) => (counts.all === 0 ? emptyState : <JokeLibrary listState={listState} />)}
      </QueryContent>
    </Screen>
  );
}
