import { matchQuery, type QueryClient, type QueryFilters } from '@tanstack/react-query';

import { getDatabaseQueryKey } from './query-client';

// A write commits and notifies its listeners synchronously, so this applies to that write alone.
let excludedQueries: QueryFilters | null = null;

export function invalidateDatabaseQueries(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    queryKey: getDatabaseQueryKey(),
    predicate: (query) => excludedQueries === null || !matchQuery(excludedQueries, query),
  });
}

/**
 * Runs `write` without refetching the queries that match `filters`. Use it for a long list that the write cannot
 * change, or whose cached rows the caller updates.
 */
export function runWithoutRefetch<T>(filters: QueryFilters, write: () => T): T {
  excludedQueries = filters;
  try {
    return write();
  } finally {
    excludedQueries = null;
  }
}
