import { MAX_CITY_LENGTH, MAX_STATE_LENGTH, type ShowInput } from '@setlight/schema';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ControlledTextField } from '@/components/ui/controlled-text-field';
import { FormField } from '@/components/ui/form-field';
import { PickerInput } from '@/components/ui/picker-input';
import { SPACING } from '@/constants/theme';
import { isCustomRegion, REGIONS } from '@/lib/shows/regions';

const MIN_COLUMN_WIDTH = 136;
const CUSTOM_OPTION_VALUE = 'custom';

const STATE_OPTIONS = [
  { value: '', label: 'None' },
  { value: CUSTOM_OPTION_VALUE, label: 'Other…' },
  ...REGIONS.map(({ code, name }) => ({ value: code, label: name })),
];

/** The city and the state. Selecting "Other…" as the state adds a field that takes any text. */
export function LocationFields({ control }: { control: Control<ShowInput> }): ReactNode {
  const { value: state, onChange: setState } = useController({ control, name: 'state' }).field;
  const [isCustomSelected, setIsCustomSelected] = useState(false);
  const isCustom = isCustomSelected || isCustomRegion(state);
  const selectedValue = isCustom ? CUSTOM_OPTION_VALUE : state;
  const columnStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH * useWindowDimensions().fontScale };

  function selectOption(value: string): void {
    if (value === selectedValue) return;
    setIsCustomSelected(value === CUSTOM_OPTION_VALUE);
    setState(value === CUSTOM_OPTION_VALUE ? '' : value);
  }

  return (
    <>
      <View style={styles.row}>
        <ControlledTextField
          control={control}
          name="city"
          label="City"
          characterLimit={MAX_CITY_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          containerStyle={columnStyle}
        />
        <FormField label="State or province" style={columnStyle}>
          <PickerInput
            label="State or province"
            options={STATE_OPTIONS}
            value={selectedValue}
            onChange={selectOption}
          />
        </FormField>
      </View>
      {isCustom && (
        <ControlledTextField
          control={control}
          name="state"
          label="Region or country"
          characterLimit={MAX_STATE_LENGTH}
          autoFocus={isCustomSelected}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          // Keeps the field visible while its text is empty or equals a region's code.
          onFocus={() => setIsCustomSelected(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.lg },
});
