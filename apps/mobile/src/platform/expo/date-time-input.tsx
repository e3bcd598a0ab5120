import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { COLORS, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { TEXT_STYLES } from '@/constants/typography';

import type { DateTimeInputProps } from '../services';

const FIELDS = [
  { mode: 'date', label: 'Date', format: 'ddd, MMM D, YYYY' },
  { mode: 'time', label: 'Time', format: 'h:mm A' },
] as const;

/** Android has no combined picker, so the date and the time each open their own dialog. */
export function DateTimeInput({ value, colorScheme, onChange }: DateTimeInputProps): ReactNode {
  const colors = COLORS[colorScheme];

  function openDialog(mode: 'date' | 'time'): void {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange: (_event, date) => onChange(date),
      onError: (error) => console.error(`DateTimePickerAndroid.open failed in mode ${mode}`, error),
    });
  }

  return (
    <View style={styles.row}>
      {FIELDS.map(({ mode, label, format }) => (
        <Pressable
          key={mode}
          role="button"
          aria-label={`${label}, ${dayjs(value).format(format)}`}
          onPress={() => openDialog(mode)}
          style={({ pressed }) => [
            styles.field,
            { backgroundColor: pressed ? colors.surfaceActive : colors.controlFill },
          ]}
        >
          <Text style={[TEXT_STYLES.body, { color: colors.foreground }]}>{dayjs(value).format(format)}</Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  field: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.input,
  },
});
