import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { SPACING } from '@/constants/theme';
import type { ShowDetail } from '@/data/shows/show-queries';
import { formatDateTime } from '@/lib/dates';
import { formatLocation } from '@/lib/shows/venue';

import { getSetListLabel } from './set-list-label';
import { ShowStatusBadge } from './show-status-badge';

export function ShowOverview({ show }: { show: ShowDetail }): ReactNode {
  const setListLabel = getSetListLabel(show);
  return (
    <View style={styles.overview}>
      <AppText role="heading" variant="screenTitle">
        {show.venueName}
      </AppText>
      <AppText color="foregroundMuted">
        {[formatLocation(show), formatDateTime(show.performedAt)].filter(Boolean).join(' · ')}
      </AppText>
      <View style={styles.badges}>
        {setListLabel !== null && (
          <Badge label={setListLabel} color={show.setListName === null ? 'foregroundMuted' : 'link'} />
        )}
        <ShowStatusBadge show={show} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.xxs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: 6 },
});
