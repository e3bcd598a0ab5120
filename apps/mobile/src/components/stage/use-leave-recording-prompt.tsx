import { usePreventRemove } from 'expo-router';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';

import { MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import { useActivePerformance } from '@/hooks/stage/use-active-performance';
import { usePerformanceCommand } from '@/hooks/stage/use-performance-command';
import { useOpenSheet } from '@/hooks/ui/use-sheet';

import { DiscardRecordingDialog } from './discard-recording-dialog';

/** Asks before Back or Close ends a recording, which continues meanwhile. Ignores both while `isLocked`. */
export function useLeaveRecordingPrompt(isLocked: boolean): void {
  const performance = useActivePerformance();
  const runCommand = usePerformanceCommand();
  const openSheet = useOpenSheet();

  function stopRecording(): void {
    runCommand((controller) => controller.stop(Date.now()));
  }

  function confirmDiscard(): void {
    openSheet(<DiscardRecordingDialog onConfirm={() => runCommand((controller) => controller.discard())} />);
  }

  usePreventRemove(performance !== null, () => {
    if (isLocked) return;
    openSheet(
      <MenuSheet title="Finished recording?">
        <MenuItem icon={Square} label="Stop and save" onPress={stopRecording} />
        <MenuItem icon={Trash} label="Discard this recording" isDestructive onPress={confirmDiscard} />
      </MenuSheet>,
    );
  });
}
