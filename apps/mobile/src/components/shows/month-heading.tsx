import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GUTTER, SPACING } from '@/constants/theme';
import type { ShowSummary } from '@/data/shows/show-queries';
import { formatMonth } from '@/lib/dates';
import { formatShowTotals, type ShowMonth } from '@/lib/shows/show-months';

export function MonthHeading({ month }: { month: ShowMonth<ShowSummary> }): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading">
        {formatMonth(month.startsAt)}
      </AppText>
      <AppText variant="secondary" color="foregroundMuted">
        {formatShowTotals(month.shows)}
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
    paddingTop: SPACING.lg,
    paddingHorizontal: GUTTER,
  },
});
