import { keepPreviousData, useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Database } from '@/data/database/database';

import { getDatabaseQueryKey } from './query-client';
import { useDatabase } from './use-database';

/**
 * Runs `read` now and after every write. `key` must contain each value that `read` depends on.
 * A screen that is not focused runs no query until it is focused again.
 */
export function useDatabaseQuery<T>(key: QueryKey, read: (database: Database) => T): UseQueryResult<T> {
  const database = useDatabase();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: getDatabaseQueryKey(key),
    queryFn: () => read(database),
    placeholderData: keepPreviousData,
    subscribed: isFocused,
  });
}
