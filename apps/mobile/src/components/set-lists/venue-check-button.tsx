import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { formatInteger } from '@/lib/text';

interface VenueCheckButtonProps {
  venueName: string;
  /** The number of the set's jokes that were performed at the venue. */
  performedCount: number;
  onPress: () => void;
}

export function VenueCheckButton({ venueName, performedCount, onPress }: VenueCheckButtonProps): ReactNode {
  const label = `${performedCount === 0 ? 'None' : formatInteger(performedCount)} told at ${venueName}`;
  return (
    <Touchable aria-label={label} accessibilityHint="Changes the venue" onPress={onPress} style={styles.button}>
      <Icon icon={MapPin} color="link" size={14} />
      <AppText variant="secondaryStrong" color="link" numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, minHeight: MIN_TOUCH_TARGET },
  label: { flexShrink: 1 },
});
