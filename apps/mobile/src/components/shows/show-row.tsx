import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Separator } from '@/components/ui/separator';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, SPACING } from '@/constants/theme';
import type { ShowSummary } from '@/data/shows/show-queries';
import { formatDateTime, formatTime } from '@/lib/dates';
import { formatLocation } from '@/lib/shows/venue';

import { DateTile } from './date-tile';
import { getSetListLabel } from './set-list-label';
import { getShowStatusLabel, ShowStatusBadge } from './show-status-badge';

function getAccessibleLabel(show: ShowSummary): string {
  const parts = [
    show.venueName,
    formatLocation(show),
    formatDateTime(show.performedAt),
    getSetListLabel(show),
    getShowStatusLabel(show),
    show.audioUri !== null && 'has a recording',
  ];
  return parts.filter(Boolean).join(', ');
}

interface ShowRowProps {
  show: ShowSummary;
  onPress: () => void;
}

export function ShowRow({ show, onPress }: ShowRowProps): ReactNode {
  const description = [formatLocation(show), getSetListLabel(show)].filter(Boolean).join(' · ');
  return (
    <>
      <Touchable aria-label={getAccessibleLabel(show)} onPress={onPress} style={styles.row}>
        <DateTile timestamp={show.performedAt} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <AppText variant="bodyStrong" numberOfLines={2} style={styles.leadingText}>
              {show.venueName}
            </AppText>
            <AppText variant="secondary" color="foregroundMuted" isTabular>
              {formatTime(show.performedAt)}
            </AppText>
          </View>
          <View style={styles.line}>
            <AppText variant="secondary" color="foregroundMuted" numberOfLines={2} style={styles.leadingText}>
              {description || 'No set list'}
            </AppText>
            <ShowStatusBadge show={show} />
          </View>
        </View>
      </Touchable>
      <Separator inset={GUTTER} />
    </>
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
  lines: { flex: 1, gap: SPACING.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  // With large text, the time and the badge wrap below instead of narrowing this text further.
  leadingText: { flexGrow: 1, flexBasis: '50%' },
});
