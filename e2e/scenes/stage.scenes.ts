import type { Page } from '@playwright/test';

import { emitVisibilityState, fillField, getControl, tapControl } from '../support/controls';
import { defineScene } from '../support/scenes';
import { advanceClock, runRecorder, runTimer, startTouchOnDigits, stopTimer, tapDigits } from '../support/stage';

const METER_FILL_DURATION_MS = 6_000;

const FIXTURES = {
  typical: { query: 'sample=typical', setListName: /^Club ten/ },
  twelveJokes: { query: 'sample=extreme', setListName: /^Twelve bits/ },
  fortyJokes: { query: 'sample=extreme', setListName: /^The special/ },
  lowStorage: { query: 'sample=typical&storage=low', setListName: /^Club ten/ },
  silentMicrophone: { query: 'sample=typical&microphone=silent', setListName: /^Club ten/ },
};

/** `arrange` starts in the menu that Perform opens. */
function definePerformScene(name: string, fixtureName: keyof typeof FIXTURES, arrange?: (page: Page) => Promise<void>) {
  const { query, setListName } = FIXTURES[fixtureName];
  defineScene(name, {
    url: `/set-lists?${query}`,
    arrange: async (page) => {
      await tapControl(page, setListName);
      await tapControl(page, 'Perform');
      await arrange?.(page);
    },
  });
}

async function startJokes(page: Page, jokeCount: number) {
  for (let index = 0; index < jokeCount; index++) await tapControl(page, /^(I’m on|Next bit)$/);
}

/** Suspends the next save partway: `Date.now()` advances until the save yields, and its timeout never fires. */
async function suspendNextSave(page: Page) {
  await page.clock.pauseAt(await page.evaluate(() => Date.now()));
  await page.evaluate(() => {
    // The paused clock must not suspend the press as well.
    window.requestIdleCallback = (callback) => queueMicrotask(callback);
    let nowMs = Date.now();
    Date.now = () => (nowMs += 100);
  });
}

definePerformScene('stage-perform-menu', 'typical');
definePerformScene('stage-recorder-ready', 'typical', (page) => tapControl(page, 'Record'));
definePerformScene('stage-recorder-low-storage', 'lowStorage', (page) => tapControl(page, 'Record'));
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
  await emitVisibilityState(page, 'hidden');
});
definePerformScene('stage-recording-signal-lost', 'silentMicrophone', (page) => runRecorder(page, 92));
definePerformScene('stage-recording-saving', 'typical', async (page) => {
  await runRecorder(page, 92);
  await suspendNextSave(page);
  await tapControl(page, 'Stop');
  await getControl(page, 'Saving', 'progressbar').waitFor();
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
definePerformScene('stage-venue-prompt-new-venue', 'typical', async (page) => {
  await runRecorder(page, 92);
  await tapControl(page, 'Stop');
  await fillField(page, 'Venue', 'The Attic');
});
definePerformScene('stage-discard-recording', 'typical', async (page) => {
  await runRecorder(page, 92);
  await tapControl(page, 'Close');
  await tapControl(page, 'Discard this recording');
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

defineScene('stage-recording-save-failed', {
  url: '/shows/new?storage=full',
  arrange: async (page) => {
    await runRecorder(page, 92);
    await tapControl(page, 'Stop');
    await getControl(page, 'Try again').waitFor();
  },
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
defineScene('stage-settings-time-warning', {
  url: '/settings/stage',
  arrange: (page) => tapControl(page, /^The light/),
});
