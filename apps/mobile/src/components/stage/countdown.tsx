import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import { useRemainingSec, useTimeWarning } from '@/hooks/stage/use-stage-clock';
import { formatDuration } from '@/lib/duration';

import { getFontSizeStyle, TIME_WARNING_COLORS } from './stage-style';

const FONT_SIZE_PER_HEIGHT = 0.76;

export function Countdown({ height }: { height: number }): ReactNode {
  const remainingSec = useRemainingSec();
  const timeWarning = useTimeWarning();
  if (remainingSec === null) return null;

  const color = timeWarning === 'none' ? 'foregroundMuted' : TIME_WARNING_COLORS[timeWarning];
  const fontSize = height * FONT_SIZE_PER_HEIGHT;
  return (
    <View style={[styles.countdown, { minHeight: height }]}>
      {timeWarning !== 'none' && <Icon icon={Lightbulb} color={color} size={fontSize} />}
      <AppText variant="heading" color={color} isTabular allowFontScaling={false} style={getFontSizeStyle(fontSize)}>
        {`${formatDuration(Math.abs(remainingSec))} ${remainingSec < 0 ? 'over' : 'left'}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
