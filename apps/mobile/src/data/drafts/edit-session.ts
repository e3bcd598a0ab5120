import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import type * as z from 'zod';

import type { Database } from '@/data/database/database';
import { runTransaction } from '@/data/database/transaction';

import { mergeDraft, type DraftConflict } from './draft-merge';
import { deleteDraft, findDraft, writeDraft, type DraftKey } from './draft-repository';

export type FormValues = Record<string, unknown>;

/** Connects one type of record to the values of its editor's form. */
export interface RecordAdapter<TValues extends FormValues> {
  recordType: DraftKey['recordType'];
  /** Validates and normalizes the values on Save. */
  formSchema: z.ZodType<TValues, TValues>;
  getDraftLabel: (values: TValues) => string;
  /** Returns null if the record is deleted or purged. */
  findValues: (database: Database, id: string) => TValues | null;
  createRecord: (database: Database, values: TValues) => { id: string };
  updateRecord: (database: Database, id: string, values: TValues) => void;
}

export interface EditSessionOptions<TValues extends FormValues> {
  adapter: RecordAdapter<TValues>;
  /** Null for a new record, which starts from `emptyValues`. */
  recordId: string | null;
  emptyValues: TValues;
}

export interface EditSession<TValues extends FormValues> {
  adapter: RecordAdapter<TValues>;
  draftKey: DraftKey;
  /** The record's values when editing began, before any draft. */
  baseValues: TValues;
  initialValues: TValues;
  hasRecord: boolean;
  isDraftRestored: boolean;
}

/** Returns the fields of `values` that differ in `otherValues`. */
function pickDifferingValues(values: FormValues, otherValues: FormValues): FormValues {
  return pickBy(values, (value, name) => !isEqual(value, otherValues[name]));
}

/** Starts from the record's current values, overlaid with the fields that its draft has edited. */
export function startEditSession<TValues extends FormValues>(
  database: Database,
  { adapter, recordId, emptyValues }: EditSessionOptions<TValues>,
): EditSession<TValues> {
  const draftKey = { recordType: adapter.recordType, recordId };
  const draft = findDraft(database, draftKey);
  const recordValues = recordId === null ? null : adapter.findValues(database, recordId);
  const currentValues = recordValues ?? { ...emptyValues, ...draft?.baseValues };
  const session = { adapter, draftKey, hasRecord: recordValues !== null, isDraftRestored: draft !== null };
  if (!draft) return { ...session, baseValues: currentValues, initialValues: currentValues };

  return {
    ...session,
    baseValues: { ...currentValues, ...pickDifferingValues(draft.baseValues, draft.values) },
    initialValues: { ...currentValues, ...pickDifferingValues(draft.values, draft.baseValues) },
  };
}

/** Stores `values` as the session's draft, or deletes the draft if they equal `baseValues`. */
export function syncDraft<TValues extends FormValues>(
  database: Database,
  { adapter, draftKey, baseValues }: EditSession<TValues>,
  values: TValues,
): void {
  if (isEqual(values, baseValues)) deleteDraft(database, draftKey);
  else writeDraft(database, { ...draftKey, label: adapter.getDraftLabel(values), baseValues, values });
}

/**
 * Replaces the draft with a saved record. `values` are merged with the record's, so that a change made elsewhere
 * since `baseValues` is kept. If the record is deleted or purged, `values` become a new record.
 */
export function commitEditSession<TValues extends FormValues>(
  database: Database,
  { adapter, draftKey, baseValues }: EditSession<TValues>,
  values: TValues,
): { recordId: string; conflict?: DraftConflict } {
  return runTransaction(database, () => {
    deleteDraft(database, draftKey);
    const { recordType, recordId } = draftKey;
    const recordValues = recordId === null ? null : adapter.findValues(database, recordId);
    if (recordId === null || recordValues === null) return { recordId: adapter.createRecord(database, values).id };

    const merge = mergeDraft(recordType, { base: baseValues, preferred: values, other: recordValues });
    const mergedValues = { ...recordValues, ...merge.values };
    if (!isEqual(mergedValues, recordValues)) adapter.updateRecord(database, recordId, mergedValues);
    if (merge.copyValues) adapter.createRecord(database, { ...recordValues, ...merge.copyValues });
    return { recordId, conflict: merge.conflict };
  });
}
