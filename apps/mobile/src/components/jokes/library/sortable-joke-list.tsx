import { useState, type ReactNode } from 'react';

import { SortableJokeRow } from '@/components/jokes/joke-row';
import { SortableList } from '@/components/ui/sortable-list';
import type { JokeSummary } from '@/data/jokes/joke-queries';
import type { ScrollAnchor } from '@/hooks/jokes/use-scroll-anchor';
import { useScrollBottomPadding } from '@/hooks/ui/use-scroll-bottom-padding';
import type { MoveRequest } from '@/lib/ordering';

interface SortableJokeListProps {
  jokes: JokeSummary[];
  /** Every row has this height, which lets the list start at an index without rendering the rows above it. */
  rowHeight: number;
  scrollAnchor: ScrollAnchor;
  onMove: (request: MoveRequest) => void;
}

export function SortableJokeList({ jokes, rowHeight, scrollAnchor, onMove }: SortableJokeListProps): ReactNode {
  const [initialScrollIndex] = useState(scrollAnchor.getIndex);
  const paddingBottom = useScrollBottomPadding();
  return (
    <SortableList
      items={jokes}
      initialScrollIndex={initialScrollIndex}
      getItemLayout={(_jokes, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      onViewableItemsChanged={({ viewableItems }) => scrollAnchor.setIndex(viewableItems[0]?.index ?? 0)}
      getItemLabel={(joke) => joke.title}
      renderItem={(joke, dragHandle) => <SortableJokeRow joke={joke} dragHandle={dragHandle} />}
      onMove={onMove}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}
