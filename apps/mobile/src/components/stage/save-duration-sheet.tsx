import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { SheetActions } from '@/components/ui/sheet-actions';
import { TextButton } from '@/components/ui/text-button';
import { useCloseSheet } from '@/hooks/ui/use-sheet';
import { formatDuration } from '@/lib/duration';
import { isUnnamedVenue } from '@/lib/shows/venue';
import type { PerformancePlan } from '@/lib/stage/active-performance';

interface SaveDurationSheetProps {
  plan: PerformancePlan;
  durationSec: number;
  /** Calls `closeSheet` only on success, so that a failed save can be retried. */
  onSave: (closeSheet: () => void) => void;
  onDiscard: () => void;
  onCancel: () => void;
}

function buildMessage({ showInput, previousDurationSec }: PerformancePlan): string {
  const venueSuffix = isUnnamedVenue(showInput) ? '' : ` at ${showInput.venueName}`;
  if (previousDurationSec === null) return `It’s logged as the length of your set${venueSuffix}.`;
  return `It replaces the ${formatDuration(previousDurationSec)} saved for this show${venueSuffix}.`;
}

/** Not dismissible, because an accidental tap on the backdrop would cancel the stop and lose its time. */
export function SaveDurationSheet({
  plan,
  durationSec,
  onSave,
  onDiscard,
  onCancel,
}: SaveDurationSheetProps): ReactNode {
  const closeSheet = useCloseSheet();

  function handleDiscard(): void {
    closeSheet();
    onDiscard();
  }

  return (
    <Sheet
      title={`Save ${formatDuration(durationSec)} to this show?`}
      message={buildMessage(plan)}
      isDismissible={false}
      footer={
        <>
          <SheetActions
            confirmLabel="Save"
            cancelLabel="Keep timing"
            onConfirm={() => onSave(closeSheet)}
            onCancel={onCancel}
          />
          <TextButton label="Discard this time" color="error" onPress={handleDiscard} />
        </>
      }
    />
  );
}
