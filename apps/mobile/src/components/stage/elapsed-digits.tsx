import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useElapsedSec } from '@/hooks/stage/use-elapsed-sec';
import { calculateDigitFontSize, DIGIT_HEIGHT_EM, type Size } from '@/lib/digit-layout';
import { formatDuration } from '@/lib/duration';

// A line height below the font's own clips the glyphs, so negative margins remove the excess instead.
const LINE_HEIGHT_EM = 1.2;
const VERTICAL_MARGIN_EM = (DIGIT_HEIGHT_EM - LINE_HEIGHT_EM) / 2;

interface ElapsedDigitsProps {
  bounds: Size;
  isDimmed: boolean;
}

export function ElapsedDigits({ bounds, isDimmed }: ElapsedDigitsProps): ReactNode {
  const durationText = formatDuration(useElapsedSec());
  const fontSize = calculateDigitFontSize(durationText, bounds);
  const sizeStyle = { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM, marginVertical: fontSize * VERTICAL_MARGIN_EM };
  return (
    <AppText
      role="timer"
      variant="digits"
      isTabular
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.digits, sizeStyle, isDimmed && styles.dimmed]}
    >
      {durationText}
    </AppText>
  );
}

const styles = StyleSheet.create({
  digits: { flexShrink: 0, textAlign: 'center' },
  dimmed: { opacity: 0.5 },
});
