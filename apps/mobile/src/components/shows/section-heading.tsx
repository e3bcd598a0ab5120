import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';

interface SectionHeadingProps {
  title: string;
  summary: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, summary, style }: SectionHeadingProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText variant="secondary" color="foregroundMuted">
        {summary}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
