import type { TextStyle } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import type { TimeWarning } from '@/lib/stage/time-warning';

// Larger supporting text would leave no room for the digits in landscape.
export const MAX_STAGE_FONT_SCALE = 1.5;
// The display font's own line height. A smaller one clips the glyphs.
export const LINE_HEIGHT_EM = 1.2;

export const TIME_WARNING_COLORS: Record<TimeWarning, ColorToken> = {
  none: 'foreground',
  nearTarget: 'warning',
  overTarget: 'error',
};

export function getFontSizeStyle(fontSize: number): TextStyle {
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM };
}
