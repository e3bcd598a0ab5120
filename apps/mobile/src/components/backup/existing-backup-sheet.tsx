import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Sheet } from '@/components/ui/sheet';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import type { CloudSnapshot } from '@/data/backup/base-repository';
import { useCloseSheet, useOpenSheet } from '@/hooks/ui/use-sheet';
import { formatBackupTime } from '@/lib/backup-status';

import { RecordCountTable } from './record-count-table';
import type { RestoreDialogProps } from './restore-dialogs';

const TITLE = 'This account has a backup';

interface ExistingBackupSheetProps extends RestoreDialogProps {
  onMerge: (cloudSnapshot: CloudSnapshot) => void;
  onReplace: (cloudSnapshot: CloudSnapshot) => void;
}

/** Asks what to do with a cloud Snapshot that this device's records do not descend from. */
export function ExistingBackupSheet({ candidate, onConfirm, onMerge, onReplace }: ExistingBackupSheetProps): ReactNode {
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const { snapshot, download, localCounts } = candidate;
  const time = formatBackupTime(snapshot.exportedAt);

  function closeAndRun(action: () => void): void {
    closeSheet();
    action();
  }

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

  const details = (
    <>
      <RecordCountTable candidate={candidate} />
      {download?.isReplaceable && (
        <TextButton label="Replace cloud backup" color="error" onPress={() => confirmReplacement(download.revision)} />
      )}
    </>
  );

  const isDeviceEmpty = Object.values(localCounts).every((count) => count === 0);
  if (isDeviceEmpty || !download) {
    return (
      <ConfirmDialog
        title={TITLE}
        message={`From ${time}. Restore it to bring your material to this device.`}
        confirmLabel="Restore"
        cancelLabel="Not now"
        onConfirm={onConfirm}
      >
        {details}
      </ConfirmDialog>
    );
  }

  const cloudSnapshot = { snapshot, revision: download.revision };
  return (
    <Sheet
      title={TITLE}
      message={`From ${time}. Combine keeps everything from both. Restore replaces what is on this device.`}
      footer={
        <>
          <Button label="Combine" onPress={() => closeAndRun(() => onMerge(cloudSnapshot))} />
          <View style={styles.buttonRow}>
            <Button label="Not now" variant="secondary" onPress={closeSheet} style={styles.button} />
            <Button label="Restore" variant="secondary" onPress={() => closeAndRun(onConfirm)} style={styles.button} />
          </View>
        </>
      }
    >
      {details}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
