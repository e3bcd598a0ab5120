import dayjs from 'dayjs';

function isInCurrentYear(timestamp: string): boolean {
  return dayjs(timestamp).year() === dayjs().year();
}

export function isInFuture(timestamp: string): boolean {
  return dayjs().isBefore(timestamp);
}

/** Formats as "January", or as "December 2025" outside the current year. */
export function formatMonth(timestamp: string): string {
  return dayjs(timestamp).format(isInCurrentYear(timestamp) ? 'MMMM' : 'MMMM YYYY');
}

/** Formats as "9:30 PM". */
export function formatTime(timestamp: string): string {
  return dayjs(timestamp).format('h:mm A');
}

/** Formats as "Jan 7, 2027". */
export function formatFullDate(timestamp: string): string {
  return dayjs(timestamp).format('MMM D, YYYY');
}

/** Formats as "Thu, Jan 7 at 9:30 PM", with the year if it is not the current one. */
export function formatDateTime(timestamp: string): string {
  const date = dayjs(timestamp).format(isInCurrentYear(timestamp) ? 'ddd, MMM D' : 'ddd, MMM D, YYYY');
  return `${date} at ${formatTime(timestamp)}`;
}
