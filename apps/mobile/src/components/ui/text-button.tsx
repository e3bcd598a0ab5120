import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, type ColorToken } from '@/constants/theme';

import { AppText } from './app-text';
import { Touchable, type TouchableProps } from './touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  color?: ColorToken;
}

/** An inline action with no padding, so that its label aligns with the text around it. */
export function TextButton({ label, color = 'link', style, ...props }: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <AppText variant="secondaryStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET },
});
