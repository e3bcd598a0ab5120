import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { TEXT_STYLES, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/ui/use-theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  /** Gives every digit one width. Use it for times and counts. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  isTabular,
  style,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text {...props} style={[TEXT_STYLES[variant], { color: colors[color] }, isTabular && styles.tabular, style]} />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
