// These functions are worklets, because a drag calls them on the UI thread.

const AUTO_SCROLL_EDGE_HEIGHT = 56;
const MAX_AUTO_SCROLL_POINTS_PER_MS = 0.8;

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

export function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  'worklet';
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** Returns the distance from the top of the content to the row at `index`. */
export function getRowOffset(rowHeights: readonly number[], index: number): number {
  'worklet';
  return rowHeights.slice(0, index).reduce((offset, height) => offset + height, 0);
}

/** Returns the index of the first row whose centre is below `contentY`, or the row count. */
export function getInsertionIndex(rowHeights: readonly number[], contentY: number): number {
  'worklet';
  let rowBottom = 0;
  const index = rowHeights.findIndex((height) => {
    rowBottom += height;
    return contentY < rowBottom - height / 2;
  });
  return index < 0 ? rowHeights.length : index;
}

/** Returns points per millisecond: negative near the top edge, positive near the bottom edge, otherwise 0. */
export function getAutoScrollVelocity(viewportY: number, viewportHeight: number): number {
  'worklet';
  const topOverlap = Math.max(0, AUTO_SCROLL_EDGE_HEIGHT - viewportY);
  const bottomOverlap = Math.max(0, AUTO_SCROLL_EDGE_HEIGHT - (viewportHeight - viewportY));
  return ((bottomOverlap - topOverlap) / AUTO_SCROLL_EDGE_HEIGHT) * MAX_AUTO_SCROLL_POINTS_PER_MS;
}
