import { useState, type ReactNode } from 'react';

import { ESTIMATED_JOKE_ROW_HEIGHT, JokeRow } from '@/components/jokes/joke-row';
import { VirtualList } from '@/components/ui/virtual-list';
import type { JokeSummary } from '@/data/jokes/joke-queries';
import type { JokeSelection } from '@/hooks/jokes/use-joke-selection';
import type { ScrollAnchor } from '@/hooks/jokes/use-scroll-anchor';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { playCommitFeedback } from '@/hooks/ui/haptics';
import { runWithProgress } from '@/hooks/ui/progress';
import { useScrollBottomPadding } from '@/hooks/ui/use-scroll-bottom-padding';

interface JokeListProps {
  jokes: JokeSummary[];
  /** While it is present, a tap selects a joke instead of opening it. */
  selection?: JokeSelection;
  scrollResetKey: string;
  scrollAnchor: ScrollAnchor;
  onRowLimitReached: () => void;
  onRowHeightChange: (rowHeight: number) => void;
  onStartSelecting: (jokeIds: string[]) => void;
}

export function JokeList({
  jokes,
  selection,
  scrollResetKey,
  scrollAnchor,
  onRowLimitReached,
  onRowHeightChange,
  onStartSelecting,
}: JokeListProps): ReactNode {
  const { pushScreen } = useScreenNavigation();
  const [initialScrollIndex] = useState(scrollAnchor.getIndex);
  const scrollBottomPadding = useScrollBottomPadding();
  // The selection toolbar already keeps the list above the tab bar.
  const paddingBottom = selection ? 0 : scrollBottomPadding;
  // Unlike `selection`, it keeps its identity, so that selecting a row re-renders no other.
  const toggleJoke = selection?.toggleJoke;

  function handlePress(jokeId: string): void {
    if (toggleJoke) toggleJoke(jokeId);
    else pushScreen(`/jokes/${jokeId}`);
  }

  // A row keeps this handler in both modes. Without one, the release of the long press would count as a press.
  function handleLongPress(jokeId: string): void {
    playCommitFeedback();
    if (toggleJoke) toggleJoke(jokeId);
    else runWithProgress(() => onStartSelecting([jokeId]));
  }

  return (
    <VirtualList
      data={jokes}
      extraData={selection}
      scrollResetKey={scrollResetKey}
      initialScrollIndex={initialScrollIndex}
      estimatedItemSize={ESTIMATED_JOKE_ROW_HEIGHT}
      onFirstVisibleItemChanged={({ index }) => scrollAnchor.setIndex(index)}
      onRowLimitReached={onRowLimitReached}
      onItemSizeChanged={({ size }) => onRowHeightChange(size)}
      contentContainerStyle={{ paddingBottom }}
      renderItem={({ item }) => (
        <JokeRow
          joke={item}
          isSelected={selection?.isSelected(item.id)}
          onPress={handlePress}
          onLongPress={handleLongPress}
        />
      )}
    />
  );
}
