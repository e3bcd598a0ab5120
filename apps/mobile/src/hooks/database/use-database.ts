import { createContext } from 'react';

import type { Database } from '@/data/database/database';
import { useRequiredContext } from '@/hooks/platform/use-required-context';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
