import { useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

import type { SetListItemSummary } from '@/data/set-lists/set-list-queries';

export interface AppendScroll {
  /** Call it before the joke is appended to the set. */
  requestScroll: (jokeId: string) => void;
  listProps: Pick<
    FlatListProps<SetListItemSummary>,
    'onContentSizeChange' | 'onViewableItemsChanged' | 'onScrollBeginDrag'
  >;
}

/** A virtualized list grows as it scrolls, so the scroll repeats until the appended joke is visible. */
export function useAppendScroll(listRef: RefObject<FlatList | null>): AppendScroll {
  const pendingJokeIdRef = useRef<string | null>(null);

  function requestScroll(jokeId: string): void {
    pendingJokeIdRef.current = jokeId;
    // A row that is appended outside the list's window does not change the content size.
    listRef.current?.scrollToEnd();
  }

  function clearRequest(): void {
    pendingJokeIdRef.current = null;
  }

  return {
    requestScroll,
    listProps: {
      onContentSizeChange: (_width, height) => {
        if (pendingJokeIdRef.current) listRef.current?.scrollToOffset({ offset: height });
      },
      onViewableItemsChanged: ({ viewableItems }) => {
        if (viewableItems.some(({ item }) => item.jokeId === pendingJokeIdRef.current)) clearRequest();
      },
      onScrollBeginDrag: clearRequest,
    },
  };
}
