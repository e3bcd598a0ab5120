import { getVenueHistory, type VenueHistory } from '@/data/venues/venue-history';
import { useDatabaseQuery } from '@/hooks/database/use-database-query';
import { getVenueKey, type Venue } from '@/lib/shows/venue';

const EMPTY_HISTORY: VenueHistory = {};

/** The history is empty if `venue` is null. */
export function useVenueHistory(venue: Venue | null): VenueHistory {
  const historyQuery = useDatabaseQuery(['venueHistory', venue && getVenueKey(venue)], (database) =>
    venue ? getVenueHistory(database, venue) : EMPTY_HISTORY,
  );
  return historyQuery.data ?? EMPTY_HISTORY;
}
