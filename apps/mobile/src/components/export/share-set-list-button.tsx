import type { SetList } from '@setlight/schema';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import { useSetListExport } from '@/hooks/export/use-set-list-export';
import { useOpenSheet } from '@/hooks/ui/use-sheet';

export function ShareSetListButton({ setList }: { setList: Pick<SetList, 'id' | 'name'> }): ReactNode {
  const openSheet = useOpenSheet();
  const { shareSetList, printSetList } = useSetListExport(setList.id);

  function openMenu(): void {
    openSheet(
      <MenuSheet title={setList.name} message="Titles and times, without your notes.">
        <MenuItem
          icon={MessageSquareText}
          label="Share as text"
          description="For a message or a note"
          onPress={shareSetList}
        />
        <MenuItem icon={Printer} label="Print" description="Large type for the stage" onPress={printSetList} />
      </MenuSheet>,
    );
  }

  return <IconButton icon={Share} label="Share set list" variant="plain" onPress={openMenu} />;
}
