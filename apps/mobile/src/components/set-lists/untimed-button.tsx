import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { JokeDurationSheet } from '@/components/jokes/joke-duration-sheet';
import { Badge } from '@/components/ui/badge';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { useSetJokeDuration } from '@/hooks/jokes/use-joke-mutations';
import { useJoke } from '@/hooks/jokes/use-joke-queries';
import { useOpenSheet } from '@/hooks/ui/use-sheet';

interface UntimedJokeSheetProps {
  jokeId: string;
  title: string;
  onConfirm: (durationSec: number) => void;
}

/** Loads the joke's notes when it opens, so that the set's rows run no query. */
function UntimedJokeSheet({ jokeId, title, onConfirm }: UntimedJokeSheetProps): ReactNode {
  const { data: joke } = useJoke(jokeId);
  return <JokeDurationSheet jokeTitle={title} notes={joke?.notes} initialSec={0} onConfirm={onConfirm} />;
}

/** Flags a joke that has no duration, and opens its duration picker. */
export function UntimedButton({ jokeId, title }: { jokeId: string; title: string }): ReactNode {
  const openSheet = useOpenSheet();
  const { mutate: setJokeDuration } = useSetJokeDuration();

  function openDurationSheet(): void {
    openSheet(
      <UntimedJokeSheet
        jokeId={jokeId}
        title={title}
        onConfirm={(durationSec) => setJokeDuration({ id: jokeId, durationSec })}
      />,
    );
  }

  return (
    <Touchable aria-label={`Untimed, set a duration for ${title}`} onPress={openDurationSheet} style={styles.button}>
      <Badge label="untimed" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, paddingLeft: SPACING.sm },
});
