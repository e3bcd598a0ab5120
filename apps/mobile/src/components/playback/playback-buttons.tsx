import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import type { PlaybackController } from '@/data/playback/playback-controller';
import { usePlaybackRate, usePlaybackStatus } from '@/hooks/playback/use-playback-state';
import { createStylesHook } from '@/hooks/ui/use-theme';
import { getNextPlaybackRate, NORMAL_PLAYBACK_RATE, SKIP_INTERVAL_SEC } from '@/lib/playback';

const SKIP_DIRECTIONS = {
  back: { icon: RotateCcw, label: `Rewind ${SKIP_INTERVAL_SEC} seconds`, offsetSec: -SKIP_INTERVAL_SEC },
  forward: { icon: RotateCw, label: `Forward ${SKIP_INTERVAL_SEC} seconds`, offsetSec: SKIP_INTERVAL_SEC },
};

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

export function SkipButton({
  playback,
  direction,
}: PlaybackButtonProps & { direction: 'back' | 'forward' }): ReactNode {
  const styles = useStyles();
  const { icon, label, offsetSec } = SKIP_DIRECTIONS[direction];
  return (
    <Touchable aria-label={label} isRepeatable onPress={() => playback.seekBy(offsetSec)} style={styles.button}>
      <Icon icon={icon} size={32} />
      <AppText variant="caption" allowFontScaling={false} style={styles.skipInterval}>
        {SKIP_INTERVAL_SEC}
      </AppText>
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
        maxFontSizeMultiplier={1.3}
      >
        {`${rate}×`}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { alignItems: 'center', justifyContent: 'center', minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  playButton: { borderRadius: RADIUS.capsule, backgroundColor: colors.foreground },
  skipInterval: { position: 'absolute' },
}));
