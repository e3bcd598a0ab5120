import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TextButton } from '@/components/ui/text-button';
import { GUTTER, SPACING } from '@/constants/theme';

export function FilterSummary({ labels, onClear }: { labels: string[]; onClear: () => void }): ReactNode {
  if (labels.length === 0) return null;
  return (
    <View style={styles.row}>
      <AppText variant="secondary" color="foregroundMuted" numberOfLines={2} style={styles.text}>
        {labels.join(' · ')}
      </AppText>
      <TextButton label="Clear" aria-label="Clear filters" onPress={onClear} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingHorizontal: GUTTER },
  text: { flex: 1 },
});
