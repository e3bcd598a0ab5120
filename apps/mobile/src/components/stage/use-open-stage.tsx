import type { ShowInput } from '@setlight/schema';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import type { ShowDetail } from '@/data/shows/show-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useNewShowRequest } from '@/hooks/stage/use-new-show-request';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { buildNewShowInput } from '@/lib/shows/show-input';
import { isPerformed } from '@/lib/shows/show-status';
import type { PerformanceMode } from '@/lib/stage/active-performance';

interface StageOpeners {
  /** If `show` was already performed, first asks whether to log a new show or to replace that performance. */
  openStageForShow: (mode: PerformanceMode, show: ShowDetail) => void;
  /**
   * The show is created when the performance starts, dated then; `showInput.venueName` may be blank.
   * `discardEditorValues` is called at that moment, and must disable the calling editor's `usePreventRemove`.
   */
  openStageForNewShow: (mode: PerformanceMode, showInput: ShowInput, discardEditorValues?: () => void) => void;
}

function describeReplacement(mode: PerformanceMode, { audioUri }: ShowDetail): string {
  if (audioUri === null) return 'Its time and start times are replaced when you save.';
  if (mode === 'timer') return 'Its time is replaced when you save. Its recording stays.';
  return 'Its recording and start times are deleted once the new recording is saved.';
}

export function useOpenStage(): StageOpeners {
  const { pushScreen } = useScreenNavigation();
  const openSheet = useOpenSheet();
  const [, setNewShowRequest] = useNewShowRequest();

  function openStageForNewShow(mode: PerformanceMode, showInput: ShowInput, discardEditorValues?: () => void): void {
    setNewShowRequest({ showInput, discardEditorValues });
    pushScreen({ pathname: '/stage', params: { mode } });
  }

  function openStageForShow(mode: PerformanceMode, show: ShowDetail): void {
    const openStage = (): void => pushScreen({ pathname: '/stage', params: { mode, showId: show.id } });
    if (!isPerformed(show)) return openStage();

    openSheet(
      <MenuSheet title="You’ve already done this show">
        <MenuItem
          icon={CopyPlus}
          label="Same again"
          description="A new show with the same venue and set. This one stays as it is."
          onPress={() => openStageForNewShow(mode, buildNewShowInput(show))}
        />
        <MenuItem
          icon={RotateCcw}
          label="Replace this one"
          description={describeReplacement(mode, show)}
          isDestructive
          onPress={openStage}
        />
      </MenuSheet>,
    );
  }

  return { openStageForShow, openStageForNewShow };
}
