import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, MIN_TOUCH_TARGET, RADIUS, SPACING, type ColorToken } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

const VARIANT_COLORS: Record<ButtonVariant, { fill?: ColorToken; text: ColorToken }> = {
  primary: { fill: 'foreground', text: 'background' },
  secondary: { fill: 'controlFill', text: 'foreground' },
  destructive: { fill: 'error', text: 'background' },
  link: { text: 'link' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  /** 44 high instead of 50, to align with inputs and icon buttons. */
  isCompact?: boolean;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  isCompact = false,
  icon,
  isIconFilled,
  isBusy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { fill, text } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      disabled={disabled || isBusy}
      style={[styles.button, isCompact && styles.compact, fill && { backgroundColor: colors[fill] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[text]} />}
      {icon && !isBusy && <Icon icon={icon} color={text} size={18} isFilled={isIconFilled} />}
      <AppText variant="bodyStrong" color={text} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.capsule,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: 18 },
  label: { flexShrink: 1, textAlign: 'center' },
});
