import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';

export function RestoredDraftNotice(): ReactNode {
  return (
    <View role="status" style={styles.row}>
      <Icon icon={PencilLine} color="link" size={16} />
      <AppText variant="secondary" color="link" style={styles.message}>
        Draft restored. Save to keep it.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
});
