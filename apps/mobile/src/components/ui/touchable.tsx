import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { runWithProgress } from '@/hooks/ui/progress';
import { useDoubleTapGuard } from '@/hooks/ui/use-double-tap-guard';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  onPress: () => void;
  /** Accepts taps in quick succession, as a toggle or a stepper must. By default a double tap counts once. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button role, pressed and disabled states, double-tap protection and progress. */
export function Touchable({ onPress, isRepeatable = false, disabled, style, ...props }: TouchableProps): ReactNode {
  const runGuarded = useDoubleTapGuard();
  const handlePress = (): void => runWithProgress(onPress);
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      onPress={() => (isRepeatable ? handlePress() : runGuarded(handlePress))}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
