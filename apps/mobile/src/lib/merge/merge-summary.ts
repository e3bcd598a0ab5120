import * as z from 'zod';

import { indexById, isLive } from '@/lib/backup/snapshot-records';

import type { ConflictCopy } from './merge-jokes';
import { isEdited, type MergeableRecord } from './merge-records';
import { DERIVED_FIELDS, type NestedRecords } from './nested-records';

/** What a merge changed on this device. The first three counts are of live records that are new or edited. */
export const mergeSummarySchema = z.object({
  jokeCount: z.int(),
  setListCount: z.int(),
  showCount: z.int(),
  deletionCount: z.int(),
  conflictCopies: z.array(z.object({ id: z.string(), originalTitle: z.string() })),
});

export type MergeSummary = z.infer<typeof mergeSummarySchema>;

function listLiveIds({ jokes, setLists, shows }: NestedRecords): string[] {
  return [...jokes, ...setLists, ...shows].filter(isLive).map((record) => record.id);
}

export function summarizeMerge(local: NestedRecords, merged: NestedRecords, copies: ConflictCopy[]): MergeSummary {
  function countEditedRecords(name: keyof NestedRecords): number {
    const localRecordsById = indexById<MergeableRecord>(local[name]);
    return merged[name].filter(
      (record) => isLive(record) && isEdited(record, localRecordsById.get(record.id), DERIVED_FIELDS[name]),
    ).length;
  }

  const liveIds = new Set(listLiveIds(merged));
  return {
    jokeCount: countEditedRecords('jokes'),
    setListCount: countEditedRecords('setLists'),
    showCount: countEditedRecords('shows'),
    deletionCount: listLiveIds(local).filter((id) => !liveIds.has(id)).length,
    conflictCopies: copies
      .filter(({ joke }) => isLive(joke))
      .map(({ joke, originalTitle }) => ({ id: joke.id, originalTitle })),
  };
}

export function addMergeSummaries(first: MergeSummary, second: MergeSummary): MergeSummary {
  return {
    jokeCount: first.jokeCount + second.jokeCount,
    setListCount: first.setListCount + second.setListCount,
    showCount: first.showCount + second.showCount,
    deletionCount: first.deletionCount + second.deletionCount,
    conflictCopies: [...first.conflictCopies, ...second.conflictCopies],
  };
}
