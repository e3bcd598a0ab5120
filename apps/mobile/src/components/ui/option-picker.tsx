import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BUTTON_HEIGHT, RADIUS } from '@/constants/theme';
import { createStylesHook, useColors } from '@/hooks/ui/use-theme';

import type { SelectOption } from './segmented-control';

interface OptionPickerProps {
  label: string;
  /** Must contain `value`: otherwise the picker displays the first option without reporting it. */
  options: readonly SelectOption<string>[];
  value: string;
  onChange: (value: string) => void;
}

/** The system picker: a wheel on iOS, and a field that opens a dialog on Android. */
export function OptionPicker({ label, options, value, onChange }: OptionPickerProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.frame}>
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(newValue) => onChange(newValue)}
        dropdownIconColor={colors.foregroundMuted}
        style={styles.picker}
        itemStyle={styles.item}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: RADIUS.input,
    borderCurve: 'continuous',
    backgroundColor: colors.controlFill,
  },
  picker: { minHeight: BUTTON_HEIGHT, color: colors.foreground },
  item: { color: colors.foreground },
}));
