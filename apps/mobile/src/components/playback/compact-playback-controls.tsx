import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import type { PlaybackController } from '@/data/playback/playback-controller';
import { usePlaybackStatus } from '@/hooks/playback/use-playback-state';

import { PlayButton } from './playback-buttons';
import { SkipButton } from './skip-button';

/** Replaces the playback bar's controls while the bar is scrolled out of view. */
export function CompactPlaybackControls({ playback }: { playback: PlaybackController }): ReactNode {
  const status = usePlaybackStatus(playback);
  if (status === 'failed') return null;
  return (
    <Animated.View entering={FadeIn} style={styles.row}>
      <SkipButton playback={playback} direction="back" />
      <PlayButton playback={playback} size={MIN_TOUCH_TARGET} />
      <SkipButton playback={playback} direction="forward" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
});
