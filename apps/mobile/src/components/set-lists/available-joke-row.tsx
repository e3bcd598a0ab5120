import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getJokeLabel, JokeRowContent } from '@/components/jokes/joke-row-content';
import { Icon } from '@/components/ui/icon';
import { Separator } from '@/components/ui/separator';
import { Touchable } from '@/components/ui/touchable';
import { appendVenueHistoryLabel, VenueHistoryMarker } from '@/components/venues/venue-history-marker';
import { GUTTER, SPACING } from '@/constants/theme';
import type { JokeSummary } from '@/data/jokes/joke-queries';
import type { JokeDrag } from '@/hooks/set-lists/use-joke-drag';
import { playSelectionFeedback } from '@/hooks/ui/haptics';

import { JokeDragSource } from './joke-drag-source';

interface AvailableJokeRowProps {
  joke: JokeSummary;
  /** Present if the joke was performed at the venue that the set is checked against. */
  lastPerformedAt?: string;
  drag?: JokeDrag;
  onAdd: (joke: JokeSummary, position?: number) => void;
}

export function AvailableJokeRow({ joke, lastPerformedAt, drag, onAdd }: AvailableJokeRowProps): ReactNode {
  function handlePress(): void {
    playSelectionFeedback();
    onAdd(joke);
  }

  const button = (
    <Touchable
      aria-label={appendVenueHistoryLabel(`Add ${getJokeLabel(joke)}`, lastPerformedAt)}
      accessibilityActions={[{ name: 'addFirst', label: 'Add to the top of the set' }]}
      onAccessibilityAction={() => onAdd(joke, 0)}
      onPress={handlePress}
      style={styles.button}
    >
      <View style={styles.row}>
        <JokeRowContent joke={joke} />
        <Icon icon={CirclePlus} color="link" size={24} />
      </View>
      <VenueHistoryMarker lastPerformedAt={lastPerformedAt} />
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
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  button: { paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
});
