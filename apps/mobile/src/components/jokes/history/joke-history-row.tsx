import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RATING_COLORS, RATING_LABELS } from '@/components/shows/rating';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Separator } from '@/components/ui/separator';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, SPACING } from '@/constants/theme';
import type { JokeHistoryEntry } from '@/data/jokes/joke-history-queries';
import { useScreenNavigation } from '@/hooks/navigation/use-screen-navigation';
import { formatFullDate } from '@/lib/dates';
import { formatJokeDuration } from '@/lib/joke-duration';
import { measureDurationSec } from '@/lib/joke-history';
import { formatLocation } from '@/lib/venue';

export function JokeHistoryRow({ jokeId, entry }: { jokeId: string; entry: JokeHistoryEntry }): ReactNode {
  const { pushScreen } = useScreenNavigation();
  const { id: showId, venueName, rating } = entry;
  const date = formatFullDate(entry.performedAt);
  const durationSec = measureDurationSec(entry);
  const durationLabel = durationSec === null ? null : `ran ${formatJokeDuration(durationSec)}`;
  const description = [date, formatLocation(entry)].filter(Boolean).join(' · ');
  const isPlayable = entry.audioUri !== null && entry.startSec !== null;

  return (
    <>
      <View style={styles.row}>
        <Touchable
          aria-label={[venueName, description, rating && RATING_LABELS[rating], durationLabel]
            .filter(Boolean)
            .join(', ')}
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
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: GUTTER },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1, gap: SPACING.xxs },
  result: { alignItems: 'flex-end', gap: SPACING.xxs },
});
