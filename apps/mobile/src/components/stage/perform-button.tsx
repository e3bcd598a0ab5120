import type { SetList } from '@setlight/schema';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { buildNewShowInput } from '@/lib/shows/show-input';
import type { PerformanceMode } from '@/lib/stage/active-performance';

import { useOpenStage } from './use-open-stage';

/** Opens the stage for a new show of `setList`. */
export function PerformButton({ setList }: { setList: Pick<SetList, 'id' | 'name'> }): ReactNode {
  const openSheet = useOpenSheet();
  const { openStageForNewShow } = useOpenStage();

  function openStage(mode: PerformanceMode): void {
    openStageForNewShow(mode, { ...buildNewShowInput(null), setListId: setList.id });
  }

  function openModeMenu(): void {
    openSheet(
      <MenuSheet title={`Perform “${setList.name}”`} message="You can name the venue afterwards.">
        <MenuItem
          icon={Mic}
          label="Record"
          description="Your set and the clock on screen, and audio to listen back to."
          onPress={() => openStage('recorder')}
        />
        <MenuItem
          icon={Timer}
          label="Time it"
          description="Just your set and the clock."
          onPress={() => openStage('timer')}
        />
      </MenuSheet>,
    );
  }

  return <Button label="Perform" icon={Play} isIconFilled isCompact onPress={openModeMenu} />;
}
