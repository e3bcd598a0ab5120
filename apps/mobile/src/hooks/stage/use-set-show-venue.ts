import { updateShow } from '@/data/shows/show-repository';
import { useDatabaseMutation, type DatabaseMutation } from '@/hooks/database/use-database-mutation';
import type { Venue } from '@/lib/shows/venue';

export function useSetShowVenue(showId: string): DatabaseMutation<Venue> {
  return useDatabaseMutation((database, { venueName, city, state }: Venue) =>
    updateShow(database, showId, { venueName, city, state }),
  );
}
