import { BackupError, getFailureReason, type FailureReason } from '@/lib/backup/backup-error';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '@/lib/duration';
import { formatCount } from '@/lib/text';

export const FAILURE_MESSAGES: Record<FailureReason, string> = {
  offline: 'You’re offline.',
  timeout: 'The connection is too slow.',
  unreachable: 'The backup service can’t be reached.',
  serverError: 'The backup service is having trouble.',
  tooLarge: 'Your material is too big for the cloud. Save a backup file instead.',
  rejected: 'The backup service didn’t accept it.',
  rateLimited: 'Too many tries.',
  signedOut: 'You’re not signed in.',
  unauthorized: 'You need to sign in again.',
  keychainLocked: 'Unlock this device to continue.',
  invalidCode: 'That code is wrong or has expired. Check the newest e-mail, or send a new code.',
  noSnapshot: 'This account has no backup yet.',
  choiceRequired: 'This device and your backup differ.',
  remoteChanged: 'Your other device is backing up right now.',
  mergeDeferred: 'Changes from your other device are waiting.',
  newerSchema: 'The backup is from a newer Setlight. Update the app to use it.',
  notSnapshot: 'That isn’t a Setlight backup.',
  notUtf8: 'That isn’t a Setlight backup, or it is no longer UTF-8 text.',
  truncatedSnapshot: 'The backup is cut short. It may not have finished copying.',
  invalidSnapshot: 'The backup is damaged.',
  fileTooLarge: 'That file is too big to be a Setlight backup.',
  deviceError: 'Check that this device has free space.',
};

function formatRetryDelay(delaySec: number): string {
  if (delaySec > SECONDS_PER_HOUR) return formatCount(Math.ceil(delaySec / SECONDS_PER_HOUR), 'hour');
  return formatCount(Math.ceil(delaySec / SECONDS_PER_MINUTE), 'minute');
}

export function describeFailure(error: unknown): string {
  const message = FAILURE_MESSAGES[getFailureReason(error)];
  if (!(error instanceof BackupError) || error.retryAfterSec === undefined) return message;
  return `${message} Try again in ${formatRetryDelay(error.retryAfterSec)}.`;
}
