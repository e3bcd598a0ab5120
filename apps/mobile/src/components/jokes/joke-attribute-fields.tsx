import type { JokeInput } from '@setlight/schema';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/theme';

import { JokeDurationButton } from './joke-duration-button';
import { JOKE_STATUS_OPTIONS } from './joke-status';

interface JokeAttributeFieldsProps {
  control: Control<JokeInput>;
  getNotes: () => string;
}

export function JokeAttributeFields({ control, getNotes }: JokeAttributeFieldsProps): ReactNode {
  const { field: statusField } = useController({ control, name: 'status' });
  const { field: durationField } = useController({ control, name: 'durationSec' });
  return (
    <View style={styles.row}>
      <SegmentedControl
        label="Status"
        options={JOKE_STATUS_OPTIONS}
        value={statusField.value}
        onChange={statusField.onChange}
        style={styles.status}
      />
      <JokeDurationButton durationSec={durationField.value} getNotes={getNotes} onChange={durationField.onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  status: { flexGrow: 1, flexShrink: 1, maxWidth: 360 },
});
