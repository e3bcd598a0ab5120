import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';

export function DiscardRecordingDialog({ onConfirm }: { onConfirm: () => void }): ReactNode {
  return (
    <ConfirmDialog
      title="Discard this recording?"
      message="The audio you just recorded will be deleted, and can’t be put back."
      confirmLabel="Discard"
      cancelLabel="Keep it"
      isDestructive
      onConfirm={onConfirm}
    />
  );
}
