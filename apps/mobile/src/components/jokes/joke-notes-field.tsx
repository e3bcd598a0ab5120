import type { JokeInput } from '@setlight/schema';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppTextInput } from '@/components/ui/app-text-input';

const MIN_INPUT_HEIGHT = 160;

/** Fills the rest of the page, so that a tap anywhere below the text starts writing. */
export function JokeNotesField({ control }: { control: Control<JokeInput> }): ReactNode {
  // The notes can supply the title, so a change revalidates both.
  const { ref, value, onChange, onBlur } = useController({ control, name: 'notes', rules: { deps: 'title' } }).field;
  return (
    <AppTextInput
      ref={ref}
      aria-label="Notes"
      placeholder="Premise, punchline, tags…"
      variant="notes"
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      multiline
      scrollEnabled={false}
      textAlignVertical="top"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { flexGrow: 1, minHeight: MIN_INPUT_HEIGHT },
});
