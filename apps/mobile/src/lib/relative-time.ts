import dayjs, { extend } from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

extend(relativeTime);

/** Formats as "9 days ago" or "a year ago". */
export function formatRelativeTime(timestamp: string): string {
  return dayjs(timestamp).fromNow();
}
