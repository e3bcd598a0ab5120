import { MAX_JOKE_NOTES_LENGTH, type JokeInput } from '@setlight/schema';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppTextInput } from '@/components/ui/app-text-input';
import { FieldMessage } from '@/components/ui/field-message';
import { SPACING } from '@/constants/theme';

const MIN_INPUT_HEIGHT = 160;

/** Fills the rest of the page. The message is above the input, because notes near the limit are many screens long. */
export function JokeNotesField({ control }: { control: Control<JokeInput> }): ReactNode {
  // The notes can supply the title, so a change revalidates both.
  const { field, fieldState } = useController({ control, name: 'notes', rules: { deps: 'title' } });
  const { ref, value, onChange, onBlur } = field;
  return (
    <View style={styles.field}>
      <FieldMessage errorMessage={fieldState.error?.message} text={value} characterLimit={MAX_JOKE_NOTES_LENGTH} />
      <AppTextInput
        ref={ref}
        aria-label="Notes"
        placeholder="Premise, punchline, act-outs, tags…"
        variant="notes"
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        multiline
        scrollEnabled={false}
        textAlignVertical="top"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, gap: SPACING.sm },
  input: { flexGrow: 1, minHeight: MIN_INPUT_HEIGHT },
});
