import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { DateTimeInputProps } from '@/platform/services';

/** Takes the date as ISO 8601 text. */
export function FakeDateTimeInput({ value, onChange }: DateTimeInputProps): ReactNode {
  return (
    <TextInput
      aria-label="Date and time"
      value={value.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}
