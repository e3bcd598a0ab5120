import type { ReactNode } from 'react';

import { QueryContent } from '@/components/ui/query-content';
import { SortableList } from '@/components/ui/sortable-list';
import { VirtualList } from '@/components/ui/virtual-list';
import type { JokeFilter, JokeSummary } from '@/data/jokes/joke-queries';
import { useMoveJoke } from '@/hooks/jokes/use-joke-mutations';
import { useJokeList } from '@/hooks/jokes/use-joke-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useScrollBottomPadding } from '@/hooks/ui/use-scroll-bottom-padding';

import { ESTIMATED_JOKE_ROW_HEIGHT, JokeRow, SortableJokeRow } from './joke-row';

interface JokeListProps {
  filter: JokeFilter;
  isReordering: boolean;
  /** Rendered if no joke matches `filter`. */
  emptyState: ReactNode;
}

export function JokeList({ filter, isReordering, emptyState }: JokeListProps): ReactNode {
  const jokesQuery = useJokeList(filter);
  const moveJoke = useMoveJoke(filter);
  const { pushScreen } = useScreenNavigation();
  const paddingBottom = useScrollBottomPadding();

  function renderJokes(jokes: JokeSummary[]): ReactNode {
    if (jokes.length === 0) return emptyState;
    if (isReordering) {
      return (
        <SortableList
          items={jokes}
          getItemLabel={(joke) => joke.title}
          renderItem={(joke, dragHandle) => <SortableJokeRow joke={joke} dragHandle={dragHandle} />}
          onMove={moveJoke}
          contentContainerStyle={{ paddingBottom }}
        />
      );
    }
    return (
      <VirtualList
        data={jokes}
        scrollResetKey={JSON.stringify(filter)}
        estimatedItemSize={ESTIMATED_JOKE_ROW_HEIGHT}
        renderItem={({ item }) => <JokeRow joke={item} onPress={() => pushScreen(`/jokes/${item.id}`)} />}
      />
    );
  }

  return <QueryContent query={jokesQuery}>{renderJokes}</QueryContent>;
}
