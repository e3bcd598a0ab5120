import clamp from 'lodash/clamp';
import mean from 'lodash/mean';
import round from 'lodash/round';

// About the noise floor of a quiet room.
const MIN_VISIBLE_DBFS = -55;
const STORED_DECIMAL_COUNT = 2;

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
