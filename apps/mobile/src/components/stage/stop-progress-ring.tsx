import Square from 'lucide-react-native/icons/square';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, ReduceMotion, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import { createStylesHook, useColors } from '@/hooks/ui/use-theme';

// Large enough to stay visible around a thumb.
const DIAMETER = 220;
const STROKE_WIDTH = 14;
const CIRCLE_PROPS = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: (DIAMETER - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE_PROPS.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** An overlay whose ring fills in the `durationMs` after it mounts. */
export function StopProgressRing({ durationMs }: { durationMs: number }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()) }));

  useEffect(() => {
    // Reduce Motion would fill the ring at once, before the long press takes effect.
    progress.set(withTiming(1, { duration: durationMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
  }, [progress, durationMs]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View role="progressbar" aria-label="Stopping" accessible style={styles.content}>
        <View style={[StyleSheet.absoluteFill, styles.ring]}>
          <Svg width={DIAMETER} height={DIAMETER}>
            <Circle {...CIRCLE_PROPS} fill={colors.surface} stroke={colors.surfaceActive} />
            <AnimatedCircle
              {...CIRCLE_PROPS}
              fill="none"
              stroke={colors.error}
              strokeLinecap="round"
              strokeDasharray={CIRCUMFERENCE}
              animatedProps={animatedProps}
            />
          </Svg>
        </View>
        <View style={styles.label}>
          <Icon icon={Square} color="error" size={48} isFilled />
          <AppText variant="heading" allowFontScaling={false}>
            Keep holding
          </AppText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim, pointerEvents: 'none' },
  content: { justifyContent: 'center', width: DIAMETER, height: DIAMETER },
  ring: { transform: [{ rotate: '-90deg' }] },
  label: { alignItems: 'center', gap: SPACING.sm },
}));
