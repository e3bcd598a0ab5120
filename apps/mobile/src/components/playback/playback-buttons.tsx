import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import type { PlaybackController } from '@/data/playback/playback-controller';
import { usePlaybackRate, usePlaybackStatus } from '@/hooks/playback/use-playback-state';
import { createStylesHook } from '@/hooks/ui/use-theme';
import { getNextPlaybackRate, NORMAL_PLAYBACK_RATE } from '@/lib/playback/playback';

// A larger label would push the other controls off centre.
const MAX_RATE_FONT_SCALE = 1.3;

interface PlaybackButtonProps {
  playback: PlaybackController;
}

export function PlayButton({ playback, size }: PlaybackButtonProps & { size: number }): ReactNode {
  const styles = useStyles();
  const isPlaying = usePlaybackStatus(playback) === 'playing';
  return (
    <Touchable
      aria-label={isPlaying ? 'Pause' : 'Play'}
      isRepeatable
      onPress={isPlaying ? playback.pause : playback.play}
      style={[styles.button, styles.playButton, { width: size, height: size }]}
    >
      <Icon icon={isPlaying ? Pause : Play} color="background" isFilled />
    </Touchable>
  );
}

export function RateButton({ playback }: PlaybackButtonProps): ReactNode {
  const styles = useStyles();
  const rate = usePlaybackRate(playback);
  return (
    <Touchable
      aria-label={`Speed, ${rate}×`}
      isRepeatable
      onPress={() => playback.setRate(getNextPlaybackRate(rate))}
      style={styles.button}
    >
      <AppText
        variant="bodyStrong"
        color={rate === NORMAL_PLAYBACK_RATE ? 'foregroundMuted' : 'link'}
        maxFontSizeMultiplier={MAX_RATE_FONT_SCALE}
      >
        {`${rate}×`}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  playButton: { borderRadius: RADIUS.capsule, backgroundColor: colors.foreground },
}));
