import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';

import { AppText } from './app-text';
import { SheetFrame, type SheetFrameProps } from './sheet-frame';

interface SheetProps extends SheetFrameProps {
  message?: string;
  /** Stays visible above the keyboard while the title, `message` and `children` scroll. */
  footer: ReactNode;
}

/** A card at the bottom of a phone and in the centre of a tablet. Present it with `useOpenSheet`. */
export function Sheet({ title, message, children, footer, ...frameProps }: SheetProps): ReactNode {
  useAnnouncement(title);
  return (
    <SheetFrame title={title} {...frameProps}>
      <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        <View style={styles.header}>
          <AppText role="heading" variant="sheetTitle">
            {title}
          </AppText>
          {message !== undefined && <AppText color="foregroundMuted">{message}</AppText>}
        </View>
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  header: { gap: 6 },
  footer: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.sm },
});
