import type { SavedOutcome } from '@/data/stage/performance-outcome';
import { formatDuration } from '@/lib/duration';

export function describeSavedOutcome({ mode, durationSec, isRecovered }: SavedOutcome): string {
  const duration = formatDuration(durationSec);
  if (isRecovered) return `Setlight closed before your recording was saved. It recovered ${duration} of audio.`;
  return mode === 'recorder' ? `Saved your ${duration} recording.` : `Saved ${duration} to the show.`;
}
