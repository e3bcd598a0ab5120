import type { Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

const MOVE_STEP_COUNT = 14;
const FRAME_INTERVAL_MS = 20;
const DOUBLE_TAP_DELAY_MS = 80;
// The app ignores touches for 300 ms after it changes screen.
const TRANSITION_DELAY_MS = 400;

export async function getCenter(locator: Locator): Promise<Point> {
  const box = (await locator.boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Taps whatever is topmost at this point. */
export async function tapPoint(page: Page, { x, y }: Point) {
  await page.waitForTimeout(TRANSITION_DELAY_MS);
  await page.touchscreen.tap(x, y);
}

export async function doubleTap(page: Page, { x, y }: Point) {
  await tapPoint(page, { x, y });
  await page.waitForTimeout(DOUBLE_TAP_DELAY_MS);
  await page.touchscreen.tap(x, y);
}

/** Starts a touch at `startPoint`, and holds it for `holdDurationMs`. */
export async function startTouch(page: Page, startPoint: Point, holdDurationMs = 500) {
  const session = await page.context().newCDPSession(page);
  let currentPoint = startPoint;
  await page.waitForTimeout(TRANSITION_DELAY_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [startPoint] });
  await page.waitForTimeout(holdDurationMs);

  async function moveTo(endPoint: Point) {
    const { x, y } = currentPoint;
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const ratio = step / MOVE_STEP_COUNT;
      currentPoint = { x: x + (endPoint.x - x) * ratio, y: y + (endPoint.y - y) * ratio };
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [currentPoint] });
      await page.waitForTimeout(FRAME_INTERVAL_MS);
    }
  }

  async function release() {
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  return { moveTo, release };
}

export async function dragByTouch(page: Page, startPoint: Point, endPoint: Point, holdDurationMs?: number) {
  const touch = await startTouch(page, startPoint, holdDurationMs);
  await touch.moveTo(endPoint);
  await touch.release();
}
