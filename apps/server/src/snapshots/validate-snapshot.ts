import { isUtf8 } from 'node:buffer';

import { SCHEMA_VERSION, snapshotHeaderSchema, snapshotSchema, type SnapshotHeader } from '@setlight/schema';
import * as z from 'zod';

import { ApiError } from '../errors';

const compiledSnapshotSchema = z.compile(snapshotSchema);

function parseJson(body: Buffer): unknown {
  if (!isUtf8(body)) throw new ApiError('invalid_snapshot', 'The body is not valid UTF-8');
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new ApiError('invalid_snapshot', 'The body is not valid JSON');
  }
}

function parseValue<T>(schema: z.ZodType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new ApiError('invalid_snapshot', z.prettifyError({ issues: result.error.issues.slice(0, 1) }));
}

/**
 * Returns the header of a valid Snapshot. Of a newer `schemaVersion` only the header is checked,
 * so that an app that updates before its server can still back up.
 */
export function validateSnapshot(body: Buffer): SnapshotHeader {
  const value = parseJson(body);
  const header = parseValue(snapshotHeaderSchema, value);
  if (header.schemaVersion <= SCHEMA_VERSION) parseValue(compiledSnapshotSchema, value);
  return header;
}
