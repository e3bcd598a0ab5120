import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import type { RestoreCandidate } from '@/data/backup/restore-workflow';
import { formatBackupTime } from '@/lib/backup/backup-status';

import { RecordCountTable } from './record-count-table';

export interface RestoreDialogProps {
  candidate: RestoreCandidate;
  onConfirm: () => void;
}

export function RestoreDialog({ candidate, onConfirm }: RestoreDialogProps): ReactNode {
  const time = formatBackupTime(candidate.snapshot.exportedAt);
  const changesClause = candidate.hasLocalChanges ? ', including changes that aren’t backed up' : '';
  return (
    <ConfirmDialog
      title="Restore this backup?"
      message={`From ${time}. It replaces what is on this device${changesClause}. Your recordings stay.`}
      confirmLabel="Restore"
      onConfirm={onConfirm}
    >
      <RecordCountTable candidate={candidate} />
    </ConfirmDialog>
  );
}

export function UndoRestoreDialog({ candidate, onConfirm }: RestoreDialogProps): ReactNode {
  const time = formatBackupTime(candidate.snapshot.exportedAt);
  return (
    <ConfirmDialog
      title="Undo the restore?"
      message={`This device goes back to ${time}, without any changes since. You can undo this too.`}
      confirmLabel="Undo"
      onConfirm={onConfirm}
    >
      <RecordCountTable candidate={candidate} />
    </ConfirmDialog>
  );
}
