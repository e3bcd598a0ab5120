import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTintColor, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/ui/use-theme';

import { AppText } from './app-text';
import { Icon } from './icon';

export type BadgeColor = 'foregroundMuted' | 'link' | 'success' | 'warning' | 'error';

interface BadgeProps {
  label: string;
  color?: BadgeColor;
  icon?: LucideIcon;
}

export function Badge({ label, color = 'foregroundMuted', icon }: BadgeProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: getTintColor(colors[color]) }]}>
      {icon && <Icon icon={icon} color={color} size={13} />}
      <AppText variant="badge" color={color} numberOfLines={1} isTabular style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.capsule,
  },
  label: { flexShrink: 1 },
});
