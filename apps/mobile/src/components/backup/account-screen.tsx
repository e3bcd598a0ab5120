import { Redirect } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { StackHeader } from '@/components/navigation/stack-header';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListGroup } from '@/components/ui/list-group';
import { ButtonRow, StaticRow } from '@/components/ui/list-group-row';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { useDeleteAccount, useSignOut } from '@/hooks/backup/use-account-mutations';
import { useBackupState } from '@/hooks/backup/use-backup-state';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { useToaster } from '@/hooks/ui/use-toaster';

import { describeFailure } from './failure-messages';

export function AccountScreen(): ReactNode {
  const { accountEmail, isSignedIn } = useBackupState();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const openSheet = useOpenSheet();
  const { displayToast } = useToaster();
  const { goBack } = useScreenNavigation();

  function leaveScreen(summary: string): void {
    displayToast({ message: `${summary} Your material is still on this device.` });
    goBack();
  }

  function displayError(summary: string, error: unknown): void {
    displayToast({ tone: 'error', message: `${summary} ${describeFailure(error)}` });
  }

  function startSignOut(): void {
    signOut.mutate(undefined, {
      onSuccess: () => leaveScreen('Signed out.'),
      onError: (error) => displayError('Couldn’t sign out.', error),
    });
  }

  function startDeletion(): void {
    deletion.mutate(undefined, {
      onSuccess: () => leaveScreen('Account deleted.'),
      onError: (error) => displayError('The account wasn’t deleted.', error),
    });
  }

  function confirmDeletion(): void {
    openSheet(
      <ConfirmDialog
        title="Delete your cloud account?"
        message="Your cloud backup is erased for good and all your devices are signed out. What is on them stays."
        confirmLabel="Delete"
        isDestructive
        onConfirm={startDeletion}
      />,
    );
  }

  const isLeaving = [signOut, deletion].some((mutation) => mutation.isPending || mutation.isSuccess);
  if (!isSignedIn && !isLeaving) return <Redirect href="/settings/sign-in" />;

  return (
    <Screen>
      <StackHeader title="Account" />
      <ScreenScrollView>
        <ListGroup footer="Signing out stops backups. Your material stays on this device and in your last backup.">
          {accountEmail !== null && <StaticRow icon={UserRound} label={accountEmail} description="Signed in" />}
          <ButtonRow
            icon={LogOut}
            iconTint="blue"
            label="Sign out"
            accessory={null}
            isBusy={signOut.isPending}
            onPress={startSignOut}
          />
        </ListGroup>
        <ListGroup footer="Erases your address and your backup from the cloud. Your material stays on this device.">
          <ButtonRow
            icon={Trash}
            iconTint="red"
            label="Delete cloud account"
            isDestructive
            accessory={null}
            isBusy={deletion.isPending}
            onPress={confirmDeletion}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
