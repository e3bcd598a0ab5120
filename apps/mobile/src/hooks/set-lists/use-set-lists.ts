import type { SetList, SetListInput } from '@setlight/schema';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';

import { findSetList, listSetListSummaries, type SetListSummary } from '@/data/set-lists/set-list-queries';
import {
  createEmptySetList,
  deleteSetList,
  duplicateSetList,
  moveSetList,
  updateSetList,
} from '@/data/set-lists/set-list-repository';
import { runWithoutRefetch } from '@/hooks/database/query-invalidation';
import { useDatabaseMutation, type DatabaseMutation } from '@/hooks/database/use-database-mutation';
import { useDatabaseQuery, useLongListQuery } from '@/hooks/database/use-database-query';
import { useLongListMoveMutation } from '@/hooks/database/use-move-mutation';
import { getAvailableJokesQueryFilters } from '@/hooks/jokes/use-joke-queries';
import type { MoveRequest } from '@/lib/ordering';
import { NO_ROW_LIMIT } from '@/lib/row-limit';

function getSummariesKey(rowLimit: number): QueryKey {
  return ['setListSummaries', rowLimit];
}

export function useSetListSummaries(rowLimit: number): UseQueryResult<SetListSummary[]> {
  return useLongListQuery(getSummariesKey(rowLimit), rowLimit, (database) => listSetListSummaries(database, rowLimit));
}

export function useSetList(id: string): UseQueryResult<SetList | null> {
  return useDatabaseQuery(['setList', id], (database) => findSetList(database, id));
}

export function useCreateSetList(): DatabaseMutation<void, SetList> {
  return useDatabaseMutation(createEmptySetList);
}

export function useDuplicateSetList(): DatabaseMutation<string, SetList> {
  return useDatabaseMutation(duplicateSetList);
}

export function useUpdateSetList(id: string): DatabaseMutation<Partial<SetListInput>> {
  return useDatabaseMutation((database, changes) =>
    runWithoutRefetch(getAvailableJokesQueryFilters(id), () => updateSetList(database, id, changes)),
  );
}

export function useMoveSetList(): (request: MoveRequest) => void {
  return useLongListMoveMutation(getSummariesKey(NO_ROW_LIMIT), moveSetList);
}

export function useDeleteSetList(): DatabaseMutation<string> {
  return useDatabaseMutation(deleteSetList);
}
