import { areValuesEqual, indexById, isLive } from '@/lib/backup/snapshot-records';

import { mapSides, type Sides, type Versions } from './versions';

export interface MergeableRecord {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
}

interface RecordRules<T> {
  /** The fields, at any depth, that change without an edit of the record. */
  derivedFields: readonly string[];
  /** Rules 2 and 3. */
  mergeContent: (versions: Versions<T>) => T;
  /** The records that survive the other side's purge even if they are not edited. */
  retainedIds?: ReadonlySet<string>;
}

/** Rule 1. */
export function isEdited<T>(record: T, base: T | undefined, derivedFields: readonly string[]): boolean {
  return !areValuesEqual(record, base, derivedFields);
}

/** Rule 3: a live record is preferred to a deleted one, then the later one, then the remote one. */
function rankVersions<T extends MergeableRecord>(base: T | undefined, local: T, remote: T): Versions<T> {
  const isLocalPreferred = isLive(local) === isLive(remote) ? local.updatedAt > remote.updatedAt : isLive(local);
  return isLocalPreferred ? { base, preferred: local, other: remote } : { base, preferred: remote, other: local };
}

function mergeRecord<T extends MergeableRecord>(base: T | undefined, local: T, remote: T, rules: RecordRules<T>): T {
  // Nearly every record returns here. Rule 5 sets sortIndex afterwards.
  if (areValuesEqual(local, base ?? remote, ['sortIndex'])) return remote;

  const versions = rankVersions(base, local, remote);
  const mergedRecord = rules.mergeContent(versions);
  // Rule 4. If either record is live, the preferred one is.
  const hasLiveEdit = isLive(versions.preferred) && isEdited(versions.preferred, base, rules.derivedFields);
  return {
    ...mergedRecord,
    updatedAt: local.updatedAt > remote.updatedAt ? local.updatedAt : remote.updatedAt,
    deletedAt: hasLiveEdit ? null : mergedRecord.deletedAt,
  };
}

/** Rules 1 to 4 for the records of one type. */
export function mergeRecords<T extends MergeableRecord>(sides: Sides<T[]>, rules: RecordRules<T>): T[] {
  const recordsById = mapSides(sides, indexById);

  function mergeRecordWithId(id: string): T[] {
    const { base, local, remote } = mapSides(recordsById, (records) => records.get(id));
    if (local && remote) return [mergeRecord(base, local, remote, rules)];

    const record = local ?? remote;
    const isKept = isEdited(record, base, rules.derivedFields) || rules.retainedIds?.has(id);
    return record && isKept ? [record] : [];
  }

  return [...new Set([...recordsById.remote.keys(), ...recordsById.local.keys()])].flatMap(mergeRecordWithId);
}
