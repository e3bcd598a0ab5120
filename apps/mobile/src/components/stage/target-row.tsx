import type { ReactNode } from 'react';

import { TargetLengthSheet } from '@/components/set-lists/target-length-sheet';
import { ButtonRow } from '@/components/ui/list-group-row';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { formatDuration } from '@/lib/duration';

export interface TargetRowProps {
  targetLengthSec: number | null;
  onTargetChange: (targetLengthSec: number | null) => void;
}

export function TargetRow({ targetLengthSec, onTargetChange }: TargetRowProps): ReactNode {
  const openSheet = useOpenSheet();
  return (
    <ButtonRow
      label="Target"
      valueLabel={targetLengthSec === null ? 'None' : formatDuration(targetLengthSec)}
      onPress={() => openSheet(<TargetLengthSheet targetLengthSec={targetLengthSec} onChange={onTargetChange} />)}
    />
  );
}
