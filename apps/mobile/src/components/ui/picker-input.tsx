import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickerValue, type PickerInputProps } from './picker-value';

/** A field that opens the system's list of options. The system picker lies invisibly above the drawn value. */
export function PickerInput({ label, options, value, onChange }: PickerInputProps): ReactNode {
  return (
    <View>
      <PickerValue options={options} value={value} />
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(newValue) => onChange(newValue)}
        style={styles.picker}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  picker: { position: 'absolute', width: '100%', height: '100%', opacity: 0.001 },
});
