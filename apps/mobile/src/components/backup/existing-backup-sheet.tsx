import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Sheet } from '@/components/ui/sheet';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import type { CloudSnapshot } from '@/data/backup/base-repository';
import { useCloseSheet, useOpenSheet } from '@/hooks/ui/use-sheet';
import { formatBackupTime } from '@/lib/backup/backup-status';

import { RecordCountTable } from './record-count-table';
import type { RestoreDialogProps } from './restore-dialogs';

// Three buttons share a row in the widest sheet, and two on a phone.
const MIN_BUTTON_WIDTH = 116;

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
  const hasLocalRecords = Object.values(localCounts).some((count) => count > 0);

  function closeAndRun(action: () => void): void {
    closeSheet();
    action();
  }

  function confirmReplacement(revision: string): void {
    closeSheet();
    openSheet(
      <ConfirmDialog
        title="Replace the cloud backup?"
        message="What is only in the backup is lost for good, on your other devices too."
        confirmLabel="Replace"
        isDestructive
        onConfirm={() => onReplace({ snapshot, revision })}
      >
        <RecordCountTable candidate={candidate} emphasizedSide="local" />
      </ConfirmDialog>,
    );
  }

  const footer = (
    <View style={styles.buttons}>
      {download?.isReplaceable && (
        <TextButton
          label="Replace cloud backup"
          color="error"
          onPress={() => confirmReplacement(download.revision)}
          style={styles.fullWidth}
        />
      )}
      <Button label="Not now" variant="secondary" onPress={closeSheet} style={styles.button} />
      <Button
        label="Restore"
        variant={hasLocalRecords ? 'secondary' : 'primary'}
        onPress={() => closeAndRun(onConfirm)}
        style={styles.button}
      />
      {hasLocalRecords && download && (
        <Button
          label="Combine"
          onPress={() => closeAndRun(() => onMerge({ snapshot, revision: download.revision }))}
          style={styles.button}
        />
      )}
    </View>
  );
  const explanation = hasLocalRecords
    ? 'Combine keeps everything from both. Restore replaces what is on this device.'
    : 'Restore it to bring your material to this device.';
  // The cloud Snapshot is replaceable only after a restore from a file or an undo.
  const { title, cause } = download?.isReplaceable
    ? { title: 'Your backup differs', cause: `It’s from ${time}, and a restore changed this device.` }
    : { title: 'This account has a backup', cause: `From ${time}.` };

  return (
    <Sheet title={title} message={`${cause} ${explanation}`} footer={footer}>
      <RecordCountTable candidate={candidate} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: MIN_BUTTON_WIDTH },
  fullWidth: { width: '100%' },
});
