import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { calculateBarHeights } from '@/lib/playback/waveform-bars';

export const WAVEFORM_HEIGHT = 48;

const BAR_WIDTH = 3;
const BAR_PITCH = 5.5;
const MIN_BAR_LENGTH = 2;
// The round caps add BAR_WIDTH to each bar's length.
const MAX_BAR_LENGTH = WAVEFORM_HEIGHT - BAR_WIDTH;

function buildBarsPath(levels: readonly number[], width: number): string {
  const barCount = Math.floor(width / BAR_PITCH);
  return calculateBarHeights(levels, barCount)
    .map((barHeight, index) => {
      const length = MIN_BAR_LENGTH + barHeight * (MAX_BAR_LENGTH - MIN_BAR_LENGTH);
      const x = ((index + 0.5) * width) / barCount;
      return `M${x} ${(WAVEFORM_HEIGHT - length) / 2}v${length}`;
    })
    .join('');
}

interface WaveformProps {
  levels: readonly number[];
  width: number;
  color: string;
  opacity?: number;
}

export function Waveform({ levels, width, color, opacity }: WaveformProps): ReactNode {
  return (
    <Svg width={width} height={WAVEFORM_HEIGHT}>
      <Path
        d={buildBarsPath(levels, width)}
        stroke={color}
        strokeOpacity={opacity}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
