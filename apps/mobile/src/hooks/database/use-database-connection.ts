import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { openDeviceConnection, type DeviceConnection } from '@/data/backup/device-connection';
import { subscribeToChanges } from '@/data/database/transaction';
import { waitForPreferences } from '@/data/settings/preferences';
import { useServices } from '@/hooks/platform/use-services';

import { invalidateDatabaseQueries } from './query-invalidation';

/** An entry point that also runs a background task provides the connection that the task uses. */
export const OpenConnectionContext = createContext(openDeviceConnection);

/** Loads the preferences, opens the database and connects its writes to the query cache. */
export function useDatabaseConnection(): UseQueryResult<DeviceConnection> {
  const openConnection = use(OpenConnectionContext);
  const services = useServices();
  const queryClient = useQueryClient();

  async function connectDatabase(): Promise<DeviceConnection> {
    const [connection] = await Promise.all([openConnection(services), waitForPreferences()]);
    subscribeToChanges(connection.database, () => invalidateDatabaseQueries(queryClient));
    return connection;
  }

  return useQuery({ queryKey: ['connection'], queryFn: connectDatabase, structuralSharing: false });
}
