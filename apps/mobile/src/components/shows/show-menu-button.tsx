import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import type { ShowDetail } from '@/data/shows/show-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useDeleteShow } from '@/hooks/shows/use-delete-show';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { formatDateTime } from '@/lib/dates';

export function ShowMenuButton({ show }: { show: ShowDetail }): ReactNode {
  const { pushScreen, goBack } = useScreenNavigation();
  const openSheet = useOpenSheet();
  const deleteMutation = useDeleteShow();

  function confirmDeletion(): void {
    openSheet(
      <ConfirmDialog
        title="Delete this show?"
        message={`Your show at ${show.venueName} goes, with its time and notes. Your bits and set lists stay.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => deleteMutation.mutate(show.id, { onSuccess: goBack })}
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
        <MenuItem icon={Trash} label="Delete show" isDestructive onPress={confirmDeletion} />
      </MenuSheet>,
    );
  }

  return <IconButton icon={Ellipsis} label="More" variant="plain" onPress={openMenu} />;
}
