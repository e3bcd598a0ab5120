import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityActionEvent, type PressableProps } from 'react-native';

import { playCommitFeedback } from '@/hooks/ui/haptics';
import { useDoubleTapGuard } from '@/hooks/ui/use-double-tap-guard';
import { createStylesHook } from '@/hooks/ui/use-theme';

import { StopProgressRing } from './stop-progress-ring';

const MAX_TAP_DURATION_MS = 350;
const RING_DURATION_MS = 650;
const STOP_ACTION = { name: 'stop', label: 'Stop timer' };

interface TimerTouchSurfaceProps {
  /** Names what a tap does. */
  label: string;
  canStop: boolean;
  disabled: boolean;
  onTap: () => void;
  /** For a long press, `stoppedAtMs` is when the touch began: the press is not part of the performance. */
  onStop: (stoppedAtMs: number) => void;
  /** Receives the props that make another `Pressable` act as part of this surface. */
  children: (pressProps: PressableProps) => ReactNode;
}

/** A window-sized button behind `children`. A long press that is released before its ring fills does nothing. */
export function TimerTouchSurface({
  label,
  canStop,
  disabled,
  onTap,
  onStop,
  children,
}: TimerTouchSurfaceProps): ReactNode {
  const styles = useStyles();
  const runGuarded = useDoubleTapGuard();
  const [pressedAtMs, setPressedAtMs] = useState(0);
  const [isLongPressing, setIsLongPressing] = useState(false);

  const completeLongPress = useEffectEvent(() => {
    setIsLongPressing(false);
    playCommitFeedback();
    onStop(pressedAtMs);
  });

  useEffect(() => {
    if (!isLongPressing) return undefined;
    const timeout = setTimeout(() => completeLongPress(), RING_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isLongPressing]);

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    if (event.nativeEvent.actionName === STOP_ACTION.name) onStop(Date.now());
  }

  const pressProps: PressableProps = {
    disabled,
    delayLongPress: MAX_TAP_DURATION_MS,
    onPress: () => runGuarded(onTap),
    onPressIn: () => setPressedAtMs(Date.now()),
    onLongPress: canStop ? () => setIsLongPressing(true) : undefined,
    onPressOut: () => setIsLongPressing(false),
  };

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityActions={canStop && !disabled ? [STOP_ACTION] : []}
        onAccessibilityAction={handleAccessibilityAction}
        {...pressProps}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
      />
      {children(pressProps)}
      {isLongPressing && <StopProgressRing durationMs={RING_DURATION_MS} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1 },
  pressed: { backgroundColor: colors.surface },
}));
