import type { CloudSnapshot } from '@/data/backup/base-repository';
import {
  useIsPreparingCloudRestore,
  useMergeCloudSnapshot,
  usePrepareCloudRestore,
  useReplaceCloudSnapshot,
} from '@/hooks/backup/use-snapshot-mutations';
import { useToaster } from '@/hooks/ui/use-toaster';
import { getFailureReason, type FailureReason } from '@/lib/backup/backup-error';

import { ExistingBackupSheet } from './existing-backup-sheet';
import { useFailureToasts } from './use-failure-toasts';
import { useRestoreFlow } from './use-restore-flow';

/** Returns the function that says why a backup is queued or, if it waits for the user's choice, asks for that. */
export function useQueuedBackupHandler(): (reason: FailureReason) => void {
  const { displayToast } = useToaster();
  const { reportQueuedBackup } = useFailureToasts();
  const isPreparingRestore = useIsPreparingCloudRestore();
  const merge = useMergeCloudSnapshot();
  const replacement = useReplaceCloudSnapshot();

  function mergeCloudSnapshot(cloudSnapshot: CloudSnapshot): void {
    merge.mutate(cloudSnapshot, {
      onSuccess: () => displayToast({ tone: 'success', message: 'Your material is combined.' }),
      onError: (error) => reportQueuedBackup(getFailureReason(error)),
    });
  }

  function replaceCloudSnapshot(cloudSnapshot: CloudSnapshot): void {
    replacement.mutate(cloudSnapshot, {
      onSuccess: () => displayToast({ tone: 'success', message: 'Cloud backup replaced.' }),
      onError: (error) => reportQueuedBackup(getFailureReason(error)),
    });
  }

  const { startRestore } = useRestoreFlow(usePrepareCloudRestore(), (props) => (
    <ExistingBackupSheet {...props} onMerge={mergeCloudSnapshot} onReplace={replaceCloudSnapshot} />
  ));

  return (reason) => {
    if (reason !== 'choiceRequired') reportQueuedBackup(reason);
    else if (!isPreparingRestore) startRestore();
  };
}
