import * as z from 'zod';

import type { Database } from '@/data/database/database';
import { readDeviceState, writeDeviceState } from '@/data/database/device-state';

const DRAFTS_KEY = 'drafts';

// Not the record's schema: a draft may hold values that are not valid yet.
const formValuesSchema = z.record(z.string(), z.unknown());

const draftSchema = z.object({
  recordType: z.enum(['joke', 'show']),
  /** Null for a record that has never been saved. */
  recordId: z.string().nullable(),
  /** Identifies the draft in the recovery prompt. May be empty. */
  label: z.string(),
  /** The values that the editor started from. */
  baseValues: formValuesSchema,
  values: formValuesSchema,
});

export type Draft = z.infer<typeof draftSchema>;
export type DraftKey = Pick<Draft, 'recordType' | 'recordId'>;

function hasKey(draft: Draft, key: DraftKey): boolean {
  return draft.recordType === key.recordType && draft.recordId === key.recordId;
}

/** Lists the most recently written draft first. */
export function listDrafts(database: Database): Draft[] {
  return readDeviceState(database, DRAFTS_KEY, z.array(draftSchema)) ?? [];
}

function listOtherDrafts(database: Database, key: DraftKey): Draft[] {
  return listDrafts(database).filter((draft) => !hasKey(draft, key));
}

export function findDraft(database: Database, key: DraftKey): Draft | null {
  return listDrafts(database).find((draft) => hasKey(draft, key)) ?? null;
}

export function writeDraft(database: Database, draft: Draft): void {
  writeDeviceState(database, DRAFTS_KEY, [draft, ...listOtherDrafts(database, draft)]);
}

export function deleteDraft(database: Database, key: DraftKey): void {
  writeDeviceState(database, DRAFTS_KEY, listOtherDrafts(database, key));
}
