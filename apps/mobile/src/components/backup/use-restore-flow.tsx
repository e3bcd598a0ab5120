import type { ReactNode } from 'react';

import type { RestoreCandidate } from '@/data/backup/restore-workflow';
import type { BackupMutation } from '@/hooks/backup/use-backup-mutation';
import { useRestoreSnapshot } from '@/hooks/backup/use-snapshot-mutations';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { useToaster } from '@/hooks/ui/use-toaster';

import type { RestoreDialogProps } from './restore-dialogs';
import { useFailureToasts } from './use-failure-toasts';

interface RestoreFlow {
  isBusy: boolean;
  startRestore: () => void;
}

/** Loads a Snapshot with `preparation`, asks for confirmation with `renderDialog`, restores it and reports the result. */
export function useRestoreFlow<TCandidate extends RestoreCandidate | null>(
  preparation: BackupMutation<void, TCandidate>,
  renderDialog: (props: RestoreDialogProps) => ReactNode,
): RestoreFlow {
  const restoration = useRestoreSnapshot();
  const openSheet = useOpenSheet();
  const { displayToast } = useToaster();
  const { reportFailure } = useFailureToasts();

  function handleError(error: unknown): void {
    reportFailure('Nothing was restored.', error);
  }

  function restoreCandidate(candidate: RestoreCandidate): void {
    const message = candidate.isUndo ? 'Restore undone.' : 'Your material is restored.';
    restoration.mutate(candidate, {
      onSuccess: () => displayToast({ tone: 'success', message }),
      onError: handleError,
    });
  }

  function confirmCandidate(candidate: RestoreCandidate | null): void {
    if (candidate) openSheet(renderDialog({ candidate, onConfirm: () => restoreCandidate(candidate) }));
  }

  return {
    isBusy: preparation.isPending || restoration.isPending,
    startRestore: () => preparation.mutate(undefined, { onSuccess: confirmCandidate, onError: handleError }),
  };
}
