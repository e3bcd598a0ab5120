import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { openMigratedDatabase, type Database } from '@/data/database/database';
import { subscribeToChanges } from '@/data/database/transaction';
import { waitForPreferences } from '@/data/settings/preferences';
import { useServices } from '@/hooks/platform/use-services';

import { getDatabaseQueryKey } from './query-client';

/** Loads the preferences, opens the database and connects its writes to the query cache. */
export function useDatabaseConnection(): UseQueryResult<Database> {
  const services = useServices();
  const queryClient = useQueryClient();

  async function connectDatabase(): Promise<Database> {
    const [database] = await Promise.all([openMigratedDatabase(services), waitForPreferences()]);
    subscribeToChanges(database, () => void queryClient.invalidateQueries({ queryKey: getDatabaseQueryKey() }));
    return database;
  }

  return useQuery({ queryKey: ['connection'], queryFn: connectDatabase, structuralSharing: false });
}
