import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GUTTER, SPACING } from '@/constants/theme';
import type { PerformedJokeSummary } from '@/data/shows/performed-joke-queries';

import { describePerformedJoke } from './performed-joke-description';

interface SortablePerformedJokeRowProps {
  performedJoke: PerformedJokeSummary;
  dragHandle: ReactNode;
}

export function SortablePerformedJokeRow({ performedJoke, dragHandle }: SortablePerformedJokeRowProps): ReactNode {
  const description = describePerformedJoke(performedJoke);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {performedJoke.title}
        </AppText>
        {description !== '' && (
          <AppText variant="secondary" color="foregroundMuted" isTabular>
            {description}
          </AppText>
        )}
      </View>
      {dragHandle}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
