import dayjs from 'dayjs';
import durationPlugin from 'dayjs/plugin/duration';

dayjs.extend(durationPlugin);

export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_HOUR = 3600;

/** Formats as m:ss, or as h:mm:ss from one hour. */
export function formatDuration(durationSec: number): string {
  const duration = dayjs.duration(Math.floor(durationSec), 'seconds');
  if (durationSec < SECONDS_PER_HOUR) return duration.format('m:ss');
  return `${Math.floor(duration.asHours())}:${duration.format('mm:ss')}`;
}

/** Formats as "+0:30", "-0:45" or "0:00". */
export function formatSignedDuration(differenceSec: number): string {
  if (differenceSec === 0) return formatDuration(0);
  return `${differenceSec > 0 ? '+' : '-'}${formatDuration(Math.abs(differenceSec))}`;
}
