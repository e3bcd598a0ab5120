import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// More than a scroll view or a picker wheel needs, so that either one takes the touch first.
const ACTIVATION_DISTANCE = 20;
const DISMISSAL_DISTANCE = 80;
const DISMISSAL_POINTS_PER_SEC = 800;

interface SwipeToDismiss {
  panGesture: PanGesture;
  dragOffset: SharedValue<number>;
}

/** Tracks a downward drag. A long or fast one calls `onDismiss`; after any other, `dragOffset` returns to 0. */
export function useSwipeToDismiss(isEnabled: boolean, onDismiss: () => void): SwipeToDismiss {
  const dragOffset = useSharedValue(0);
  const panGesture = usePanGesture({
    enabled: isEnabled,
    activeOffsetY: ACTIVATION_DISTANCE,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      const isPastThreshold = translationY > DISMISSAL_DISTANCE || velocityY > DISMISSAL_POINTS_PER_SEC;
      if (isPastThreshold && !canceled) scheduleOnRN(onDismiss);
      else dragOffset.set(withSpring(0));
    },
  });
  return { panGesture, dragOffset };
}
