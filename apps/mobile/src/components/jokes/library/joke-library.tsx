import { useState, type ReactNode } from 'react';

import { ESTIMATED_JOKE_ROW_HEIGHT } from '@/components/jokes/joke-row';
import { SelectionToolbar } from '@/components/jokes/selection/selection-toolbar';
import { QueryContent } from '@/components/ui/query-content';
import type { JokeSummary } from '@/data/jokes/joke-queries';
import type { JokeListState } from '@/hooks/jokes/use-joke-list-state';
import { useMoveJoke } from '@/hooks/jokes/use-joke-mutations';
import { useJokeList } from '@/hooks/jokes/use-joke-queries';
import { useJokeSelection } from '@/hooks/jokes/use-joke-selection';
import { useScrollAnchor } from '@/hooks/jokes/use-scroll-anchor';

import { JokeList } from './joke-list';
import { ListControls } from './list-controls';
import { NoMatchingJokes } from './no-matching-jokes';
import { SortableJokeList } from './sortable-joke-list';

/** The list of jokes, under the controls that filter and sort it. */
export function JokeLibrary({ listState }: { listState: JokeListState }): ReactNode {
  const { filter, sortOrder, mode, scrollResetKey, changeMode } = listState;
  const jokesQuery = useJokeList(filter, sortOrder, listState.rowLimit);
  const moveJoke = useMoveJoke(filter);
  const selection = useJokeSelection(jokesQuery.data);
  const { selectOnly } = selection;
  const scrollAnchor = useScrollAnchor(scrollResetKey);
  const [rowHeight, setRowHeight] = useState(ESTIMATED_JOKE_ROW_HEIGHT);

  function startSelecting(jokeIds: string[]): void {
    selectOnly(jokeIds);
    changeMode('select');
  }

  function renderJokes(jokes: JokeSummary[]): ReactNode {
    if (jokes.length === 0) return <NoMatchingJokes onClearFilter={listState.clearFilter} />;
    if (mode === 'reorder') {
      return (
        <SortableJokeList
          key={scrollResetKey}
          jokes={jokes}
          rowHeight={rowHeight}
          scrollAnchor={scrollAnchor}
          onMove={moveJoke}
        />
      );
    }
    return (
      <JokeList
        jokes={jokes}
        selection={mode === 'select' ? selection : undefined}
        scrollResetKey={scrollResetKey}
        scrollAnchor={scrollAnchor}
        onRowLimitReached={listState.removeRowLimit}
        onRowHeightChange={setRowHeight}
        onStartSelecting={startSelecting}
      />
    );
  }

  return (
    <>
      <ListControls listState={listState} onStartSelecting={() => startSelecting([])} />
      <QueryContent query={jokesQuery}>{renderJokes}</QueryContent>
      {mode === 'select' && <SelectionToolbar selection={selection} onComplete={() => changeMode('browse')} />}
    </>
  );
}
