import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SECONDS_PER_MINUTE } from '@/lib/duration';

import { OptionButton } from './option-button';

// The rest of a row's width is the gaps between its buttons.
const ROW_FILL_PERCENT = 95;

interface DurationPresetsProps {
  presetMinutes: readonly number[];
  selectedSec: number | null;
  onSelect: (durationSec: number) => void;
}

/** A square grid of common durations. Large text widens the buttons, which then wrap into more rows. */
export function DurationPresets({ presetMinutes, selectedSec, onSelect }: DurationPresetsProps): ReactNode {
  const columnCount = Math.ceil(Math.sqrt(presetMinutes.length));
  return (
    <View style={styles.grid}>
      {presetMinutes.map((minutes) => (
        <OptionButton
          key={minutes}
          label={`${minutes} min`}
          isSelected={selectedSec === minutes * SECONDS_PER_MINUTE}
          onPress={() => onSelect(minutes * SECONDS_PER_MINUTE)}
          style={{ minWidth: `${ROW_FILL_PERCENT / columnCount}%` }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
