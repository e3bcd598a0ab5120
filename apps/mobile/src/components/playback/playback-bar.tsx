import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import type { PlaybackController } from '@/data/playback/playback-controller';
import { usePlaybackStatus } from '@/hooks/playback/use-playback-state';
import { useWaveformLevels } from '@/hooks/shows/use-show-queries';

import { PlayButton, RateButton } from './playback-buttons';
import { PlaybackErrorCard } from './playback-error-card';
import { PlaybackScrubber } from './playback-scrubber';
import { SkipButton } from './skip-button';

const PLAY_BUTTON_SIZE = 52;

export function PlaybackBar({ showId, playback }: { showId: string; playback: PlaybackController }): ReactNode {
  const status = usePlaybackStatus(playback);
  const levelsQuery = useWaveformLevels(showId);

  if (status === 'failed') return <PlaybackErrorCard title="Couldn’t play the recording" onRetry={playback.play} />;
  return (
    <Card style={styles.card}>
      <PlaybackScrubber playback={playback} levels={levelsQuery.data ?? []} />
      <View style={styles.controls}>
        <RateButton playback={playback} />
        <SkipButton playback={playback} direction="back" />
        <PlayButton playback={playback} size={PLAY_BUTTON_SIZE} />
        <SkipButton playback={playback} direction="forward" />
        <View style={styles.spacer} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.md },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: 320,
  },
  spacer: { width: MIN_TOUCH_TARGET },
});
