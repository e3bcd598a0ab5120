import noop from 'lodash/noop';
import { useRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { SPACING } from '@/constants/theme';
import { playCommitFeedback } from '@/hooks/ui/haptics';
import { createStylesHook } from '@/hooks/ui/use-theme';

import { AppText } from './app-text';

const REMOVAL_DISTANCE = 96;
const SPRING_CONFIG = { mass: 0.5 };
// Wider than any window, which leaves rightward swipes to the navigator's back gesture.
const RIGHTWARD_ACTIVATION_DISTANCE = 10_000;

type RemoveActionProps = Pick<ViewProps, 'accessibilityActions' | 'onAccessibilityAction'>;

interface SwipeToRemoveProps {
  /** Names the screen-reader action, for example "Remove from set". */
  actionLabel: string;
  /** The row slides back if the promise rejects. The caller reports the error. */
  onRemove: () => Promise<unknown>;
  /** Must spread `removeActionProps` on the row's main control. */
  children: (removeActionProps: RemoveActionProps) => ReactNode;
}

/** A row that is removed by a leftward swipe or by a screen-reader action. */
export function SwipeToRemove({ actionLabel, onRemove, children }: SwipeToRemoveProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleSwipe(): void {
    onRemove().catch(() => swipeableRef.current?.close());
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={REMOVAL_DISTANCE}
      dragOffsetFromLeft={RIGHTWARD_ACTIVATION_DISTANCE}
      overshootRight={false}
      animationOptions={SPRING_CONFIG}
      renderRightActions={(_progress, translation) => <RemoveIndicator translation={translation} />}
      onSwipeableWillOpen={playCommitFeedback}
      onSwipeableOpen={handleSwipe}
    >
      {children({
        accessibilityActions: [{ name: 'remove', label: actionLabel }],
        onAccessibilityAction: () => onRemove().catch(noop),
      })}
    </ReanimatedSwipeable>
  );
}

/** Follows the row's trailing edge, so that the row needs no opaque background to cover it. */
function RemoveIndicator({ translation }: { translation: SharedValue<number> }): ReactNode {
  const styles = useStyles();
  const translationStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translation.get() }] }));
  return (
    <View aria-hidden style={styles.track}>
      <Animated.View style={[styles.indicator, translationStyle]}>
        <AppText variant="bodyStrong" color="background">
          Remove
        </AppText>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flex: 1 },
  indicator: {
    flex: 1,
    left: '100%',
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    backgroundColor: colors.error,
  },
}));
