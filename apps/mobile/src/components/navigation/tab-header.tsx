import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GUTTER, MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';

// The title is already twice the size of body text.
const MAX_TITLE_FONT_SCALE = 1.3;

interface TabHeaderProps {
  title: string;
  /** The actions at the end of the header. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="tabTitle" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {title}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.sm,
  },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_TARGET },
});
