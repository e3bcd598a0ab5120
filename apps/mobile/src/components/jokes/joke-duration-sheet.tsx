import { MAX_JOKE_DURATION_SEC } from '@setlight/schema';
import type { ReactNode } from 'react';

import { DurationSheet } from '@/components/ui/duration-sheet';

interface JokeDurationSheetProps {
  /** Names the joke where the screen behind the sheet does not. */
  jokeTitle?: string;
  /** Displayed for reading aloud while the stopwatch runs. */
  notes?: string;
  initialSec: number;
  onConfirm: (durationSec: number) => void;
}

export function JokeDurationSheet({ jokeTitle, notes = '', initialSec, onConfirm }: JokeDurationSheetProps): ReactNode {
  return (
    <DurationSheet
      title="How long does it run?"
      message={jokeTitle}
      initialSec={initialSec}
      maxSec={MAX_JOKE_DURATION_SEC}
      stopwatchText={notes.trim() || 'Say it out loud. Leave room for laughs.'}
      onConfirm={onConfirm}
    />
  );
}
