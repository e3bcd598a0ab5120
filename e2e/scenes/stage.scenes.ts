import type { Page } from '@playwright/test';

import { tapControl } from '../support/controls';
import { defineScene } from '../support/scenes';
import { runTimer, startTouchOnDigits, stopTimer } from '../support/stage';

const TYPICAL_URL = '/shows?sample=typical';
const EXTREME_URL = '/shows?sample=extreme';
const TYPICAL_SHOW = /10:12/;
const EXTREME_SHOW = /3:01:40/;

async function runTypicalTimer(page: Page) {
  await tapControl(page, TYPICAL_SHOW);
  await runTimer(page, 292);
  await page.getByRole('timer').getByText('4:52').waitFor();
}

async function runExtremeTimer(page: Page) {
  await tapControl(page, EXTREME_SHOW);
  await runTimer(page, 36_000);
  await page.getByRole('timer').getByText('10:00:00').waitFor();
}

defineScene('stage-ready', {
  url: TYPICAL_URL,
  arrange: async (page) => {
    await tapControl(page, TYPICAL_SHOW);
    await tapControl(page, 'Time it');
  },
});
defineScene('stage-running', { url: TYPICAL_URL, arrange: runTypicalTimer });
defineScene('stage-running-extreme', { url: EXTREME_URL, arrange: runExtremeTimer });
defineScene('stage-paused', {
  url: TYPICAL_URL,
  arrange: async (page) => {
    await runTypicalTimer(page);
    await tapControl(page, 'Pause timer');
  },
});
defineScene('stage-long-press', {
  url: TYPICAL_URL,
  viewportNames: ['phone'],
  arrange: async (page) => {
    await runTypicalTimer(page);
    await page.clock.pauseAt(await page.evaluate(() => Date.now()));
    await startTouchOnDigits(page);
    await page.clock.runFor(800);
  },
});
defineScene('stage-confirmation', {
  url: TYPICAL_URL,
  arrange: async (page) => {
    await runTypicalTimer(page);
    await stopTimer(page);
  },
});
defineScene('stage-confirmation-extreme', {
  url: EXTREME_URL,
  arrange: async (page) => {
    await runExtremeTimer(page);
    await tapControl(page, 'Close');
  },
});
defineScene('stage-missing-show', { url: '/stage?mode=timer&showId=unknown' });
