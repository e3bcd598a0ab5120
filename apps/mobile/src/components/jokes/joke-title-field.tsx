import { MAX_JOKE_TITLE_LENGTH, type JokeInput } from '@setlight/schema';
import type { ReactNode } from 'react';
import { useFormState, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/ui/field-message';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';

import { JokeTextInput } from './joke-text-input';

interface JokeTitleFieldProps {
  control: Control<JokeInput>;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function JokeTitleField({ control, autoFocus, onSubmit }: JokeTitleFieldProps): ReactNode {
  const title = useWatch({ control, name: 'title' });
  const { errors } = useFormState({ control, name: 'title' });
  return (
    <View>
      <JokeTextInput
        control={control}
        name="title"
        aria-label="Title"
        placeholder="Title"
        variant="screenTitle"
        autoFocus={autoFocus}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      <FieldMessage errorMessage={errors.title?.message} text={title} characterLimit={MAX_JOKE_TITLE_LENGTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_TARGET, paddingVertical: SPACING.xs },
});
