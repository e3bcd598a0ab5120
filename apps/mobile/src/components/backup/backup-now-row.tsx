import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { ButtonRow } from '@/components/ui/list-group-row';
import type { BackupState } from '@/data/backup/backup-store';
import { useBackupState } from '@/hooks/backup/use-backup-state';
import { useBackUpNow } from '@/hooks/backup/use-snapshot-mutations';
import { useToaster } from '@/hooks/ui/use-toaster';
import { getFailureReason } from '@/lib/backup/backup-error';
import { formatBackupTime, getBackupStatus, type BackupStatus } from '@/lib/backup/backup-status';

import { FAILURE_MESSAGES } from './failure-messages';
import { useQueuedBackupHandler } from './use-queued-backup-handler';

const STATUS_ICONS: Partial<Record<BackupStatus, ReactNode>> = {
  queued: <Icon icon={Clock} color="warning" />,
  backedUp: <Icon icon={CircleCheck} color="success" />,
};

function describeStatus(status: BackupStatus, { lastBackupAt, queueEntry }: BackupState): string {
  const lastBackupLine = lastBackupAt === null ? 'No backup yet' : `Last backup ${formatBackupTime(lastBackupAt)}`;
  const queueReason = queueEntry?.reason ? FAILURE_MESSAGES[queueEntry.reason] : 'The last try was interrupted.';

  if (status === 'inProgress') return 'Backing up…';
  if (queueEntry?.reason === 'choiceRequired') return `${queueReason} Tap to choose what to keep.`;
  if (status === 'queued') return `Queued. ${queueReason}\n${lastBackupLine}`;
  if (status === 'changed') return `Changes not backed up yet\n${lastBackupLine}`;
  return lastBackupLine;
}

export function BackupNowRow(): ReactNode {
  const state = useBackupState();
  const backup = useBackUpNow();
  const { displayToast } = useToaster();
  const handleQueuedBackup = useQueuedBackupHandler();
  const status = backup.isPending ? 'inProgress' : getBackupStatus(state);

  function startBackup(): void {
    backup.mutate(undefined, {
      onSuccess: () => displayToast({ tone: 'success', message: 'Backed up.' }),
      onError: (error) => handleQueuedBackup(getFailureReason(error)),
    });
  }

  return (
    <ButtonRow
      icon={CloudUpload}
      iconTint="blue"
      label="Backup now"
      description={describeStatus(status, state)}
      accessory={STATUS_ICONS[status] ?? null}
      isBusy={status === 'inProgress'}
      onPress={startBackup}
    />
  );
}
