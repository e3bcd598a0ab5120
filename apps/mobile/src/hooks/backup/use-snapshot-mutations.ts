import { useIsMutating } from '@tanstack/react-query';

import type { CloudSnapshot } from '@/data/backup/base-repository';
import { buildRestoreCandidate, prepareUndoRestore, type RestoreCandidate } from '@/data/backup/restore-workflow';
import { readSnapshotFile, shareSnapshotFile } from '@/data/backup/snapshot-file';
import { useDatabase } from '@/hooks/database/use-database';
import { useServices } from '@/hooks/platform/use-services';

import { useBackupMutation, type BackupMutation } from './use-backup-mutation';

const CLOUD_RESTORE_KEY = ['prepareCloudRestore'];

export function useBackUpNow(): BackupMutation {
  return useBackupMutation((controller) => controller.backUpNow());
}

export function useSetAutoBackup(): BackupMutation<boolean> {
  return useBackupMutation((controller, autoBackup: boolean) => controller.setAutoBackup(autoBackup));
}

export function useReplaceCloudSnapshot(): BackupMutation<CloudSnapshot> {
  return useBackupMutation((controller, cloudSnapshot: CloudSnapshot) =>
    controller.replaceCloudSnapshot(cloudSnapshot),
  );
}

export function useMergeCloudSnapshot(): BackupMutation<CloudSnapshot> {
  return useBackupMutation((controller, cloudSnapshot: CloudSnapshot) => controller.mergeCloudSnapshot(cloudSnapshot));
}

export function useShareSnapshotFile(): BackupMutation {
  const services = useServices();
  const database = useDatabase();
  return useBackupMutation(({ state$ }) => shareSnapshotFile(services, database, state$.deviceId.peek()));
}

export function usePrepareCloudRestore(): BackupMutation<void, RestoreCandidate> {
  return useBackupMutation((controller) => controller.prepareCloudRestore(), CLOUD_RESTORE_KEY);
}

/** Whether any component is downloading the cloud Snapshot, and so is about to open its confirmation. */
export function useIsPreparingCloudRestore(): boolean {
  return useIsMutating({ mutationKey: CLOUD_RESTORE_KEY }) > 0;
}

/** Its result is null if the user cancels the picker. */
export function usePrepareFileRestore(): BackupMutation<void, RestoreCandidate | null> {
  const database = useDatabase();
  const { documentPicker } = useServices();
  return useBackupMutation(async () => {
    const [document] = await documentPicker.pickDocuments({ isMultiple: false });
    return document ? buildRestoreCandidate(database, await readSnapshotFile(document)) : null;
  });
}

export function usePrepareUndoRestore(): BackupMutation<void, RestoreCandidate> {
  const database = useDatabase();
  return useBackupMutation(async () => prepareUndoRestore(database));
}

export function useRestoreSnapshot(): BackupMutation<RestoreCandidate> {
  return useBackupMutation((controller, candidate: RestoreCandidate) => controller.restoreSnapshot(candidate));
}
