import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { createStylesHook } from '@/hooks/ui/use-theme';

import { AppTextInput, type AppTextInputProps } from './app-text-input';
import { FieldMessage } from './field-message';
import { FormField } from './form-field';

export interface TextFieldProps extends AppTextInputProps {
  label: string;
  errorMessage?: string;
  characterLimit?: number;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  errorMessage,
  characterLimit,
  containerStyle,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <FormField label={label} style={containerStyle}>
      <AppTextInput
        aria-label={label}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
        style={[styles.input, errorMessage !== undefined && styles.invalidInput, style]}
      />
      <FieldMessage errorMessage={errorMessage} text={props.value} characterLimit={characterLimit} />
    </FormField>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 15,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.input,
    borderCurve: 'continuous',
    backgroundColor: colors.controlFill,
  },
  invalidInput: { borderColor: colors.error },
}));
