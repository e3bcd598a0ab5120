import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { appendVenueHistoryLabel, VenueHistoryMarker } from '@/components/venues/venue-history-marker';
import { GUTTER, SPACING } from '@/constants/theme';
import type { PerformedJokeSummary } from '@/data/shows/performed-joke-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { formatJokeDuration } from '@/lib/jokes/joke-duration';
import { isJokeDeleted } from '@/lib/shows/show-status';

interface PlannedJokeRowProps {
  performedJoke: PerformedJokeSummary;
  /** When the joke was last performed at the show's venue. */
  lastPerformedAt: string | undefined;
}

/** A joke of an upcoming show. */
export function PlannedJokeRow({ performedJoke, lastPerformedAt }: PlannedJokeRowProps): ReactNode {
  const { pushScreen } = useScreenNavigation();
  const { jokeId, title, position, jokeDurationSec } = performedJoke;
  const durationText = jokeDurationSec === null ? 'Deleted' : formatJokeDuration(jokeDurationSec);
  return (
    <Touchable
      aria-label={appendVenueHistoryLabel(`${title}, ${durationText}`, lastPerformedAt)}
      disabled={isJokeDeleted(performedJoke)}
      onPress={() => pushScreen(`/jokes/${jokeId}`)}
      style={styles.row}
    >
      <AppText color="foregroundMuted" isTabular style={styles.position}>
        {position + 1}
      </AppText>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <VenueHistoryMarker lastPerformedAt={lastPerformedAt} />
      </View>
      <AppText variant="bodyMedium" color="foregroundMuted" isTabular>
        {durationText}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 60,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  position: { minWidth: 18 },
  text: { flex: 1 },
});
