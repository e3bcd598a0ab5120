import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { JOKE_STATUS_COLORS, JOKE_STATUS_LABELS } from '@/components/jokes/joke-status';
import { AppText } from '@/components/ui/app-text';
import { Separator } from '@/components/ui/separator';
import { SwipeToRemove } from '@/components/ui/swipe-to-remove';
import { Touchable } from '@/components/ui/touchable';
import { appendVenueHistoryLabel, VenueHistoryMarker } from '@/components/venues/venue-history-marker';
import { GUTTER, SPACING } from '@/constants/theme';
import type { SetListItemSummary } from '@/data/set-lists/set-list-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { formatDuration } from '@/lib/duration';
import { formatJokeDuration } from '@/lib/jokes/joke-duration';

import { UntimedButton } from './untimed-button';

interface SetItemRowProps {
  item: SetListItemSummary & { startSec: number };
  index: number;
  /** Present if the joke was performed at the venue that the set is checked against. */
  lastPerformedAt?: string;
  dragHandle: ReactNode;
  onRemove: (item: SetListItemSummary) => Promise<void>;
}

export function SetItemRow({ item, index, lastPerformedAt, dragHandle, onRemove }: SetItemRowProps): ReactNode {
  const { pushScreen } = useScreenNavigation();
  const isTimed = item.durationSec > 0;
  const statusLabel = JOKE_STATUS_LABELS[item.status];
  const startText = formatDuration(item.startSec);
  const durationText = isTimed ? formatJokeDuration(item.durationSec) : 'untimed';
  const label = `${index + 1}. ${item.title}, ${statusLabel}, ${durationText}, starts at ${startText}`;

  return (
    <>
      <SwipeToRemove actionLabel="Remove from set" onRemove={() => onRemove(item)}>
        {(removeActionProps) => (
          <View style={styles.row}>
            <Touchable
              {...removeActionProps}
              aria-label={appendVenueHistoryLabel(label, lastPerformedAt)}
              onPress={() => pushScreen(`/jokes/${item.jokeId}`)}
              style={styles.button}
            >
              <AppText color="foregroundMuted" isTabular style={styles.number}>
                {index + 1}
              </AppText>
              <View style={styles.text}>
                <AppText variant="bodyStrong" numberOfLines={2}>
                  {item.title}
                </AppText>
                <AppText variant="secondary" color="foregroundMuted" isTabular>
                  {`at ${startText} · `}
                  <AppText variant="secondary" color={JOKE_STATUS_COLORS[item.status]}>
                    {statusLabel}
                  </AppText>
                </AppText>
                <VenueHistoryMarker lastPerformedAt={lastPerformedAt} />
              </View>
              {isTimed && (
                <AppText variant="bodyMedium" isTabular>
                  {durationText}
                </AppText>
              )}
            </Touchable>
            {!isTimed && <UntimedButton jokeId={item.jokeId} title={item.title} />}
            {dragHandle}
          </View>
        )}
      </SwipeToRemove>
      <Separator inset={GUTTER} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: GUTTER,
    paddingVertical: 11,
  },
  number: { minWidth: 21 },
  text: { flex: 1 },
});
