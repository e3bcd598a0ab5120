import type { Page } from '@playwright/test';

import { getControl, tapControl } from './controls';
import { getCenter, startTouch } from './touch';

/** Moves `Date.now()` forward and freezes it there. Timeouts and animations keep running. */
export async function advanceClock(page: Page, durationSec: number) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(nowMs + durationSec * 1000);
}

/** Starts on a show's detail screen, and ends with the timer running at exactly `durationSec`. */
export async function runTimer(page: Page, durationSec: number) {
  await tapControl(page, 'Time it');
  await advanceClock(page, 0);
  await tapControl(page, 'Start timer');
  await getControl(page, 'Timing', 'heading').waitFor();
  await advanceClock(page, durationSec);
}

export async function startTouchOnDigits(page: Page) {
  return startTouch(page, await getCenter(page.getByRole('timer')), 0);
}

/** Long-presses until the confirmation opens. */
export async function stopTimer(page: Page) {
  const touch = await startTouchOnDigits(page);
  await page.getByRole('dialog').waitFor();
  await touch.release();
}
