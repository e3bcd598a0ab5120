import type { ReactElement, ReactNode } from 'react';
import type { ScrollHandlerProcessed } from 'react-native-reanimated';

import { Separator } from '@/components/ui/separator';
import { SortableList } from '@/components/ui/sortable-list';
import { GUTTER } from '@/constants/theme';
import type { PlaybackController } from '@/data/playback/playback-controller';
import type { PerformedJokeSummary } from '@/data/shows/performed-joke-queries';
import type { ShowDetail } from '@/data/shows/show-queries';
import { usePlayingJokeId } from '@/hooks/playback/use-playback-state';
import { useMovePerformedJoke } from '@/hooks/shows/use-performed-joke-mutations';
import { useScrollBottomPadding } from '@/hooks/ui/use-scroll-bottom-padding';
import { useVenueHistory } from '@/hooks/venues/use-venue-history';
import { isUpcoming } from '@/lib/shows/show-status';

import { PerformedJokeRow } from './performed-joke-row';
import { PlannedJokeRow } from './planned-joke-row';
import { SortablePerformedJokeRow } from './sortable-performed-joke-row';

interface PerformedJokeListProps {
  show: ShowDetail;
  playback: PlaybackController | null;
  isReordering: boolean;
  header: ReactElement;
  footer: ReactElement;
  onScroll: ScrollHandlerProcessed;
}

/** The scrolling body of the show screen. */
export function PerformedJokeList({
  show,
  playback,
  isReordering,
  header,
  footer,
  onScroll,
}: PerformedJokeListProps): ReactNode {
  const paddingBottom = useScrollBottomPadding();
  const moveJoke = useMovePerformedJoke(show.id);
  const playingJokeId = usePlayingJokeId(playback, show.performedJokes);
  const isShowUpcoming = isUpcoming(show);
  const venueHistory = useVenueHistory(isShowUpcoming ? show : null);

  function renderRow(joke: PerformedJokeSummary, dragHandle: ReactNode): ReactNode {
    if (isShowUpcoming) return <PlannedJokeRow performedJoke={joke} lastPerformedAt={venueHistory[joke.jokeId]} />;
    if (isReordering) return <SortablePerformedJokeRow performedJoke={joke} dragHandle={dragHandle} />;
    return <PerformedJokeRow performedJoke={joke} playback={playback} isPlaying={joke.id === playingJokeId} />;
  }

  return (
    <SortableList
      items={show.performedJokes}
      getItemLabel={(joke) => joke.title}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingBottom }}
      onScroll={onScroll}
      onMove={moveJoke}
      renderItem={(joke, dragHandle) => (
        <>
          {renderRow(joke, dragHandle)}
          <Separator inset={GUTTER} />
        </>
      )}
    />
  );
}
