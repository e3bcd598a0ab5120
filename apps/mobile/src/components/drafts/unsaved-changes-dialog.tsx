import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { LeaveBlockedHandler, UnsavedChangesActions } from '@/hooks/drafts/use-draft-form';
import { useCloseSheet, useOpenSheet } from '@/hooks/ui/use-sheet';

function UnsavedChangesDialog({ onSave, onDiscard }: UnsavedChangesActions): ReactNode {
  const closeSheet = useCloseSheet();

  function closeAndRun(action: () => void): void {
    closeSheet();
    action();
  }

  return (
    <Sheet
      title="Save your changes?"
      message="Discarding them can’t be undone."
      footer={
        <>
          <Button label="Save" onPress={() => closeAndRun(onSave)} />
          <Button label="Discard" variant="destructive" onPress={() => closeAndRun(onDiscard)} />
          <Button label="Keep editing" variant="secondary" onPress={closeSheet} />
        </>
      }
    />
  );
}

/** Returns the `onLeaveBlocked` option of `useDraftForm`. */
export function useUnsavedChangesDialog(): LeaveBlockedHandler {
  const openSheet = useOpenSheet();
  return (actions) => openSheet(<UnsavedChangesDialog {...actions} />);
}
