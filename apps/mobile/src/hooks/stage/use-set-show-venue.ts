import { updateShow } from '@/data/shows/show-repository';
import { useDatabaseMutation, type DatabaseMutation } from '@/hooks/database/use-database-mutation';
import type { Venue } from '@/lib/venue';

export function useSetShowVenue(showId: string): DatabaseMutation<Partial<Venue>> {
  return useDatabaseMutation((database, venue: Partial<Venue>) => updateShow(database, showId, venue));
}
