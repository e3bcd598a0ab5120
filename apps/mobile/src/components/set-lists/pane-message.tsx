import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { useScrollBottomPadding } from '@/hooks/ui/use-scroll-bottom-padding';

interface PaneMessageProps {
  title: string;
  message: string;
  children?: ReactNode;
}

/** The empty state of a pane, which can be too short for an `EmptyState` with its icon. */
export function PaneMessage({ title, message, children }: PaneMessageProps): ReactNode {
  const paddingBottom = useScrollBottomPadding();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, { paddingBottom }]}>
      <AppText role="heading" variant="heading" style={styles.text}>
        {title}
      </AppText>
      <AppText color="foregroundMuted" style={[styles.text, styles.message]}>
        {message}
      </AppText>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  text: { maxWidth: 320, textAlign: 'center' },
  message: { marginTop: SPACING.xs, marginBottom: SPACING.lg },
});
