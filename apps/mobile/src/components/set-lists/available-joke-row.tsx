import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { JokeRowContent } from '@/components/jokes/joke-row-content';
import { JOKE_STATUS_LABELS } from '@/components/jokes/joke-status';
import { Icon } from '@/components/ui/icon';
import { Separator } from '@/components/ui/separator';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, SPACING } from '@/constants/theme';
import type { JokeSummary } from '@/data/jokes/joke-queries';
import type { JokeDrag } from '@/hooks/set-lists/use-joke-drag';
import { playSelectionFeedback } from '@/hooks/ui/haptics';
import { formatJokeDuration } from '@/lib/joke-duration';

import { JokeDragSource } from './joke-drag-source';

interface AvailableJokeRowProps {
  joke: JokeSummary;
  drag?: JokeDrag;
  onAdd: (joke: JokeSummary, position?: number) => void;
}

export function AvailableJokeRow({ joke, drag, onAdd }: AvailableJokeRowProps): ReactNode {
  function handlePress(): void {
    playSelectionFeedback();
    onAdd(joke);
  }

  const button = (
    <Touchable
      aria-label={`Add ${joke.title}, ${JOKE_STATUS_LABELS[joke.status]}, ${formatJokeDuration(joke.durationSec)}`}
      accessibilityActions={[{ name: 'addFirst', label: 'Add to the top of the set' }]}
      onAccessibilityAction={() => onAdd(joke, 0)}
      onPress={handlePress}
      style={styles.row}
    >
      <JokeRowContent joke={joke} />
      <Icon icon={CirclePlus} color="link" size={24} />
    </Touchable>
  );

  return (
    <View>
      {drag ? (
        <JokeDragSource joke={joke} drag={drag}>
          {button}
        </JokeDragSource>
      ) : (
        button
      )}
      <Separator inset={GUTTER} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.md,
  },
});
