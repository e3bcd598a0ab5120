import { fillField, getControl, getVisibleText, restartApp, tapControl } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { addShow } from '../support/shows';

test('keeps a logged show after a restart', async ({ page }) => {
  await page.goto('/');
  await addShow(page, { venueName: 'Laugh Cellar', city: 'Red Deer', state: 'AB' });

  await restartApp(page);
  await tapControl(page, 'Shows', 'tab');

  await expect(getControl(page, /^Laugh Cellar, Red Deer, AB/)).toBeVisible();
});

test('lists the jokes of the linked set list', async ({ page }) => {
  await page.goto('/?sample=typical');

  await addShow(page, { venueName: 'The Attic', setListName: 'Tight five' });

  await expect(getVisibleText(page, 'Tight five')).toBeVisible();
  await expect(getControl(page, 'Airport bit')).toBeVisible();
});

test('returns to a new show from the timer that its editor opened', async ({ page }) => {
  await page.goto('/shows');
  await tapControl(page, 'New show');
  await fillField(page, 'Venue', 'The Attic');
  await tapControl(page, 'Time it');

  await tapControl(page, /^Close/);

  await expect(getControl(page, 'The Attic', 'heading')).toBeVisible();
});
