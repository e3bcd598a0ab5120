import FileDown from 'lucide-react-native/icons/file-down';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ButtonRow } from '@/components/ui/list-group-row';
import { usePrepareFileRestore, useShareSnapshotFile } from '@/hooks/backup/use-snapshot-mutations';

import { RestoreDialog } from './restore-dialogs';
import { useFailureToasts } from './use-failure-toasts';
import { useRestoreFlow } from './use-restore-flow';

export function BackupFileGroup(): ReactNode {
  const fileShare = useShareSnapshotFile();
  const fileRestore = useRestoreFlow(usePrepareFileRestore(), (props) => <RestoreDialog {...props} />);
  const { reportFailure } = useFailureToasts();

  function shareFile(): void {
    fileShare.mutate(undefined, { onError: (error) => reportFailure('Couldn’t save the file.', error) });
  }

  return (
    <ListGroup title="Backup files" footer="A backup holds everything but your recordings. A file needs no account.">
      <ButtonRow
        icon={FileDown}
        iconTint="blue"
        label="Save backup file"
        isBusy={fileShare.isPending}
        onPress={shareFile}
      />
      <ButtonRow
        icon={FolderOpen}
        iconTint="purple"
        label="Restore from file"
        isBusy={fileRestore.isBusy}
        onPress={fileRestore.startRestore}
      />
    </ListGroup>
  );
}
