import type { SetList } from '@setlight/schema';
import type { UseQueryResult } from '@tanstack/react-query';

import { listSetLists } from '@/data/set-lists/set-list-queries';
import { findShowDetail, listShows, listVenues, type ShowDetail, type ShowSummary } from '@/data/shows/show-queries';
import { useDatabaseQuery } from '@/hooks/database/use-database-query';
import type { Venue } from '@/lib/venue';

/** The result carries its own `searchText`, because the previous result stays on screen while the next one loads. */
export function useShows(searchText: string): UseQueryResult<{ shows: ShowSummary[]; searchText: string }> {
  return useDatabaseQuery(['shows', searchText], (database) => ({
    shows: listShows(database, searchText),
    searchText,
  }));
}

export function useShowDetail(showId: string): UseQueryResult<ShowDetail | null> {
  return useDatabaseQuery(['showDetail', showId], (database) => findShowDetail(database, showId));
}

export function useVenues(): UseQueryResult<Venue[]> {
  return useDatabaseQuery(['venues'], listVenues);
}

export function useLinkableSetLists(): UseQueryResult<SetList[]> {
  return useDatabaseQuery(['linkableSetLists'], listSetLists);
}
