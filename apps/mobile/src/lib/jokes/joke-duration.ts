import { SECONDS_PER_MINUTE } from '@/lib/duration';

/** Formats as m:ss up to 99:59, the units in which a joke's duration is entered. */
export function formatJokeDuration(durationSec: number): string {
  const minutes = Math.floor(durationSec / SECONDS_PER_MINUTE);
  const seconds = durationSec % SECONDS_PER_MINUTE;
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}
