import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_HEIGHT } from '@/constants/theme';
import { isDurationFieldValid, type DurationField } from '@/lib/duration-fields';

import { FormField } from './form-field';
import { OptionPicker } from './option-picker';
import { TextField } from './text-field';

interface DurationFieldInputProps {
  field: DurationField;
  /** Renders a text field with a number pad instead of a picker. */
  isTyped: boolean;
  onChange: (text: string) => void;
}

export function DurationFieldInput({ field, isTyped, onChange }: DurationFieldInputProps): ReactNode {
  if (isTyped) {
    return (
      <TextField
        label={field.label}
        value={field.text}
        onChangeText={onChange}
        inputMode="numeric"
        autoFocus={field.label === 'Minutes'}
        selectTextOnFocus
        errorMessage={isDurationFieldValid(field) ? undefined : `Use 0 to ${field.maxValue}.`}
        containerStyle={styles.column}
        style={styles.input}
      />
    );
  }

  const options = Array.from({ length: field.maxValue + 1 }, (_, value) => ({ value: `${value}`, label: `${value}` }));
  return (
    <FormField label={field.label} style={styles.column}>
      <OptionPicker label={field.label} options={options} value={`${Number(field.text)}`} onChange={onChange} />
    </FormField>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  input: { minHeight: BUTTON_HEIGHT },
});
