import CloudDownload from 'lucide-react-native/icons/cloud-download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ButtonRow, SwitchRow } from '@/components/ui/list-group-row';
import { useBackupState } from '@/hooks/backup/use-backup-state';
import {
  useIsPreparingCloudRestore,
  usePrepareCloudRestore,
  usePrepareUndoRestore,
  useSetAutoBackup,
} from '@/hooks/backup/use-snapshot-mutations';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { formatBackupTime } from '@/lib/backup/backup-status';

import { BackupNowRow } from './backup-now-row';
import { RestoreDialog, UndoRestoreDialog } from './restore-dialogs';
import { useRestoreFlow } from './use-restore-flow';

function AccountRow(): ReactNode {
  const { isSignedIn, accountEmail } = useBackupState();
  const { pushScreen } = useScreenNavigation();

  if (isSignedIn && accountEmail !== null) {
    return (
      <ButtonRow icon={UserRound} label={accountEmail} isSingleLine onPress={() => pushScreen('/settings/account')} />
    );
  }
  return (
    <ButtonRow
      icon={UserRound}
      label="Sign in"
      description="Keep your material safe in the cloud"
      onPress={() => pushScreen('/settings/sign-in')}
    />
  );
}

export function CloudBackupGroup(): ReactNode {
  const { isSignedIn, autoBackup, undoExportedAt } = useBackupState();
  const { pushScreen } = useScreenNavigation();
  const autoBackupChange = useSetAutoBackup();
  const isPreparingRestore = useIsPreparingCloudRestore();
  const cloudRestore = useRestoreFlow(usePrepareCloudRestore(), (props) => <RestoreDialog {...props} />);
  const undoRestore = useRestoreFlow(usePrepareUndoRestore(), (props) => <UndoRestoreDialog {...props} />);

  return (
    <ListGroup title="Backup">
      <AccountRow />
      <BackupNowRow />
      <SwitchRow
        icon={RefreshCw}
        iconTint="green"
        label="Auto backup"
        isChecked={autoBackup}
        onChange={autoBackupChange.mutate}
      />
      <ButtonRow
        icon={CloudDownload}
        iconTint="purple"
        label="Restore from backup"
        isBusy={cloudRestore.isBusy || isPreparingRestore}
        onPress={isSignedIn ? cloudRestore.startRestore : () => pushScreen('/settings/sign-in')}
      />
      {undoExportedAt !== null && (
        <ButtonRow
          icon={Undo2}
          iconTint="amber"
          label="Undo restore"
          description={`Back to ${formatBackupTime(undoExportedAt)}`}
          isBusy={undoRestore.isBusy}
          onPress={undoRestore.startRestore}
        />
      )}
    </ListGroup>
  );
}
