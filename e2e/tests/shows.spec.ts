import { getControl, getVisibleText, restartApp, tapControl } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { addShow } from '../support/shows';
import { dragByTouch, getCenter } from '../support/touch';

test('keeps a logged show after a restart', async ({ page }) => {
  await page.goto('/');
  await addShow(page, { venueName: 'Laugh Cellar', city: 'Red Deer', state: 'AB' });

  await restartApp(page);
  await tapControl(page, 'Shows', 'tab');

  await expect(getControl(page, /^Laugh Cellar, Red Deer, AB/)).toBeVisible();
});

test.describe('a recorded show', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/shows?sample=typical');
    await tapControl(page, /10:12/);
  });

  test('plays from a tapped joke', async ({ page }) => {
    await tapControl(page, 'Landlord’s nephew, at 2:14');

    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^2:(1[5-9]|2[0-2]) of 10:12$/);
  });

  test('seeks to where a drag on the waveform ends', async ({ page }) => {
    const center = await getCenter(page.getByRole('slider'));

    await dragByTouch(page, { ...center, x: center.x - 100 }, center, 0);

    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^5:0[5-7] of 10:12$/);
  });

  test('seeks to a tap on the waveform', async ({ page }) => {
    await page.getByRole('slider').tap();

    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^5:0[5-7] of 10:12$/);
  });

  test('removes a joke that is swiped out', async ({ page }) => {
    const { y } = await getCenter(getControl(page, 'Airport bit, at 0:00'));

    await dragByTouch(page, { x: 320, y }, { x: 40, y }, 0);

    await expect(getVisibleText(page, 'Removed “Airport bit”')).toBeVisible();
  });

  test('moves a joke that is dragged by its handle', async ({ page }) => {
    await tapControl(page, 'Reorder');
    const handle = getControl(page, 'Reorder Airport bit');
    const targetPoint = await getCenter(getControl(page, 'Reorder Self-checkout'));

    await dragByTouch(page, await getCenter(handle), targetPoint);

    await expect(handle).toHaveAttribute('aria-valuetext', '3 of 7');
  });
});
