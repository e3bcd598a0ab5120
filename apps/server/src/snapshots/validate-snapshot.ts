import { isUtf8 } from 'node:buffer';

import { SCHEMA_VERSION, snapshotHeaderSchema, snapshotSchema, type SnapshotHeader } from '@setlight/schema';
import * as z from 'zod';

import { ApiError } from '../errors';
import { findFirstSchemaError } from './first-schema-error';

const compiledSnapshotSchema = z.compile(snapshotSchema);

function parseJson(body: Buffer): unknown {
  if (!isUtf8(body)) throw new ApiError('invalid_snapshot', 'The body is not valid UTF-8');
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new ApiError('invalid_snapshot', 'The body is not valid JSON');
  }
}

function assertMatchesSchema(schema: z.ZodType, value: unknown): void {
  const message = findFirstSchemaError(schema, value);
  if (message) throw new ApiError('invalid_snapshot', message);
}

/**
 * Returns the header of a valid Snapshot. Of a newer `schemaVersion` only the header is checked,
 * so that an app that updates before its server can still back up.
 */
export function validateSnapshot(body: Buffer): SnapshotHeader {
  const value = parseJson(body);
  assertMatchesSchema(snapshotHeaderSchema, value);
  const header = snapshotHeaderSchema.parse(value);
  if (header.schemaVersion <= SCHEMA_VERSION) assertMatchesSchema(compiledSnapshotSchema, value);
  return header;
}
