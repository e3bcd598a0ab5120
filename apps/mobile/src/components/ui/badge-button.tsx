import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTintColor, MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';

import { AppText } from './app-text';
import type { BadgeColor } from './badge';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface BadgeButtonProps {
  label: string;
  /** The accessible name, which says what a press does. */
  actionLabel: string;
  color?: BadgeColor;
  trailingIcon?: LucideIcon;
  onPress: () => void;
}

export function BadgeButton({
  label,
  actionLabel,
  color = 'link',
  trailingIcon,
  onPress,
}: BadgeButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable aria-label={actionLabel} onPress={onPress} style={styles.target}>
      <View style={[styles.capsule, { backgroundColor: getTintColor(colors[color]) }]}>
        <AppText variant="badge" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={13} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, maxWidth: '100%' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.capsule,
  },
  label: { flexShrink: 1 },
});
