import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { TextButton } from '@/components/ui/text-button';
import type { CloudSnapshot } from '@/data/backup/base-repository';
import { useCloseSheet, useOpenSheet } from '@/hooks/ui/use-sheet';
import { formatBackupTime } from '@/lib/backup-status';

import { RecordCountTable } from './record-count-table';
import type { RestoreDialogProps } from './restore-dialogs';

interface ExistingBackupSheetProps extends RestoreDialogProps {
  onReplace: (cloudSnapshot: CloudSnapshot) => void;
}

/** Asks what to do with a cloud Snapshot that this device's records do not descend from. */
export function ExistingBackupSheet({ candidate, onConfirm, onReplace }: ExistingBackupSheetProps): ReactNode {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const { snapshot, download } = candidate;
  const time = formatBackupTime(snapshot.exportedAt);

  function confirmReplacement(revision: string): void {
    closeSheet();
    openSheet(
      <ConfirmDialog
        title="Replace the cloud backup?"
        message={`Anything that is only in the backup from ${time} is lost for good.`}
        confirmLabel="Replace"
        isDestructive
        onConfirm={() => onReplace({ snapshot, revision })}
      >
        <RecordCountTable candidate={candidate} />
      </ConfirmDialog>,
    );
  }

  return (
    <ConfirmDialog
      title="This account has a backup"
      message={`From ${time}. Restoring it replaces what is on this device. Until you choose, nothing is uploaded.`}
      confirmLabel="Restore"
      cancelLabel="Not now"
      onConfirm={onConfirm}
    >
      <RecordCountTable candidate={candidate} />
      {download?.isReplaceable && (
        <TextButton label="Replace cloud backup" color="error" onPress={() => confirmReplacement(download.revision)} />
      )}
    </ConfirmDialog>
  );
}
