import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Separator } from '@/components/ui/separator';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, SPACING } from '@/constants/theme';
import type { JokeSummary } from '@/data/jokes/joke-queries';
import { formatJokeDuration } from '@/lib/joke-duration';

import { JokeRowContent } from './joke-row-content';
import { JOKE_STATUS_LABELS } from './joke-status';

export const ESTIMATED_JOKE_ROW_HEIGHT = 72;

export function JokeRow({ joke, onPress }: { joke: JokeSummary; onPress: () => void }): ReactNode {
  return (
    <View>
      <Touchable
        aria-label={`${joke.title}, ${JOKE_STATUS_LABELS[joke.status]}, ${formatJokeDuration(joke.durationSec)}`}
        accessibilityHint={joke.notesPreview}
        onPress={onPress}
        style={styles.row}
      >
        <JokeRowContent joke={joke} />
      </Touchable>
      <Separator inset={GUTTER} />
    </View>
  );
}

export function SortableJokeRow({ joke, dragHandle }: { joke: JokeSummary; dragHandle: ReactNode }): ReactNode {
  return (
    <View>
      <View style={[styles.row, styles.sortableRow]}>
        <JokeRowContent joke={joke} />
        {dragHandle}
      </View>
      <Separator inset={GUTTER} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
  sortableRow: { paddingRight: SPACING.xs },
});
