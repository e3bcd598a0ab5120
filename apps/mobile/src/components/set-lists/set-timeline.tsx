import type { Joke } from '@setlight/schema';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Animated, {
  FadeIn,
  LayoutAnimationConfig,
  useReducedMotion,
  type CSSTransitionProperties,
} from 'react-native-reanimated';

import { createStylesHook } from '@/hooks/ui/use-theme';
import { calculateTimelineLayout } from '@/lib/set-lists/timeline-layout';

const SEGMENT_RADIUS = 3;
const POSITION_TRANSITION: CSSTransitionProperties = { transitionProperty: ['left', 'width'], transitionDuration: 250 };

interface SetTimelineProps {
  items: Pick<Joke, 'id' | 'status' | 'durationSec'>[];
  targetLengthSec: number | null;
  /** Leave it off in a recycled row, which would animate from one set list to another. */
  isAnimated?: boolean;
}

function AnimatedPositionView({ style, children }: ViewProps): ReactNode {
  const transition = useReducedMotion() ? undefined : POSITION_TRANSITION;
  return (
    <Animated.View entering={FadeIn} style={[style, transition]}>
      {children}
    </Animated.View>
  );
}

/** Decorative: the text around it gives the same facts. */
export function SetTimeline({ items, targetLengthSec, isAnimated = false }: SetTimelineProps): ReactNode {
  const styles = useStyles();
  const { segments, targetPercent } = calculateTimelineLayout(items, targetLengthSec);

  // A list of set lists mounts hundreds of segments, and a plain view costs a fraction of an animated one.
  const PositionedView = isAnimated ? AnimatedPositionView : View;

  return (
    <LayoutAnimationConfig skipEntering>
      <View aria-hidden style={styles.track}>
        {segments.map(({ item, leftPercent, widthPercent }) => (
          <PositionedView
            key={item.id}
            style={[styles.segment, { left: `${leftPercent}%`, width: `${widthPercent}%` }]}
          >
            <View style={[styles.fill, styles[item.status], item.durationSec === 0 && styles.untimed]} />
            <View style={styles.spacer} />
          </PositionedView>
        ))}
        {targetPercent !== null && <PositionedView style={[styles.tick, { left: `${targetPercent}%` }]} />}
      </View>
    </LayoutAnimationConfig>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 10, marginVertical: 5, borderRadius: SEGMENT_RADIUS, backgroundColor: colors.surfaceActive },
  segment: { position: 'absolute', top: 0, bottom: 0, flexDirection: 'row' },
  fill: { flex: 1, borderRadius: SEGMENT_RADIUS },
  spacer: { width: 2, maxWidth: '30%' },
  solid: { backgroundColor: colors.successFill, borderColor: colors.successFill },
  working: { backgroundColor: colors.warningFill, borderColor: colors.warningFill },
  untimed: { borderWidth: 1.5, backgroundColor: 'transparent' },
  tick: {
    position: 'absolute',
    top: -5,
    bottom: -5,
    width: 2,
    marginLeft: -2,
    borderRadius: 1,
    backgroundColor: colors.foreground,
  },
}));
