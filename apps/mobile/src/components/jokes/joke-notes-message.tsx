import { MAX_JOKE_NOTES_LENGTH, type JokeInput } from '@setlight/schema';
import type { ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldMessage } from '@/components/ui/field-message';
import { GUTTER, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/ui/use-theme';

/** The counter and error of the notes. Pinned above the keyboard, because notes near the limit are many screens long. */
export function JokeNotesMessage({ control }: { control: Control<JokeInput> }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const notes = useWatch({ control, name: 'notes' });
  const { errors } = useFormState({ control, name: 'notes' });
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <FieldMessage
        errorMessage={errors.notes?.message}
        text={notes}
        characterLimit={MAX_JOKE_NOTES_LENGTH}
        style={[styles.bar, { paddingBottom: insets.bottom + SPACING.sm }]}
      />
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { paddingTop: SPACING.sm, paddingHorizontal: GUTTER, backgroundColor: colors.surface },
}));
