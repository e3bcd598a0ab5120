import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import { formatRelativeTime } from '@/lib/relative-time';

function formatMarkerText(lastPerformedAt: string): string {
  return `Told here ${formatRelativeTime(lastPerformedAt)}`;
}

/** Appends the marker's text to the accessible `label` of the control that contains it. */
export function appendVenueHistoryLabel(label: string, lastPerformedAt: string | undefined): string {
  return lastPerformedAt ? `${label}, ${formatMarkerText(lastPerformedAt)}` : label;
}

/** One line in a joke's row. Renders nothing for a joke that was never performed at the venue. */
export function VenueHistoryMarker({ lastPerformedAt }: { lastPerformedAt: string | undefined }): ReactNode {
  if (!lastPerformedAt) return null;
  return (
    <View style={styles.row}>
      <Icon icon={MapPin} color="link" size={13} />
      <AppText variant="badge" color="link" style={styles.text}>
        {formatMarkerText(lastPerformedAt)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.xxs },
  text: { flexShrink: 1 },
});
