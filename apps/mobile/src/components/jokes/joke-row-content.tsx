import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { SPACING } from '@/constants/theme';
import type { JokeSummary } from '@/data/jokes/joke-queries';
import { formatFullDate } from '@/lib/dates';
import { formatJokeDuration } from '@/lib/jokes/joke-duration';

import { JOKE_STATUS_COLORS, JOKE_STATUS_LABELS } from './joke-status';

/** The accessible name of a joke's row. */
export function getJokeLabel(joke: Pick<JokeSummary, 'title' | 'status' | 'durationSec'>): string {
  return `${joke.title}, ${JOKE_STATUS_LABELS[joke.status]}, ${formatJokeDuration(joke.durationSec)}`;
}

export function getJokeCaption({ notesPreview, lastPerformedAt }: JokeSummary): string {
  if (lastPerformedAt === undefined) return notesPreview || 'No notes';
  return lastPerformedAt === null ? 'Never performed' : `Last performed ${formatFullDate(lastPerformedAt)}`;
}

/** Fills the free width of a parent with `flexDirection: 'row'`. */
export function JokeRowContent({ joke }: { joke: JokeSummary }): ReactNode {
  return (
    <View style={styles.content}>
      <View style={styles.line}>
        <AppText variant="bodyStrong" numberOfLines={1} style={styles.text}>
          {joke.title}
        </AppText>
        <AppText variant="bodyMedium" color={joke.durationSec > 0 ? 'foreground' : 'foregroundMuted'} isTabular>
          {formatJokeDuration(joke.durationSec)}
        </AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="secondary" color="foregroundMuted" numberOfLines={1} style={styles.text}>
          {getJokeCaption(joke)}
        </AppText>
        <Badge label={JOKE_STATUS_LABELS[joke.status]} color={JOKE_STATUS_COLORS[joke.status]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: SPACING.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
