import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useActiveColorScheme, useColors } from '@/hooks/ui/use-theme';

export interface AppTextInputProps extends ComponentProps<typeof TextInput> {
  variant?: TextVariant;
}

/** A themed input with no frame. */
export function AppTextInput({ variant = 'body', style, ...props }: AppTextInputProps): ReactNode {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const { lineHeight, ...fontStyle } = TEXT_STYLES[variant];
  return (
    <TextInput
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.foregroundMuted}
      cursorColor={colors.primary}
      disableFullscreenUI
      {...props}
      // On iOS, lineHeight moves the text of a single-line input off centre.
      style={[styles.input, fontStyle, props.multiline && { lineHeight }, { color: colors.foreground }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, minWidth: 0 },
});
