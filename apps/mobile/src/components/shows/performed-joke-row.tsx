import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SwipeToRemove } from '@/components/ui/swipe-to-remove';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import type { PlaybackController } from '@/data/playback/playback-controller';
import type { PerformedJokeSummary } from '@/data/shows/performed-joke-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { useRemovePerformedJoke } from '@/hooks/shows/use-performed-joke-mutations';
import { isJokeDeleted } from '@/lib/shows/show-status';

import { describePerformedJoke, PerformedJokeLabel } from './performed-joke-label';
import { RatingButtons } from './rating-buttons';
import { usePerformedJokeMenu } from './use-performed-joke-menu';

// The ratings wrap below a title that would be narrower than this.
const MIN_TITLE_WIDTH = 110;

interface PerformedJokeRowProps {
  performedJoke: PerformedJokeSummary;
  playback: PlaybackController | null;
  isPlaying: boolean;
}

export function PerformedJokeRow({ performedJoke, playback, isPlaying }: PerformedJokeRowProps): ReactNode {
  const { pushScreen } = useScreenNavigation();
  const { fontScale } = useWindowDimensions();
  const openMenu = usePerformedJokeMenu(performedJoke, playback);
  const { mutateAsync: removeJoke } = useRemovePerformedJoke();
  const { jokeId, title, startSec } = performedJoke;
  const description = describePerformedJoke(performedJoke);

  function handlePress(): void {
    if (playback && startSec !== null) playback.playFrom(startSec);
    else if (playback || isJokeDeleted(performedJoke)) openMenu();
    else pushScreen(`/jokes/${jokeId}`);
  }

  return (
    <SwipeToRemove actionLabel="Remove from show" onRemove={() => removeJoke(performedJoke)}>
      {(removeActionProps) => (
        <View style={styles.row}>
          <View style={styles.content}>
            <Touchable
              {...removeActionProps}
              aria-label={description ? `${title}, ${description}` : title}
              aria-selected={isPlaying}
              onPress={handlePress}
              style={[styles.titleButton, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
            >
              <PerformedJokeLabel performedJoke={performedJoke} isPlaying={isPlaying} />
            </Touchable>
            <RatingButtons performedJoke={performedJoke} />
          </View>
          <Touchable aria-label={`Options for ${title}`} onPress={openMenu} style={styles.menuButton}>
            <Icon icon={EllipsisVertical} color="foregroundMuted" size={18} />
          </Touchable>
        </View>
      )}
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: GUTTER, paddingVertical: SPACING.sm },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  titleButton: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
  menuButton: { alignItems: 'center', justifyContent: 'center', width: MIN_TOUCH_TARGET },
});
