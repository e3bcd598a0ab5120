import type { PerformedJokeSummary } from '@/data/shows/performed-joke-queries';
import { formatDuration } from '@/lib/duration';

/** Formats as "at 2:44 · Deleted", without the parts that do not apply. */
export function describePerformedJoke({ startSec, jokeDurationSec }: PerformedJokeSummary): string {
  const parts = [];
  if (startSec !== null) parts.push(`at ${formatDuration(startSec)}`);
  if (jokeDurationSec === null) parts.push('Deleted');
  return parts.join(' · ');
}
