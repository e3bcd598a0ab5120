import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

/** The padding that lets the end of scrolling content clear the home indicator and, in a tab, the tab bar. */
export function useScrollBottomPadding(): number {
  return useSafeAreaInsets().bottom + SPACING.xl;
}
