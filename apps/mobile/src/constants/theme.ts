export type ColorScheme = 'light' | 'dark';
export type AppearancePreference = ColorScheme | 'system';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F0F0F3',
  surfaceActive: '#E0E1E6',
  surfaceElevated: '#FFFFFF',
  /** Translucent, so that a control stands out on the page, on a card and on a sheet. */
  controlFill: '#7878881C',
  selectedSegment: '#FFFFFF',
  tabBar: '#FAFAFC',
  foreground: '#000000',
  foregroundMuted: '#585C64',
  separator: '#0000001F',
  scrim: '#00000066',
  primary: '#3478F6',
  onPrimary: '#FFFFFF',
  link: '#1F52BF',
  success: '#116932',
  warning: '#854E00',
  error: '#B01F25',
  successFill: '#22B357',
  warningFill: '#F5A90B',
  errorFill: '#E5484D',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorToken = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#000000',
  surface: '#17181B',
  surfaceActive: '#2E3135',
  surfaceElevated: '#242426',
  controlFill: '#C8D0E81F',
  selectedSegment: '#45484E',
  tabBar: '#1C1D20',
  foreground: '#FFFFFF',
  foregroundMuted: '#B0B4BA',
  separator: '#80808040',
  scrim: '#000000A6',
  link: '#8AB4F8',
  success: '#4ADE80',
  warning: '#FBBF24',
  error: '#FF6B71',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Backgrounds of the white icons in grouped lists. */
export const ICON_TINTS = {
  blue: '#3478F6',
  green: '#16A34A',
  purple: '#7C5CE0',
  amber: '#C48400',
  red: '#E5484D',
  gray: '#60646C',
} as const;

/** Returns `hexColor` (#RRGGBB) at 14% opacity: the background of a badge with that text colour. */
export function getTintColor(hexColor: string): string {
  return `${hexColor}24`;
}

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const GUTTER = SPACING.lg;
export const RADIUS = { icon: 8, input: 14, card: 20, sheet: 32, capsule: 999 } as const;

export const MIN_TOUCH_TARGET = 44;
export const BUTTON_HEIGHT = 50;
export const MAX_COLUMN_WIDTH = 800;

export const FLOATING_SHADOW = '0 6px 24px rgba(0, 0, 0, 0.16)';
