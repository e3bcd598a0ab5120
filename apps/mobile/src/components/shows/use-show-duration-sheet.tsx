import { MAX_SET_LENGTH_SEC, type Show } from '@setlight/schema';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { DurationSheet } from '@/components/ui/duration-sheet';
import { useClearShowTiming, useSetShowDuration } from '@/hooks/shows/use-show-timing';
import { useOpenSheet } from '@/hooks/ui/use-sheet';

/** Returns the function that opens the sheet. */
export function useShowDurationSheet({ id, durationSec, audioUri }: Show): () => void {
  const openSheet = useOpenSheet();
  const { mutate: setDuration } = useSetShowDuration(id);
  const { mutate: clearTiming } = useClearShowTiming();
  // The start times of a recorded show are positions in its recording.
  const canClear = durationSec !== null && audioUri === null;

  function confirmClear(): void {
    openSheet(
      <ConfirmDialog
        title="Remove this time?"
        message="The start times of its bits are removed too. Notes and ratings stay."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => clearTiming(id)}
      />,
    );
  }

  return () =>
    openSheet(
      <DurationSheet
        title="Time on stage"
        initialSec={durationSec ?? 0}
        maxSec={MAX_SET_LENGTH_SEC}
        onConfirm={setDuration}
        clearAction={canClear ? { label: 'Remove time', onPress: confirmClear } : undefined}
      />,
    );
}
