import type { JokeInput } from '@setlight/schema';
import upperFirst from 'lodash/upperFirst';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { RATING_LABELS } from '@/components/shows/rating';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import type { JokeHistoryEntry } from '@/data/jokes/joke-history-queries';
import { useJokeHistory } from '@/hooks/jokes/use-joke-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { formatFullDate } from '@/lib/dates';
import { calculateMedianDurationSec, getRatingStreak } from '@/lib/jokes/joke-history';
import { isUnnamedVenue } from '@/lib/shows/venue';
import { formatCount } from '@/lib/text';

import { MedianDurationRow } from './median-duration-row';
import { RatingChart } from './rating-chart';

function formatSummary(entries: JokeHistoryEntry[], latestEntry: JokeHistoryEntry): string {
  const latestShowText = isUnnamedVenue(latestEntry)
    ? `last on ${formatFullDate(latestEntry.performedAt)}`
    : `last at ${latestEntry.venueName}`;
  const streak = getRatingStreak(entries);
  if (!streak) return upperFirst(latestShowText);

  const streakText = streak.showCount === 1 ? 'last time' : `the last ${formatCount(streak.showCount, 'time')}`;
  return `${RATING_LABELS[streak.rating]} ${streakText} · ${latestShowText}`;
}

/** Renders nothing until the joke has been performed. */
export function JokeHistoryCard({ jokeId, control }: { jokeId: string; control: Control<JokeInput> }): ReactNode {
  const { pushScreen } = useScreenNavigation();
  const { data: entries = [] } = useJokeHistory(jokeId);
  const [latestEntry] = entries;
  if (!latestEntry) return null;

  const showCountLabel = formatCount(entries.length, 'show');
  const medianDurationSec = calculateMedianDurationSec(entries);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`On stage, ${showCountLabel}`}
        onPress={() => pushScreen(`/jokes/${jokeId}/history`)}
        style={styles.header}
      >
        <AppText variant="heading" style={styles.title}>
          On stage
        </AppText>
        <AppText variant="secondary" color="foregroundMuted">
          {showCountLabel}
        </AppText>
        <Icon icon={ChevronRight} color="foregroundMuted" size={18} />
      </Touchable>
      <View style={styles.summary}>
        <RatingChart results={entries} />
        <AppText variant="secondary" color="foregroundMuted">
          {formatSummary(entries, latestEntry)}
        </AppText>
      </View>
      {medianDurationSec !== null && <MedianDurationRow medianDurationSec={medianDurationSec} control={control} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: MIN_TOUCH_TARGET },
  title: { flex: 1 },
  summary: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
