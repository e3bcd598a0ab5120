import { getControl, restartApp, tapControl } from '../support/controls';
import { expect, test } from '../support/fixtures';

test('keeps the appearance after a restart', async ({ page }) => {
  await page.goto('/settings');
  await tapControl(page, 'Appearance');
  await tapControl(page, 'Dark', 'radio');

  await restartApp(page);

  await expect(getControl(page, 'Jokes', 'heading')).toHaveCSS('color', 'rgb(255, 255, 255)');
});
