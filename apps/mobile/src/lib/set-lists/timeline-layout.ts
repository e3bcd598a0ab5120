import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';

import { addStartTimes } from './set-length';

const UNTIMED_WIDTH_RATIO = 0.02;
// Keeps the target tick clear of the end of the track.
const TARGET_MARGIN_RATIO = 0.05;
// More segments than this would be under three points wide on a phone.
const MAX_SEGMENT_COUNT = 100;

interface TimelineLayout<T> {
  segments: { item: T; leftPercent: number; widthPercent: number }[];
  targetPercent: number | null;
}

/**
 * Positions `items` and the target on a track that is long enough for both.
 * Above `MAX_SEGMENT_COUNT` items, a segment spans several and is drawn as the first of them.
 */
export function calculateTimelineLayout<T extends { durationSec: number }>(
  items: readonly T[],
  targetLengthSec: number | null,
): TimelineLayout<T> {
  const targetSec = targetLengthSec ?? 0;
  const spanSec = Math.max(sumBy(items, 'durationSec'), targetSec, 1);
  const untimedWidth = spanSec * UNTIMED_WIDTH_RATIO;
  const intervals = addStartTimes(items.map((item) => ({ item, durationSec: item.durationSec || untimedWidth })));

  // An untimed item has a width but no duration, so it shifts the target as it shifts the items after it.
  const untimedItemsBeforeTarget = addStartTimes(items).filter(
    (item) => item.durationSec === 0 && item.startSec <= targetSec,
  );
  const targetOffset = targetSec + untimedItemsBeforeTarget.length * untimedWidth;
  const trackWidth = Math.max(spanSec, sumBy(intervals, 'durationSec'), targetOffset / (1 - TARGET_MARGIN_RATIO));

  const mergedIntervals = chunk(intervals, Math.ceil(items.length / MAX_SEGMENT_COUNT)).flatMap((group) =>
    group[0] ? { ...group[0], durationSec: sumBy(group, 'durationSec') } : [],
  );

  return {
    segments: mergedIntervals.map(({ item, startSec, durationSec }) => ({
      item,
      leftPercent: (100 * startSec) / trackWidth,
      widthPercent: (100 * durationSec) / trackWidth,
    })),
    targetPercent: targetLengthSec === null ? null : (100 * targetOffset) / trackWidth,
  };
}
