import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET } from '@/constants/theme';
import type { PlaybackController } from '@/data/playback/playback-controller';
import { useColors } from '@/hooks/ui/use-theme';
import { SKIP_INTERVAL_SEC } from '@/lib/playback/playback';

const ICON_SIZE = 36;
// Lucide's arrowheads lie inside the circle, where they would touch the interval's digits.
const COUNTERCLOCKWISE_ARROW_PATH = 'M15.5 5H18a13 13 0 1 1-10 4.7M18.5 1.5 15 5l3.5 3.5';

const SKIP_DIRECTIONS = {
  back: { label: `Rewind ${SKIP_INTERVAL_SEC} seconds`, offsetSec: -SKIP_INTERVAL_SEC },
  forward: { label: `Forward ${SKIP_INTERVAL_SEC} seconds`, offsetSec: SKIP_INTERVAL_SEC },
};

interface SkipButtonProps {
  playback: PlaybackController;
  direction: 'back' | 'forward';
}

export function SkipButton({ playback, direction }: SkipButtonProps): ReactNode {
  const colors = useColors();
  const { label, offsetSec } = SKIP_DIRECTIONS[direction];
  return (
    <Touchable aria-label={label} isRepeatable onPress={() => playback.seekBy(offsetSec)} style={styles.button}>
      <View style={direction === 'forward' && styles.mirrored}>
        <Svg width={ICON_SIZE} height={ICON_SIZE}>
          <Path
            d={COUNTERCLOCKWISE_ARROW_PATH}
            fill="none"
            stroke={colors.foreground}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <AppText variant="caption" allowFontScaling={false} style={styles.interval}>
        {SKIP_INTERVAL_SEC}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  mirrored: { transform: [{ scaleX: -1 }] },
  interval: { position: 'absolute' },
});
