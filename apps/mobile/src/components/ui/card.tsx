import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/ui/use-theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, style]} />;
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, borderCurve: 'continuous', backgroundColor: colors.surface },
}));
