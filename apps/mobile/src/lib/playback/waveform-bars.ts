import mean from 'lodash/mean';
import times from 'lodash/times';

// Keeps the noise of a silent recording from being scaled to full height.
const MIN_LEVEL_RANGE = 0.05;

/**
 * Resamples `levels` to `barCount` heights in [0, 1], from the quietest bar to the loudest.
 * The scale is relative because microphones differ in gain. Empty or constant `levels` give heights of 0.
 */
export function calculateBarHeights(levels: readonly number[], barCount: number): number[] {
  if (levels.length === 0) return times(barCount, () => 0);

  const barLevels = times(barCount, (barIndex) => {
    const startIndex = Math.floor((barIndex * levels.length) / barCount);
    const endIndex = Math.ceil(((barIndex + 1) * levels.length) / barCount);
    return mean(levels.slice(startIndex, endIndex));
  });
  const minLevel = Math.min(...barLevels);
  const levelRange = Math.max(Math.max(...barLevels) - minLevel, MIN_LEVEL_RANGE);
  return barLevels.map((level) => (level - minLevel) / levelRange);
}
