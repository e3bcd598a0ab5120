import clamp from 'lodash/clamp';
import mean from 'lodash/mean';
import round from 'lodash/round';
import times from 'lodash/times';
import * as z from 'zod';

// About the noise floor of a quiet room.
const MIN_VISIBLE_DBFS = -55;
const STORED_DECIMAL_COUNT = 2;
const MAX_WAVEFORM_LEVEL_COUNT = 300;

/** `levels` are in [0, 1], evenly spaced over the first `durationSec` of a recording. */
export const waveformSchema = z.object({ levels: z.array(z.number()), durationSec: z.number() });

export type Waveform = z.infer<typeof waveformSchema>;

/** Maps dBFS to [0, 1]. */
export function normalizeLevel(levelDbfs: number): number {
  return clamp(1 - levelDbfs / MIN_VISIBLE_DBFS, 0, 1);
}

/** Averages `levels` into at most `maxCount` evenly spaced ones. */
export function downsampleLevels(levels: readonly number[], maxCount: number): number[] {
  const count = Math.min(levels.length, maxCount);
  const getBoundary = (index: number): number => Math.floor((index * levels.length) / count);
  return Array.from({ length: count }, (_, index) =>
    round(mean(levels.slice(getBoundary(index), getBoundary(index + 1))), STORED_DECIMAL_COUNT),
  );
}

export function buildWaveform(levels: readonly number[], durationSec: number): Waveform {
  return { levels: downsampleLevels(levels, MAX_WAVEFORM_LEVEL_COUNT), durationSec };
}

/** Pads `waveform` to `durationSec` with its lowest level, so that the measured levels keep their positions. */
export function padWaveform(waveform: Waveform, durationSec: number): Waveform {
  const { levels } = waveform;
  if (levels.length === 0) return waveform;
  const missingCount = Math.floor(((durationSec - waveform.durationSec) * levels.length) / waveform.durationSec);
  const minLevel = Math.min(...levels);
  return buildWaveform([...levels, ...times(missingCount, () => minLevel)], durationSec);
}
