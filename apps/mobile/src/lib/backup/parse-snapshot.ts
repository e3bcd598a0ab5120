import { SCHEMA_VERSION, snapshotSchema, type Snapshot } from '@setlight/schema';
import * as z from 'zod';

import { BackupError } from './backup-error';

const versionSchema = z.object({ schemaVersion: z.int() });

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw new BackupError(json.includes('"schemaVersion"') ? 'truncatedSnapshot' : 'notSnapshot', { cause });
  }
}

/** Validates the whole Snapshot, or throws a `BackupError` that names the cause. */
export function validateSnapshot(value: unknown): Snapshot {
  // The version is checked first, because a newer Snapshot need not match this schema.
  const version = versionSchema.safeParse(value);
  if (!version.success) throw new BackupError('notSnapshot');
  if (version.data.schemaVersion > SCHEMA_VERSION) throw new BackupError('newerSchema');

  const snapshot = snapshotSchema.safeParse(value);
  if (!snapshot.success) throw new BackupError('invalidSnapshot', { cause: snapshot.error });
  return snapshot.data;
}

export function parseSnapshot(json: string): Snapshot {
  return validateSnapshot(parseJson(json));
}
