import compact from 'lodash/compact';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RATING_COLORS, RATING_LABELS } from '@/components/shows/rating';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Separator } from '@/components/ui/separator';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import type { JokeHistoryEntry } from '@/data/jokes/joke-history-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { formatFullDate } from '@/lib/dates';
import { formatJokeDuration } from '@/lib/jokes/joke-duration';
import { measureDurationSec } from '@/lib/jokes/joke-history';

export function JokeHistoryRow({ jokeId, entry }: { jokeId: string; entry: JokeHistoryEntry }): ReactNode {
  const { pushScreen } = useScreenNavigation();
  const { id: showId, venueName, city, rating } = entry;
  const date = formatFullDate(entry.performedAt);
  const durationSec = measureDurationSec(entry);
  const durationLabel = durationSec === null ? null : `ran ${formatJokeDuration(durationSec)}`;
  const description = compact([date, city]).join(' · ');
  const isPlayable = entry.audioUri !== null && entry.startSec !== null;

  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label={compact([venueName, description, rating && RATING_LABELS[rating], durationLabel]).join(', ')}
          onPress={() => pushScreen(`/shows/${showId}`)}
          style={styles.link}
        >
          <View style={styles.text}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {venueName}
            </AppText>
            <AppText variant="secondary" color="foregroundMuted" numberOfLines={2}>
              {description}
            </AppText>
          </View>
          <View style={styles.result}>
            {rating && <Badge label={RATING_LABELS[rating]} color={RATING_COLORS[rating]} />}
            {durationLabel !== null && (
              <AppText variant="secondary" color="foregroundMuted" isTabular>
                {durationLabel}
              </AppText>
            )}
          </View>
          {!isPlayable && (
            <View style={styles.chevron}>
              <Icon icon={ChevronRight} color="foregroundMuted" size={18} />
            </View>
          )}
        </Touchable>
        {isPlayable && (
          <IconButton
            icon={Play}
            label={`Play this bit at ${venueName}, ${date}`}
            onPress={() => pushScreen(`/shows/${showId}?playJokeId=${jokeId}`)}
          />
        )}
      </View>
      <Separator inset={GUTTER} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingHorizontal: GUTTER },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  text: { flex: 1, gap: SPACING.xxs },
  result: { alignItems: 'flex-end', gap: SPACING.xxs },
  // As wide as the play button, so that the results of all rows align.
  chevron: { alignItems: 'center', width: MIN_TOUCH_TARGET },
});
