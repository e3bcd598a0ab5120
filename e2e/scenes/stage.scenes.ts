import type { Page } from '@playwright/test';

import { getControl, tapControl } from '../support/controls';
import { defineScene } from '../support/scenes';
import { advanceClock, runRecorder, runTimer, startTouchOnDigits, stopTimer, tapDigits } from '../support/stage';

const METER_FILL_DURATION_MS = 6_000;

const SET_LISTS = {
  typical: { sample: 'typical', name: /^Club ten/ },
  twelveJokes: { sample: 'extreme', name: /^Twelve bits/ },
  fortyJokes: { sample: 'extreme', name: /^The special/ },
};

/** `arrange` starts in the menu that Perform opens. */
function definePerformScene(name: string, setListKey: keyof typeof SET_LISTS, arrange?: (page: Page) => Promise<void>) {
  const setList = SET_LISTS[setListKey];
  defineScene(name, {
    url: `/set-lists?sample=${setList.sample}`,
    arrange: async (page) => {
      await tapControl(page, setList.name);
      await tapControl(page, 'Perform');
      await arrange?.(page);
    },
  });
}

async function startJokes(page: Page, jokeCount: number) {
  for (let index = 0; index < jokeCount; index++) await tapControl(page, /^(I’m on|Next bit)$/);
}

async function emitBackground(page: Page) {
  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

definePerformScene('stage-perform-menu', 'typical');
definePerformScene('stage-recorder-ready', 'typical', (page) => tapControl(page, 'Record'));
definePerformScene('stage-recording', 'typical', async (page) => {
  await runRecorder(page, 1);
  await startJokes(page, 3);
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 285_000);
  await page.waitForTimeout(METER_FILL_DURATION_MS);
});
definePerformScene('stage-recording-over-target', 'twelveJokes', async (page) => {
  await runRecorder(page, 1);
  await startJokes(page, 2);
  await advanceClock(page, 75);
  await tapControl(page, 'Lock');
});
definePerformScene('stage-recording-interrupted', 'typical', async (page) => {
  await runRecorder(page, 92);
  await emitBackground(page);
});
definePerformScene('stage-recording-close', 'typical', async (page) => {
  await runRecorder(page, 92);
  await tapControl(page, 'Close');
});
definePerformScene('stage-venue-prompt', 'typical', async (page) => {
  await runRecorder(page, 92);
  await tapControl(page, 'Stop');
  await getControl(page, 'Where was that?', 'heading').waitFor();
});
definePerformScene('stage-timer-ready', 'typical', (page) => tapControl(page, 'Time it'));
definePerformScene('stage-timer-warning', 'typical', async (page) => {
  await runTimer(page, 1);
  await startJokes(page, 6);
  await advanceClock(page, 547);
});
definePerformScene('stage-timer-extreme', 'fortyJokes', async (page) => {
  await runTimer(page, 36_000);
  await startJokes(page, 5);
});
definePerformScene('stage-timer-paused', 'typical', async (page) => {
  await runTimer(page, 292);
  await page.waitForTimeout(450);
  await tapDigits(page);
});
definePerformScene('stage-timer-confirmation', 'typical', async (page) => {
  await runTimer(page, 292);
  await stopTimer(page);
});

defineScene('stage-timer-no-set-list', { url: '/shows/new', arrange: (page) => runTimer(page, 292) });
defineScene('stage-timer-long-press', {
  url: '/shows/new',
  viewportNames: ['phone'],
  arrange: async (page) => {
    await runTimer(page, 292);
    await page.clock.pauseAt(await page.evaluate(() => Date.now()));
    await startTouchOnDigits(page);
    await page.clock.runFor(450);
    await getControl(page, 'Stopping', 'progressbar').waitFor();
    await page.clock.runFor(400);
  },
});
defineScene('stage-performed-show', {
  url: '/shows?sample=typical',
  arrange: async (page) => {
    await tapControl(page, /10:12/);
    await tapControl(page, 'Record');
  },
});
defineScene('stage-microphone-denied', { url: '/stage?mode=recorder&microphone=denied' });
defineScene('stage-missing-show', { url: '/stage?mode=timer&showId=unknown' });
defineScene('stage-settings', { url: '/settings/stage' });
