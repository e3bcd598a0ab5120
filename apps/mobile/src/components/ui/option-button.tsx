import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { playSelectionFeedback } from '@/hooks/ui/haptics';
import { createStylesHook } from '@/hooks/ui/use-theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface OptionButtonProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One of several short choices, such as a preset or a suggestion. */
export function OptionButton({ label, isSelected = false, onPress, style }: OptionButtonProps): ReactNode {
  const styles = useStyles();

  function handlePress(): void {
    playSelectionFeedback();
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      isRepeatable
      onPress={handlePress}
      style={[styles.target, style]}
    >
      <View style={[styles.capsule, isSelected && styles.selectedCapsule]}>
        <AppText variant="secondaryStrong" color={isSelected ? 'background' : 'foreground'} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function OptionButtonGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, maxWidth: '100%' },
  capsule: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.controlFill,
  },
  selectedCapsule: { backgroundColor: colors.foreground },
}));
