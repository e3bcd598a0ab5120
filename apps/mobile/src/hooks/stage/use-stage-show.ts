import type { Show } from '@setlight/schema';
import type { UseQueryResult } from '@tanstack/react-query';

import { findShow } from '@/data/shows/show-queries';
import { useDatabaseQuery } from '@/hooks/database/use-database-query';

export function useStageShow(showId: string): UseQueryResult<Show | null> {
  return useDatabaseQuery(['stageShow', showId], (database) => findShow(database, showId));
}
