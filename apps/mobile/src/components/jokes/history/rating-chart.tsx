import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RATING_LABELS } from '@/components/shows/rating';
import { SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/ui/use-theme';
import { getRecentRatings, type JokeResult } from '@/lib/jokes/joke-history';

const BAR_COUNT = 12;
const CHART_HEIGHT = 36;

/** One bar for each recent rating, oldest first. Renders nothing if `results` has no rating. */
export function RatingChart({ results }: { results: readonly JokeResult[] }): ReactNode {
  const styles = useStyles();
  const ratings = getRecentRatings(results, BAR_COUNT);
  if (ratings.length === 0) return null;

  const label = `Ratings, oldest first: ${ratings.map((rating) => RATING_LABELS[rating]).join(', ')}`;
  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      {range(BAR_COUNT).map((index) => (
        <View key={index} style={[styles.bar, styles[ratings[index] ?? 'empty']]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs, height: CHART_HEIGHT },
  bar: { flex: 1, borderRadius: 5 },
  high: { height: CHART_HEIGHT, backgroundColor: colors.successFill },
  medium: { height: (CHART_HEIGHT * 2) / 3, backgroundColor: colors.foregroundMuted, opacity: 0.55 },
  low: { height: CHART_HEIGHT / 3, backgroundColor: colors.errorFill },
  empty: { height: SPACING.xs, backgroundColor: colors.surfaceActive },
}));
