import type { UseQueryResult } from '@tanstack/react-query';

import { purgeTrashItems } from '@/data/trash/purge-records';
import { listTrashItems, type TrashItem } from '@/data/trash/trash-queries';
import { undeleteTrashItem } from '@/data/trash/undelete-records';
import {
  useBulkDatabaseMutation,
  useDatabaseMutation,
  type DatabaseMutation,
} from '@/hooks/database/use-database-mutation';
import { useLongListQuery } from '@/hooks/database/use-database-query';
import { useServices } from '@/hooks/platform/use-services';
import { NO_ROW_LIMIT } from '@/lib/row-limit';

export function useTrashItems(): UseQueryResult<TrashItem[]> {
  return useLongListQuery(['trashItems'], NO_ROW_LIMIT, listTrashItems);
}

export function useUndeleteTrashItem(): DatabaseMutation<TrashItem> {
  return useDatabaseMutation(undeleteTrashItem);
}

export function usePurgeTrashItems(): DatabaseMutation<TrashItem[]> {
  const { documentFiles } = useServices();
  return useBulkDatabaseMutation((database, items) => purgeTrashItems(database, documentFiles, items));
}
