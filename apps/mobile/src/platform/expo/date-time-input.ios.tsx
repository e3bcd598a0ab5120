import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, MIN_TOUCH_TARGET } from '@/constants/theme';

import type { DateTimeInputProps } from '../services';

export function DateTimeInput({ value, colorScheme, onChange }: DateTimeInputProps): ReactNode {
  return (
    <View style={styles.row}>
      <DateTimePicker
        accessibilityLabel="Date and time"
        mode="datetime"
        display="compact"
        value={value}
        themeVariant={colorScheme}
        accentColor={COLORS[colorScheme].primary}
        onValueChange={(_event, date) => onChange(date)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_TARGET },
});
