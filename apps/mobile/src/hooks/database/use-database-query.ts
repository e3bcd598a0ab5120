import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Database } from '@/data/database/database';
import { displayProgress, extendProgress } from '@/hooks/ui/progress';
import { NO_ROW_LIMIT } from '@/lib/row-limit';

import { getDatabaseQueryKey } from './query-client';
import { useDatabase } from './use-database';

// Each search text, filter and sort order caches its own rows.
const LONG_LIST_GC_TIME_MS = 30_000;

function useFocusedQuery<T>(options: UseQueryOptions<T>): UseQueryResult<T> {
  const isFocused = useIsFocused();
  return useQuery({ ...options, placeholderData: keepPreviousData, subscribed: isFocused });
}

/**
 * Runs `read` now and after every write. `key` must contain each value that `read` depends on.
 * A screen that is not focused runs no query until it is focused again.
 */
export function useDatabaseQuery<T>(key: QueryKey, read: (database: Database) => T): UseQueryResult<T> {
  const database = useDatabase();
  return useFocusedQuery({
    queryKey: getDatabaseQueryKey(key),
    queryFn: () => {
      extendProgress();
      return read(database);
    },
  });
}

/** `useDatabaseQuery` for thousands of rows. `read` gets its own task, so that it does not delay a transition. */
export function useLongListQuery<T>(
  key: QueryKey,
  rowLimit: number,
  read: (database: Database) => T,
): UseQueryResult<T> {
  const database = useDatabase();
  return useFocusedQuery({
    queryKey: getDatabaseQueryKey(key),
    queryFn: () => displayProgress().then(() => read(database)),
    gcTime: LONG_LIST_GC_TIME_MS,
    // Comparing thousands of rows costs more than re-rendering the mounted ones.
    structuralSharing: rowLimit !== NO_ROW_LIMIT,
  });
}
