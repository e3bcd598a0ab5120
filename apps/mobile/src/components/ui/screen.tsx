import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_COLUMN_WIDTH } from '@/constants/theme';
import { createStylesHook } from '@/hooks/ui/use-theme';

interface ScreenProps {
  /** Fills the window instead of keeping a centred column. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** Applies the top and side safe areas. Content scrolls under the bottom one: see `useScrollBottomPadding`. */
export function Screen({ isFullWidth = false, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={[styles.content, !isFullWidth && styles.column]}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  content: { flex: 1, width: '100%' },
  column: { maxWidth: MAX_COLUMN_WIDTH },
}));
