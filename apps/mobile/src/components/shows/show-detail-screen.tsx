import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StackHeader } from '@/components/navigation/stack-header';
import { CompactPlaybackControls } from '@/components/playback/compact-playback-controls';
import { PlaybackBar } from '@/components/playback/playback-bar';
import { PlaybackErrorCard } from '@/components/playback/playback-error-card';
import { Button } from '@/components/ui/button';
import { IconButton, IconButtonGroup } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { GUTTER, SPACING } from '@/constants/theme';
import type { ShowDetail } from '@/data/shows/show-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { usePlayback } from '@/hooks/playback/use-playback';
import { useListHeaderVisibility } from '@/hooks/shows/use-list-header-visibility';

import { PerformedJokeList } from './performed-joke-list';
import { PerformedJokesActions } from './performed-jokes-actions';
import { PerformedJokesHeading } from './performed-jokes-heading';
import { ShowActions } from './show-actions';
import { ShowLoader } from './show-loader';
import { ShowMenuButton } from './show-menu-button';
import { ShowNotesCard } from './show-notes-card';
import { ShowOverview } from './show-overview';

interface ShowDetailScreenProps {
  showId: string;
  /** The joke from whose start time the recording plays when the screen opens. */
  playJokeId?: string;
}

export function ShowDetailScreen({ showId, playJokeId }: ShowDetailScreenProps): ReactNode {
  return <ShowLoader showId={showId}>{(show) => <LoadedShow show={show} playJokeId={playJokeId} />}</ShowLoader>;
}

function LoadedShow({ show, playJokeId }: { show: ShowDetail; playJokeId?: string }): ReactNode {
  const { pushScreen } = useScreenNavigation();
  const playback = usePlayback(show, playJokeId);
  const { isHeaderVisible, handleHeaderLayout, handleScroll } = useListHeaderVisibility();
  const [isReordering, setIsReordering] = useState(false);
  const isAudioFileMissing = show.audioUri !== null && playback === null;
  const notes = show.notes.trim();

  const header = (
    <View>
      <View onLayout={handleHeaderLayout} style={styles.header}>
        <ShowOverview show={show} />
        <ShowActions show={show} />
        {playback && <PlaybackBar showId={show.id} playback={playback} />}
        {isAudioFileMissing && <PlaybackErrorCard title="The recording isn’t on this device" />}
      </View>
      <PerformedJokesHeading show={show} />
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      {!isReordering && <PerformedJokesActions show={show} onReorder={() => setIsReordering(true)} />}
      {notes !== '' && <ShowNotesCard notes={notes} />}
    </View>
  );

  return (
    <Screen>
      <StackHeader title={playback && !isHeaderVisible && <CompactPlaybackControls playback={playback} />}>
        {isReordering ? (
          <Button label="Done" isCompact onPress={() => setIsReordering(false)} />
        ) : (
          <IconButtonGroup>
            <IconButton
              icon={Pencil}
              label="Edit show"
              variant="plain"
              onPress={() => pushScreen(`/shows/${show.id}/edit`)}
            />
            <ShowMenuButton show={show} />
          </IconButtonGroup>
        )}
      </StackHeader>
      <PerformedJokeList
        show={show}
        playback={playback}
        isReordering={isReordering}
        header={header}
        footer={footer}
        onScroll={handleScroll}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.lg, paddingHorizontal: GUTTER },
  footer: { gap: SPACING.lg, paddingHorizontal: GUTTER, paddingTop: SPACING.lg },
});
