import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, SPACING } from '@/constants/theme';
import type { PerformedJokeSummary } from '@/data/shows/performed-joke-queries';

import { PerformedJokeLabel } from './performed-joke-label';

interface SortablePerformedJokeRowProps {
  performedJoke: PerformedJokeSummary;
  dragHandle: ReactNode;
}

export function SortablePerformedJokeRow({ performedJoke, dragHandle }: SortablePerformedJokeRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <PerformedJokeLabel performedJoke={performedJoke} />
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
