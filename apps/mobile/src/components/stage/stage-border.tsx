import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getTintColor } from '@/constants/theme';
import { useTimeWarning } from '@/hooks/stage/use-stage-clock';
import { useStageScale } from '@/hooks/stage/use-stage-scale';
import { useColors } from '@/hooks/ui/use-theme';

import { TIME_WARNING_COLORS } from './stage-style';

const BORDER_WIDTH = 9;
const DISPLAY_CORNER_RADIUS = 48;

/** Frames the window in the colour of the time warning or, during a pause without one, in white. */
export function StageBorder({ isPaused }: { isPaused: boolean }): ReactNode {
  const timeWarning = useTimeWarning();
  const borderColor = useColors()[TIME_WARNING_COLORS[timeWarning]];
  const borderWidth = BORDER_WIDTH * useStageScale();
  // No API reports the display's corner radius. A display with a home indicator has rounded corners.
  const borderRadius = useSafeAreaInsets().bottom > 0 ? DISPLAY_CORNER_RADIUS : 0;

  if (timeWarning === 'none' && !isPaused) return null;
  const boxShadow = `inset 0 0 32px 12px ${getTintColor(borderColor)}`;
  return (
    <View style={[StyleSheet.absoluteFill, styles.border, { borderColor, borderWidth, borderRadius, boxShadow }]} />
  );
}

const styles = StyleSheet.create({
  border: { pointerEvents: 'none' },
});
