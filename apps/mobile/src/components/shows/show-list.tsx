import type { ReactNode } from 'react';

import { VirtualList } from '@/components/ui/virtual-list';
import type { ShowSummary } from '@/data/shows/show-queries';
import { groupShowsByMonth, type ShowMonth } from '@/lib/shows/show-months';

import { MonthHeading } from './month-heading';
import { ShowRow } from './show-row';

const ESTIMATED_ROW_HEIGHT = 78;

type ListEntry =
  { type: 'month'; id: string; month: ShowMonth<ShowSummary> } | { type: 'show'; id: string; show: ShowSummary };

function buildListEntries(shows: ShowSummary[]): ListEntry[] {
  return groupShowsByMonth(shows).flatMap((month): ListEntry[] => [
    { type: 'month', id: month.startsAt, month },
    ...month.shows.map((show): ListEntry => ({ type: 'show', id: show.id, show })),
  ]);
}

interface ShowListProps {
  /** Newest first. */
  shows: ShowSummary[];
  /** The list scrolls to the top when this changes. */
  searchText: string;
  onRowLimitReached: () => void;
  onOpenShow: (showId: string) => void;
}

export function ShowList({ shows, searchText, onRowLimitReached, onOpenShow }: ShowListProps): ReactNode {
  function renderEntry({ item }: { item: ListEntry }): ReactNode {
    if (item.type === 'show') return <ShowRow show={item.show} onPress={() => onOpenShow(item.id)} />;
    return <MonthHeading month={item.month} />;
  }

  return (
    <VirtualList
      data={buildListEntries(shows)}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      scrollResetKey={searchText}
      onRowLimitReached={onRowLimitReached}
    />
  );
}
