import { ratingSchema } from '@setlight/schema';
import countBy from 'lodash/countBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RATING_COLORS, RATING_LABELS } from '@/components/shows/rating';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { GUTTER, SPACING } from '@/constants/theme';
import type { JokeResult } from '@/lib/jokes/joke-history';
import { formatInteger } from '@/lib/text';

/** Renders nothing if `results` has no rating. */
export function RatingTotals({ results }: { results: readonly JokeResult[] }): ReactNode {
  if (results.every((result) => result.rating === null)) return null;

  const countsByRating = countBy(results, 'rating');
  return (
    <Card style={styles.card}>
      {ratingSchema.options.map((rating) => (
        <View key={rating} accessible style={styles.total}>
          <AppText variant="screenTitle" color={RATING_COLORS[rating]}>
            {formatInteger(countsByRating[rating] ?? 0)}
          </AppText>
          <AppText variant="secondary" color="foregroundMuted">
            {RATING_LABELS[rating]}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginHorizontal: GUTTER,
    marginVertical: SPACING.sm,
  },
  total: { flexGrow: 1, alignItems: 'center', minWidth: '30%' },
});
