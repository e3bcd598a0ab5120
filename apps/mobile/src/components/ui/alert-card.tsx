import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTintColor, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useColors } from '@/hooks/ui/use-theme';

import { AppText } from './app-text';
import { Card } from './card';
import { Icon } from './icon';

interface AlertCardProps {
  icon: LucideIcon;
  tone: 'warning' | 'error';
  title: string;
  message: string;
}

/** A message that stays on the page until it is resolved. Screen readers announce it when it appears. */
export function AlertCard({ icon, tone, title, message }: AlertCardProps): ReactNode {
  const colors = useColors();
  useAnnouncement(`${title}. ${message}`);

  return (
    <Card accessible role="alert" style={[styles.card, { backgroundColor: getTintColor(colors[`${tone}Fill`]) }]}>
      <Icon icon={icon} color={tone} size={22} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary">{message}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.xxs },
});
