import type { SetList } from '@setlight/schema';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';

import { listSetLists } from '@/data/set-lists/set-list-queries';
import {
  findShowDetail,
  listShows,
  listVenues,
  listWaveformLevels,
  type ShowDetail,
  type ShowSummary,
} from '@/data/shows/show-queries';
import { useDatabaseQuery, useLongListQuery } from '@/hooks/database/use-database-query';
import type { Venue } from '@/lib/shows/venue';

/** The result carries its own `searchText`, because the previous result stays on screen while the next one loads. */
export function useShows(
  searchText: string,
  rowLimit: number,
): UseQueryResult<{ shows: ShowSummary[]; searchText: string }> {
  return useLongListQuery(['shows', searchText, rowLimit], rowLimit, (database) => ({
    shows: listShows(database, searchText, rowLimit),
    searchText,
  }));
}

export function getShowDetailKey(showId: string): QueryKey {
  return ['showDetail', showId];
}

export function useShowDetail(showId: string): UseQueryResult<ShowDetail | null> {
  return useDatabaseQuery(getShowDetailKey(showId), (database) => findShowDetail(database, showId));
}

export function useWaveformLevels(showId: string): UseQueryResult<number[]> {
  return useDatabaseQuery(['waveformLevels', showId], (database) => listWaveformLevels(database, showId));
}

export function useVenues(): UseQueryResult<Venue[]> {
  return useDatabaseQuery(['venues'], listVenues);
}

export function useLinkableSetLists(): UseQueryResult<SetList[]> {
  return useDatabaseQuery(['linkableSetLists'], listSetLists);
}
