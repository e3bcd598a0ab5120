import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import type * as z from 'zod';

import type { Database } from '@/data/database/database';
import { runTransaction } from '@/data/database/transaction';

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

export function startEditSession<TValues extends FormValues>(
  database: Database,
  { adapter, recordId, emptyValues }: EditSessionOptions<TValues>,
): EditSession<TValues> {
  const draftKey = { recordType: adapter.recordType, recordId };
  const draft = findDraft(database, draftKey);
  const recordValues = recordId === null ? null : adapter.findValues(database, recordId);
  const defaultValues = recordValues ?? emptyValues;
  return {
    adapter,
    draftKey,
    baseValues: { ...defaultValues, ...draft?.baseValues },
    initialValues: { ...defaultValues, ...draft?.values },
    hasRecord: recordValues !== null,
    isDraftRestored: draft !== null,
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
 * Replaces the draft with a saved record, and returns the record's id. Only the edited fields are written, so that
 * a change made elsewhere since `baseValues` is kept. If the record has gone, `values` become a new record.
 */
export function commitEditSession<TValues extends FormValues>(
  database: Database,
  { adapter, draftKey, baseValues }: EditSession<TValues>,
  values: TValues,
): string {
  return runTransaction(database, () => {
    deleteDraft(database, draftKey);
    const { recordId } = draftKey;
    const recordValues = recordId === null ? null : adapter.findValues(database, recordId);
    if (recordId === null || recordValues === null) return adapter.createRecord(database, values).id;

    const editedValues = pickBy(values, (value, name) => !isEqual(value, baseValues[name]));
    const mergedValues = { ...recordValues, ...editedValues };
    if (!isEqual(mergedValues, recordValues)) adapter.updateRecord(database, recordId, mergedValues);
    return recordId;
  });
}
