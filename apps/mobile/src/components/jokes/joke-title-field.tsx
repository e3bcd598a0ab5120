import { MAX_JOKE_TITLE_LENGTH, type JokeInput } from '@setlight/schema';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppTextInput } from '@/components/ui/app-text-input';
import { FieldMessage } from '@/components/ui/field-message';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';

interface JokeTitleFieldProps {
  control: Control<JokeInput>;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function JokeTitleField({ control, autoFocus, onSubmit }: JokeTitleFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'title' });
  const { ref, value, onChange, onBlur } = field;
  return (
    <View>
      <AppTextInput
        ref={ref}
        aria-label="Title"
        placeholder="Title"
        variant="screenTitle"
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        autoFocus={autoFocus}
        multiline
        scrollEnabled={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      <FieldMessage errorMessage={fieldState.error?.message} text={value} characterLimit={MAX_JOKE_TITLE_LENGTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_TARGET, paddingVertical: SPACING.xs },
});
