import * as z from 'zod';

export const failureReasonSchema = z.enum([
  // The connection and the server.
  'offline',
  'timeout',
  'unreachable',
  'serverError',
  'tooLarge',
  'rejected',
  'rateLimited',
  // The account.
  'signedOut',
  'unauthorized',
  'keychainLocked',
  'invalidCode',
  // The cloud Snapshot.
  'noSnapshot',
  'choiceRequired',
  'remoteChanged',
  'mergeDeferred',
  // A Snapshot's content.
  'newerSchema',
  'notSnapshot',
  'notUtf8',
  'truncatedSnapshot',
  'invalidSnapshot',
  'fileTooLarge',
  // SQLite, AsyncStorage and files.
  'deviceError',
]);

export type FailureReason = z.infer<typeof failureReasonSchema>;

export class BackupError extends Error {
  readonly reason: FailureReason;
  readonly retryAfterSec: number | undefined;

  constructor(reason: FailureReason, { cause, retryAfterSec }: { cause?: unknown; retryAfterSec?: number } = {}) {
    super(`Backup operation failed with reason ${reason}`, { cause });
    this.reason = reason;
    this.retryAfterSec = retryAfterSec;
  }
}

/** Every remote failure is a `BackupError`, so any other error comes from the device. */
export function getFailureReason(error: unknown): FailureReason {
  return error instanceof BackupError ? error.reason : 'deviceError';
}

/** Whether waiting cannot resolve the failure, and the user has no other way to learn of it. */
export function requiresUserAction(reason: FailureReason): boolean {
  return ['unauthorized', 'choiceRequired', 'newerSchema', 'tooLarge'].includes(reason);
}
