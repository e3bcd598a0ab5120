import clamp from 'lodash/clamp';
import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import type { PlaybackController } from '@/data/playback/playback-controller';
import { usePlaybackPositionSec } from '@/hooks/playback/use-playback-state';
import { createStylesHook, useColors } from '@/hooks/ui/use-theme';
import { formatDuration } from '@/lib/duration';

import { Waveform, WAVEFORM_HEIGHT } from './waveform';

const ACTIVATION_DISTANCE = 4;
const ADJUST_INTERVAL_SEC = 5;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const UNPLAYED_OPACITY = 0.45;

interface PlaybackScrubberProps {
  playback: PlaybackController;
  levels: readonly number[];
}

/** The only component that renders on each position update. */
export function PlaybackScrubber({ playback, levels }: PlaybackScrubberProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const playbackSec = usePlaybackPositionSec(playback);

  const { durationSec } = playback;
  const positionSec = draggedSec ?? playbackSec;
  const playedWidth = durationSec > 0 ? (positionSec / durationSec) * width : 0;

  function getPositionSec(x: number): number {
    return clamp(x / width, 0, 1) * durationSec;
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    playback.seekBy(nativeEvent.actionName === 'increment' ? ADJUST_INTERVAL_SEC : -ADJUST_INTERVAL_SEC);
  }

  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ x }) => setDraggedSec(getPositionSec(x)),
    onDeactivate: ({ x, canceled }) => {
      if (!canceled) playback.seekTo(getPositionSec(x));
      setDraggedSec(null);
    },
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: ACTIVATION_DISTANCE * 2,
    onActivate: ({ x }) => playback.seekTo(getPositionSec(x)),
  });
  const gesture = useCompetingGestures(pan, tap);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // role="slider" does not set the adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label="Position in the recording"
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Waveform levels={levels} width={width} color={colors.foregroundMuted} opacity={UNPLAYED_OPACITY} />
        <View style={[styles.playedClip, { width: playedWidth }]}>
          <Waveform levels={levels} width={width} color={colors.primary} />
        </View>
        {draggedSec !== null && <View style={[styles.playhead, { left: playedWidth }]} />}
        <View style={styles.times}>
          <AppText variant="secondary" color={draggedSec === null ? 'foregroundMuted' : 'foreground'} isTabular>
            {formatDuration(positionSec)}
          </AppText>
          <AppText variant="secondary" color="foregroundMuted" isTabular>
            {`-${formatDuration(durationSec - Math.floor(positionSec))}`}
          </AppText>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook((colors) => ({
  playedClip: { position: 'absolute', overflow: 'hidden' },
  playhead: {
    position: 'absolute',
    width: 2,
    height: WAVEFORM_HEIGHT,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.foreground,
  },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: SPACING.xs },
}));
