import type { SetList } from '@setlight/schema';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { ShareSetListButton } from '@/components/export/share-set-list-button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton, IconButtonGroup } from '@/components/ui/icon-button';
import { MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useDuplicateSetList } from '@/hooks/set-lists/use-set-lists';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { useToaster } from '@/hooks/ui/use-toaster';

interface SetListActionsProps {
  setList: SetList;
  onCheckVenue: () => void;
  onRename: () => void;
  onDelete: () => void;
}

/** The actions at the end of the editor's header. */
export function SetListActions({ setList, onCheckVenue, onRename, onDelete }: SetListActionsProps): ReactNode {
  const openSheet = useOpenSheet();
  const { replaceScreen } = useScreenNavigation();
  const { displayToast } = useToaster();
  const duplicateMutation = useDuplicateSetList();

  function duplicateSetList(): void {
    duplicateMutation.mutate(setList.id, {
      onSuccess: (copy) => {
        replaceScreen(`/set-lists/${copy.id}`);
        displayToast({ tone: 'success', message: 'Duplicated. You’re now editing the copy.' });
      },
    });
  }

  function confirmDeletion(): void {
    openSheet(
      <ConfirmDialog
        title="Delete this set list?"
        message={`“${setList.name}” goes to Trash. Its bits and its shows stay. You can put it back from Settings.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={onDelete}
      />,
    );
  }

  function openMenu(): void {
    openSheet(
      <MenuSheet title={setList.name}>
        <MenuItem icon={MapPin} label="Check against a venue" onPress={onCheckVenue} />
        <MenuItem icon={Copy} label="Duplicate" onPress={duplicateSetList} />
        <MenuItem icon={Pencil} label="Rename" onPress={onRename} />
        <MenuItem icon={Trash} label="Delete set list" isDestructive onPress={confirmDeletion} />
      </MenuSheet>,
    );
  }

  return (
    <IconButtonGroup>
      <ShareSetListButton setList={setList} />
      <IconButton icon={Ellipsis} label="More actions" variant="plain" onPress={openMenu} />
    </IconButtonGroup>
  );
}
