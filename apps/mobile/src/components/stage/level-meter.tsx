import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useMeterReading } from '@/hooks/stage/use-recorder';
import { useStageScale } from '@/hooks/stage/use-stage-scale';
import { useColors } from '@/hooks/ui/use-theme';

import { StageNotice } from './stage-notice';

const HEIGHT = 28;
const BAR_WIDTH = 3;
const BAR_PITCH = 6;

function buildBarPath(level: number, index: number): string {
  // The round caps add BAR_WIDTH to the length. Some renderers omit a line of length 0.
  const length = Math.max(0.1, level * (HEIGHT - BAR_WIDTH));
  return `M${(index + 0.5) * BAR_PITCH} ${((HEIGHT - length) / 2).toFixed(1)}v${length.toFixed(1)}`;
}

/** Draws the recent levels as one path, so that a sample updates a single native view. */
export function LevelMeter(): ReactNode {
  const { recentLevels, isSignalLost } = useMeterReading();
  const colors = useColors();
  const scale = useStageScale();

  if (isSignalLost) return <StageNotice message="No sound is coming in. A call may have the microphone." />;
  return (
    <View role="img" aria-label="Microphone level" accessible>
      <Svg width="100%" height={HEIGHT * scale} viewBox={`0 0 ${recentLevels.length * BAR_PITCH} ${HEIGHT}`}>
        <Path
          d={recentLevels.map(buildBarPath).join('')}
          stroke={colors.error}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
