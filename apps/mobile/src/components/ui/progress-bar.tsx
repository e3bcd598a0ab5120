import type { ReactNode } from 'react';
import Animated, { css, type CSSAnimationProperties } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWorkInProgress } from '@/hooks/ui/progress';
import { createStylesHook } from '@/hooks/ui/use-theme';

// The UI thread runs the animation, so it starts and advances while JavaScript is blocked.
const GROW_ANIMATION: CSSAnimationProperties = {
  animationName: css.keyframes({
    from: { opacity: 1, transform: [{ scaleX: 0.15 }] },
    to: { opacity: 1, transform: [{ scaleX: 0.95 }] },
  }),
  animationDelay: 100,
  animationDuration: 3_000,
  animationTimingFunction: 'ease-out',
  animationFillMode: 'forwards',
};

/** A line along the top of the screen. It stays invisible during work that ends within the animation's delay. */
export function ProgressBar(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isWorkInProgress = useIsWorkInProgress();
  if (!isWorkInProgress) return null;

  // It mounts on most taps, so a screen reader must not focus it.
  return <Animated.View role="progressbar" aria-hidden style={[styles.bar, { top }, GROW_ANIMATION]} />;
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 3,
    opacity: 0,
    transformOrigin: 'left',
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
