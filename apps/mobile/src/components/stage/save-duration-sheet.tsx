import type { Show } from '@setlight/schema';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { SheetActions } from '@/components/ui/sheet-actions';
import { useCloseSheet } from '@/hooks/ui/use-sheet';
import { formatDuration } from '@/lib/duration';

interface SaveDurationSheetProps {
  show: Show;
  durationSec: number;
  /** Calls `closeSheet` only on success, so that a failed save can be retried. */
  onSave: (closeSheet: () => void) => void;
  onDiscard: () => void;
  onCancel: () => void;
}

function buildMessage({ venueName, durationSec }: Show): string {
  if (durationSec === null) return `That’s your time on stage at ${venueName}.`;
  return `It replaces the ${formatDuration(durationSec)} saved for this show at ${venueName}.`;
}

/** Not dismissible, because a stray tap on the backdrop would cancel the stop and lose its time. */
export function SaveDurationSheet({
  show,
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
      message={buildMessage(show)}
      isDismissible={false}
      footer={
        <>
          <SheetActions
            confirmLabel="Save"
            cancelLabel="Keep timing"
            onConfirm={() => onSave(closeSheet)}
            onCancel={onCancel}
          />
          <Button label="Discard this time" variant="link" onPress={handleDiscard} />
        </>
      }
    />
  );
}
