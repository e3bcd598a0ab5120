import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useElapsedSec, useTimeWarning } from '@/hooks/stage/use-stage-clock';
import { formatDuration } from '@/lib/duration';
import { calculateDigitFontSize, DIGIT_HEIGHT_EM, type Size } from '@/lib/stage/digit-layout';

import { getFontSizeStyle, LINE_HEIGHT_EM, TIME_WARNING_COLORS } from './stage-style';

// Negative margins remove the part of the line height that digits do not use.
const VERTICAL_MARGIN_EM = (DIGIT_HEIGHT_EM - LINE_HEIGHT_EM) / 2;

interface ElapsedDigitsProps {
  bounds: Size;
  isDimmed: boolean;
}

export function ElapsedDigits({ bounds, isDimmed }: ElapsedDigitsProps): ReactNode {
  const durationText = formatDuration(useElapsedSec());
  const color = TIME_WARNING_COLORS[useTimeWarning()];
  const fontSize = calculateDigitFontSize(durationText, bounds);
  const sizeStyle = { ...getFontSizeStyle(fontSize), marginVertical: fontSize * VERTICAL_MARGIN_EM };
  return (
    <AppText
      role="timer"
      variant="digits"
      color={color}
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
