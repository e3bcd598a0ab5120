import { MAX_SET_LENGTH_SEC } from '@setlight/schema';
import type { ReactNode } from 'react';

import { DurationSheet } from '@/components/ui/duration-sheet';

const PRESET_MINUTES = [3, 5, 7, 10, 15, 20, 30, 45, 60];

interface TargetLengthSheetProps {
  targetLengthSec: number | null;
  /** Receives null when the target is removed or set to 0:00. */
  onChange: (targetLengthSec: number | null) => void;
}

export function TargetLengthSheet({ targetLengthSec, onChange }: TargetLengthSheetProps): ReactNode {
  return (
    <DurationSheet
      title="Target length"
      message="How long is your slot?"
      initialSec={targetLengthSec ?? 0}
      maxSec={MAX_SET_LENGTH_SEC}
      presetMinutes={PRESET_MINUTES}
      onConfirm={(durationSec) => onChange(durationSec === 0 ? null : durationSec)}
      clearAction={targetLengthSec === null ? undefined : { label: 'Remove target', onPress: () => onChange(null) }}
    />
  );
}
