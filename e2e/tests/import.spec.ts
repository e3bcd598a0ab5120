import { getControl, tapControl } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { chooseFiles } from '../support/import';

test('opens the Jokes tab after importing 10,000 jokes from Settings', async ({ page }) => {
  const rows = Array.from({ length: 10_000 }, (_, index) => `Premise ${index},solid,2:30`);
  await page.goto('/settings');
  await tapControl(page, /^Import bits/);

  await chooseFiles(page, { 'Bits.csv': ['Title,Status,Length', ...rows].join('\r\n') });
  await tapControl(page, 'Import 10,000 bits');

  await expect(getControl(page, 'Premise 0, Solid, 2:30')).toBeVisible({ timeout: 30_000 });
});
