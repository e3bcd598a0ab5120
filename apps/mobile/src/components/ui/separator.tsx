import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/ui/use-theme';

export function Separator({ inset = 0 }: { inset?: number }): ReactNode {
  const colors = useColors();
  return (
    <View style={{ height: StyleSheet.hairlineWidth, marginHorizontal: inset, backgroundColor: colors.separator }} />
  );
}
