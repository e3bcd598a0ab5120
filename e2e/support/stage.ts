import type { Page } from '@playwright/test';

import { getControl, tapControl } from './controls';
import { getCenter, startTouch, tapPoint } from './touch';

/** Moves `Date.now()` forward and freezes it there. Timeouts and animations keep running. */
export async function advanceClock(page: Page, durationSec: number) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(nowMs + durationSec * 1000);
}

export async function tapDigits(page: Page) {
  await tapPoint(page, await getCenter(page.getByRole('timer')));
}

/** Starts where "Time it" opens the stage, and ends with the timer running at exactly `durationSec`. */
export async function runTimer(page: Page, durationSec: number) {
  await tapControl(page, 'Time it');
  await advanceClock(page, 0);
  await tapDigits(page);
  await getControl(page, 'Timing', 'heading').waitFor();
  await advanceClock(page, durationSec);
}

/** Starts where "Record" opens the stage, and ends with the recorder running at exactly `durationSec`. */
export async function runRecorder(page: Page, durationSec: number) {
  await tapControl(page, 'Record');
  await advanceClock(page, 0);
  await tapControl(page, 'Start');
  await getControl(page, 'Recording', 'heading').waitFor();
  await advanceClock(page, durationSec);
}

/** Lists the preview's document directory, which is stored in IndexedDB. */
export function listDocumentPaths(page: Page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        const openRequest = indexedDB.open('documents');
        openRequest.onsuccess = () => {
          const keysRequest = openRequest.result.transaction('files').objectStore('files').getAllKeys();
          keysRequest.onsuccess = () => resolve(keysRequest.result);
        };
      }),
  );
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
