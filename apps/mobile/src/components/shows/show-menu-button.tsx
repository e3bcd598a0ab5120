import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import MicOff from 'lucide-react-native/icons/mic-off';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import type { ShowDetail } from '@/data/shows/show-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useDeleteRecording, useDeleteShow } from '@/hooks/shows/use-delete-show';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { formatDateTime } from '@/lib/dates';
import { isUpcoming } from '@/lib/shows/show-status';

import { useShowDurationSheet } from './use-show-duration-sheet';

function describeShowDeletion({ venueName, audioUri }: ShowDetail): string {
  const showOutcome = `Your show at ${venueName} goes to Trash, in Settings.`;
  if (audioUri === null) return `${showOutcome} Your bits and set lists stay.`;
  return `${showOutcome} Its recording is deleted now and can’t be put back.`;
}

export function ShowMenuButton({ show }: { show: ShowDetail }): ReactNode {
  const { pushScreen, goBack } = useScreenNavigation();
  const openSheet = useOpenSheet();
  const openDurationSheet = useShowDurationSheet(show);
  const { mutate: deleteShow } = useDeleteShow();
  const { mutate: deleteRecording } = useDeleteRecording();

  function confirmRecordingDeletion(): void {
    openSheet(
      <ConfirmDialog
        title="Delete this recording?"
        message="It can’t be put back. The show keeps its time, notes, ratings and start times."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => deleteRecording(show.id)}
      />,
    );
  }

  function confirmShowDeletion(): void {
    openSheet(
      <ConfirmDialog
        title="Delete this show?"
        message={describeShowDeletion(show)}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => deleteShow(show.id, { onSuccess: goBack })}
      />,
    );
  }

  function openMenu(): void {
    openSheet(
      <MenuSheet title={show.venueName} message={formatDateTime(show.performedAt)}>
        {show.setListName !== null && (
          <MenuItem
            icon={ListOrdered}
            label="Open set list"
            description={show.setListName}
            onPress={() => pushScreen(`/set-lists/${show.setListId}`)}
          />
        )}
        {!isUpcoming(show) && <MenuItem icon={Timer} label="Edit time on stage" onPress={openDurationSheet} />}
        {show.audioUri !== null && (
          <MenuItem icon={MicOff} label="Delete recording" isDestructive onPress={confirmRecordingDeletion} />
        )}
        <MenuItem icon={Trash} label="Delete show" isDestructive onPress={confirmShowDeletion} />
      </MenuSheet>,
    );
  }

  return <IconButton icon={Ellipsis} label="More" variant="plain" onPress={openMenu} />;
}
