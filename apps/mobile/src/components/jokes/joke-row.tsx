import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Separator } from '@/components/ui/separator';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, SPACING } from '@/constants/theme';
import type { JokeSummary } from '@/data/jokes/joke-queries';

import { getJokeCaption, getJokeLabel, JokeRowContent } from './joke-row-content';
import { SelectionMark } from './selection/selection-mark';

export const ESTIMATED_JOKE_ROW_HEIGHT = 72;

interface JokeRowProps {
  joke: JokeSummary;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress: (jokeId: string) => void;
  onLongPress: (jokeId: string) => void;
}

export function JokeRow({ joke, isSelected, onPress, onLongPress }: JokeRowProps): ReactNode {
  const isCheckbox = isSelected !== undefined;
  return (
    <View>
      <Touchable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={getJokeLabel(joke)}
        accessibilityHint={getJokeCaption(joke)}
        isRepeatable={isCheckbox}
        onPress={() => onPress(joke.id)}
        onLongPress={() => onLongPress(joke.id)}
        style={styles.row}
      >
        {isCheckbox && <SelectionMark isSelected={isSelected} />}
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
