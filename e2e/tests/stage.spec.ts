import { getControl, getVisibleText, restartApp, tapControl } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { addSetList } from '../support/set-lists';
import { addShow } from '../support/shows';
import { advanceClock, runTimer, stopTimer } from '../support/stage';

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
