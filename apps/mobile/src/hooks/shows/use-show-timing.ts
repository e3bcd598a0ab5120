import { updateShow } from '@/data/shows/show-repository';
import { clearShowTiming } from '@/data/shows/show-workflows';
import { useDatabaseMutation, type DatabaseMutation } from '@/hooks/database/use-database-mutation';

export function useSetShowDuration(showId: string): DatabaseMutation<number> {
  return useDatabaseMutation((database, durationSec: number) => updateShow(database, showId, { durationSec }));
}

export function useClearShowTiming(): DatabaseMutation<string> {
  return useDatabaseMutation(clearShowTiming);
}
