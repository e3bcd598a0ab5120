import { QueryClient, type QueryKey } from '@tanstack/react-query';

/** Every SQLite query is cached under one prefix, which each committed write invalidates. */
export function getDatabaseQueryKey(key: QueryKey = []): QueryKey {
  return ['database', ...key];
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is local: it needs no network, and changes only through a write.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}
