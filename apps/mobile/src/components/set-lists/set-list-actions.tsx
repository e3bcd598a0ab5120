import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import { useOpenSheet } from '@/hooks/ui/use-sheet';

interface SetListActionsProps {
  name: string;
  onRename: () => void;
  onDelete: () => void;
}

/** The actions at the end of the editor's header. */
export function SetListActions({ name, onRename, onDelete }: SetListActionsProps): ReactNode {
  const openSheet = useOpenSheet();

  function confirmDeletion(): void {
    openSheet(
      <ConfirmDialog
        title="Delete this set list?"
        message={`“${name}” will be deleted. Its bits and its shows are kept.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={onDelete}
      />,
    );
  }

  function openMenu(): void {
    openSheet(
      <MenuSheet title={name}>
        <MenuItem icon={Pencil} label="Rename" onPress={onRename} />
        <MenuItem icon={Trash} label="Delete set list" isDestructive onPress={confirmDeletion} />
      </MenuSheet>,
    );
  }

  return <IconButton icon={Ellipsis} label="More actions" onPress={openMenu} />;
}
