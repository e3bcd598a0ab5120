import { MAX_SET_LENGTH_SEC, type LengthMode, type SetList } from '@setlight/schema';

import { DurationSheet } from '@/components/ui/duration-sheet';
import { useUpdateSetList } from '@/hooks/set-lists/use-set-lists';
import { useOpenSheet } from '@/hooks/ui/use-sheet';

import { TargetLengthSheet } from './target-length-sheet';

interface LengthSheets {
  /** Asks for the manual length the first time that manual mode is selected. */
  selectLengthMode: (lengthMode: LengthMode) => void;
  editManualLength: () => void;
  editTargetLength: () => void;
}

export function useLengthSheets(setList: SetList, lengthSec: number): LengthSheets {
  const openSheet = useOpenSheet();
  const { mutate: updateSetList } = useUpdateSetList(setList.id);

  function editManualLength(): void {
    openSheet(
      <DurationSheet
        title="Set length"
        message="Replaces your bits’ total."
        initialSec={Math.min(lengthSec, MAX_SET_LENGTH_SEC)}
        maxSec={MAX_SET_LENGTH_SEC}
        onConfirm={(manualLengthSec) => updateSetList({ lengthMode: 'manual', manualLengthSec })}
      />,
    );
  }

  function selectLengthMode(lengthMode: LengthMode): void {
    if (lengthMode === 'manual' && setList.manualLengthSec === null) editManualLength();
    else updateSetList({ lengthMode });
  }

  function editTargetLength(): void {
    openSheet(
      <TargetLengthSheet
        targetLengthSec={setList.targetLengthSec}
        onChange={(targetLengthSec) => updateSetList({ targetLengthSec })}
      />,
    );
  }

  return { selectLengthMode, editManualLength, editTargetLength };
}
