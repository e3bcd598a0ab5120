import type { TextStyle } from 'react-native';

export const DISPLAY_FONTS = {
  medium: 'BricolageGrotesque_500Medium',
  semibold: 'BricolageGrotesque_600SemiBold',
} as const;

export const TEXT_STYLES = {
  digits: { fontFamily: DISPLAY_FONTS.semibold, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  tabTitle: { fontFamily: DISPLAY_FONTS.medium, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  screenTitle: { fontFamily: DISPLAY_FONTS.medium, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  sheetTitle: { fontFamily: DISPLAY_FONTS.medium, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: DISPLAY_FONTS.medium, fontSize: 20, lineHeight: 28 },
  notes: { fontSize: 17, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  badge: { fontSize: 13, lineHeight: 17, fontWeight: '500' },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
