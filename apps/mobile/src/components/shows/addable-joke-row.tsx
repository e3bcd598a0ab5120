import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { JokeRowContent } from '@/components/jokes/joke-row-content';
import { Icon } from '@/components/ui/icon';
import { Separator } from '@/components/ui/separator';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, SPACING } from '@/constants/theme';
import type { JokeSummary } from '@/data/jokes/joke-queries';
import type { ShowDetail } from '@/data/shows/show-queries';
import { useAppendJokeToShow, useRemovePerformedJoke } from '@/hooks/shows/use-performed-joke-mutations';
import { playSelectionFeedback } from '@/hooks/ui/haptics';

/** Toggles whether `joke` is in `show`. */
export function AddableJokeRow({ show, joke }: { show: ShowDetail; joke: JokeSummary }): ReactNode {
  const { mutate: appendJoke } = useAppendJokeToShow(show.id);
  const { mutate: removeJoke } = useRemovePerformedJoke();
  const performedJoke = show.performedJokes.find(({ jokeId }) => jokeId === joke.id);
  const isInShow = performedJoke !== undefined;

  function toggleJoke(): void {
    playSelectionFeedback();
    if (isInShow) removeJoke(performedJoke);
    else appendJoke(joke);
  }

  return (
    <View>
      <Touchable
        role="checkbox"
        aria-label={joke.title}
        aria-checked={isInShow}
        onPress={toggleJoke}
        style={styles.row}
      >
        <JokeRowContent joke={joke} />
        <Icon icon={isInShow ? CircleCheck : CirclePlus} color={isInShow ? 'success' : 'link'} size={24} />
      </Touchable>
      <Separator inset={GUTTER} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md, paddingHorizontal: GUTTER },
});
