import * as z from 'zod';

import { snapshotSchema } from './snapshot';

/** The size of a Snapshot's UTF-8 JSON, after decompression. */
export const MAX_SNAPSHOT_BYTES = 32 * 1024 * 1024;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;

// Forms show these two messages beside their fields.
const EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com.';
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code.`;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

export const signInCodeSchema = z
  .string()
  .trim()
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE);

export const requestCodeBodySchema = z.object({ email: emailSchema });
export const verifyCodeBodySchema = z.object({ email: emailSchema, code: signInCodeSchema });
export const tokenResponseSchema = z.object({ token: z.string().min(1) });

/** The fields that a Snapshot has in every `schemaVersion`. */
export const snapshotHeaderSchema = z.object({
  schemaVersion: snapshotSchema.shape.schemaVersion,
  exportedAt: snapshotSchema.shape.exportedAt,
  deviceId: snapshotSchema.shape.deviceId,
});

export const snapshotMetaSchema = snapshotHeaderSchema.extend({ revision: z.guid() });

export const apiErrorCodeSchema = z.enum([
  'invalid_request',
  'invalid_code',
  'invalid_snapshot',
  'unauthorized',
  'route_not_found',
  'snapshot_not_found',
  'revision_mismatch',
  'payload_too_large',
  'unsupported_media_type',
  'rate_limited',
  'internal_error',
  'mail_unavailable',
  'database_unavailable',
]);

export const apiErrorSchema = z.object({ code: apiErrorCodeSchema, message: z.string() });

export type TokenResponse = z.infer<typeof tokenResponseSchema>;
export type SnapshotHeader = z.infer<typeof snapshotHeaderSchema>;
export type SnapshotMeta = z.infer<typeof snapshotMetaSchema>;
export type ApiErrorCode = z.infer<typeof apiErrorCodeSchema>;
