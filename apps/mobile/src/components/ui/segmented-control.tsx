import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { playSelectionFeedback } from '@/hooks/ui/haptics';
import { createStylesHook } from '@/hooks/ui/use-theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

export interface SelectOption<TValue extends string> {
  value: TValue;
  label: string;
}

interface SegmentedControlProps<TValue extends string> {
  label: string;
  options: readonly SelectOption<TValue>[];
  value: TValue;
  onChange: (value: TValue) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<TValue extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<TValue>): ReactNode {
  const styles = useStyles();

  function selectValue(newValue: TValue): void {
    if (newValue === value) return;
    playSelectionFeedback();
    onChange(newValue);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            isRepeatable
            onPress={() => selectValue(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="secondaryStrong"
                color={isSelected ? 'foreground' : 'foregroundMuted'}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.capsule, backgroundColor: colors.controlFill },
  target: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_TARGET, padding: SPACING.xs },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.md, borderRadius: RADIUS.capsule },
  selectedSegment: { backgroundColor: colors.selectedSegment, boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
  label: { textAlign: 'center' },
}));
