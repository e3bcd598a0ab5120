import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';

export function PlaybackErrorCard({ title, onRetry }: { title: string; onRetry?: () => void }): ReactNode {
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <Icon icon={VolumeOff} color="warning" size={24} />
      <View accessible role="alert" style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary" color="foregroundMuted">
          The rest of the show is safe.
        </AppText>
      </View>
      {onRetry && <TextButton label="Try again" onPress={onRetry} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
