import dayjs from 'dayjs';

import { formatDateTime, formatTime } from '@/lib/dates';

import type { FailureReason } from './backup-error';

export type BackupStatus = 'inProgress' | 'queued' | 'neverBackedUp' | 'changed' | 'backedUp';

export function getBackupStatus(state: {
  isBackingUp: boolean;
  hasChanges: boolean;
  lastBackupAt: string | null;
  queueEntry: { reason: FailureReason | null } | null;
}): BackupStatus {
  if (state.isBackingUp) return 'inProgress';
  if (state.queueEntry) return 'queued';
  if (state.lastBackupAt === null) return 'neverBackedUp';
  return state.hasChanges ? 'changed' : 'backedUp';
}

/** Formats as "today at 9:12 PM", "yesterday at 9:12 PM" or "Thu, Jan 7 at 9:12 PM". */
export function formatBackupTime(timestamp: string): string {
  const today = dayjs();
  if (today.isSame(timestamp, 'day')) return `today at ${formatTime(timestamp)}`;
  if (today.subtract(1, 'day').isSame(timestamp, 'day')) return `yesterday at ${formatTime(timestamp)}`;
  return formatDateTime(timestamp);
}
