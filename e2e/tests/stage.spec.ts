import { getControl, getVisibleText, restartApp, tapControl } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { addSetList } from '../support/set-lists';
import { addShow } from '../support/shows';
import { advanceClock, listDocumentPaths, runRecorder, runTimer, stopTimer } from '../support/stage';
import { VIEWPORTS } from '../support/viewports';

test('acceptance 8: a timed show has its duration and its set list name', async ({ page }) => {
  await page.goto('/');
  await addSetList(page, 'Tight five');
  await tapControl(page, 'Back');
  await addShow(page, { venueName: 'Laugh Cellar', city: 'Red Deer', state: 'AB', setListName: 'Tight five' });

  await runTimer(page, 3);
  await stopTimer(page);
  await tapControl(page, 'Save');

  await expect(getControl(page, 'Laugh Cellar', 'heading')).toBeVisible();
  await expect(getVisibleText(page, '0:03')).toBeVisible();
  await expect(getVisibleText(page, 'Tight five')).toBeVisible();
});

test('reopens a running timer after a restart', async ({ page }) => {
  await page.goto('/');
  await addShow(page, { venueName: 'Laugh Cellar' });
  await runTimer(page, 3);

  await advanceClock(page, 60);
  await restartApp(page);

  await expect(page.getByRole('timer')).toHaveText('1:03');
});

test('acceptance 9: a denied microphone is explained, and no file is created', async ({ page }) => {
  await page.goto('/?microphone=denied');
  await addShow(page, { venueName: 'Laugh Cellar' });

  await tapControl(page, 'Record');

  await expect(getControl(page, 'The microphone is off', 'heading')).toBeVisible();
  await expect(getControl(page, 'Open Settings')).toBeVisible();
  expect(await listDocumentPaths(page)).toEqual([]);
});

test('recovers a recording after a restart', async ({ page }) => {
  await page.goto('/');
  await addShow(page, { venueName: 'Laugh Cellar' });
  await runRecorder(page, 20);

  await restartApp(page);

  await expect(getVisibleText(page, /It recovered 0:20 of audio/)).toBeVisible();
  await expect(getControl(page, 'Play')).toBeVisible();
});

test.describe('performing a set of twelve', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/set-lists?sample=extreme');
    await tapControl(page, /^Twelve bits/);
    await tapControl(page, 'Perform');
  });

  test('fits every joke in every window', async ({ page }) => {
    await runRecorder(page, 1);

    for (const viewport of Object.values(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await expect(getVisibleText(page, 'Password rules, part 1')).toBeInViewport({ ratio: 1 });
    }
  });

  test('pauses the timer on a tap on a joke', async ({ page }) => {
    await runTimer(page, 1);
    await page.waitForTimeout(450);

    await getVisibleText(page, 'Group chat, part 1').tap();

    await expect(getControl(page, 'Paused', 'heading')).toBeVisible();
  });
});
