import { MAX_SET_LENGTH_SEC } from '@setlight/schema';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import FlagOff from 'lucide-react-native/icons/flag-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { DurationSheet } from '@/components/ui/duration-sheet';
import { MenuItem, MenuSheet } from '@/components/ui/menu-sheet';
import type { PlaybackController } from '@/data/playback/playback-controller';
import type { PerformedJokeSummary } from '@/data/shows/performed-joke-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useRemovePerformedJoke, useSetJokeStart } from '@/hooks/shows/use-performed-joke-mutations';
import { useOpenSheet } from '@/hooks/ui/use-sheet';
import { formatDuration } from '@/lib/duration';
import { isJokeDeleted } from '@/lib/shows/show-status';

/** Returns the function that opens the menu. It offers the playback position at that moment as the start time. */
export function usePerformedJokeMenu(
  performedJoke: PerformedJokeSummary,
  playback: PlaybackController | null,
): () => void {
  const { pushScreen } = useScreenNavigation();
  const openSheet = useOpenSheet();
  const { mutate: setStart } = useSetJokeStart();
  const { mutate: removeJoke } = useRemovePerformedJoke();
  const { id, jokeId, title, startSec } = performedJoke;

  function openStartTimeSheet(initialSec: number): void {
    const maxSec = playback?.durationSec ?? MAX_SET_LENGTH_SEC;
    openSheet(
      <DurationSheet
        title="Start time"
        message={title}
        initialSec={initialSec}
        maxSec={maxSec}
        onConfirm={(newStartSec) => setStart({ id, startSec: Math.min(newStartSec, maxSec) })}
      />,
    );
  }

  return () => {
    const positionSec = playback?.state$.positionSec.peek() ?? null;
    openSheet(
      <MenuSheet title={title} message={startSec === null ? undefined : `Starts at ${formatDuration(startSec)}`}>
        {positionSec !== null && (
          <MenuItem
            icon={Flag}
            label={`${startSec === null ? 'Set' : 'Move'} start to ${formatDuration(positionSec)}`}
            description="Where you are in the recording"
            onPress={() => setStart({ id, startSec: positionSec })}
          />
        )}
        {startSec !== null && (
          <>
            <MenuItem icon={Clock} label="Pick a start time" onPress={() => openStartTimeSheet(startSec)} />
            <MenuItem icon={FlagOff} label="Clear start time" onPress={() => setStart({ id, startSec: null })} />
          </>
        )}
        {!isJokeDeleted(performedJoke) && (
          <MenuItem icon={NotebookPen} label="Open bit" onPress={() => pushScreen(`/jokes/${jokeId}`)} />
        )}
        <MenuItem icon={CircleMinus} label="Remove from show" isDestructive onPress={() => removeJoke(performedJoke)} />
      </MenuSheet>,
    );
  };
}
