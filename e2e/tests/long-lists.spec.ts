import type { Page } from '@playwright/test';

import { getControl, getVisibleText, tapControl } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { addJoke } from '../support/jokes';
import { getCenter, startTouch } from '../support/touch';

const WHEEL_DISTANCE = 1_000_000;

async function scrollToEnd(page: Page) {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, WHEEL_DISTANCE);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/?sample=large');
});

test('reads the rows past the initial limit on scrolling', async ({ page }) => {
  await tapControl(page, 'Set Lists', 'tab');

  await expect(async () => {
    await scrollToEnd(page);
    await expect(getControl(page, / 500, 8 bits/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('selects the jokes past the initial limit', async ({ page }) => {
  await tapControl(page, 'Sort and filter');
  await tapControl(page, /^Select/);

  await tapControl(page, /Select all/);

  await expect(getVisibleText(page, '5,000 selected')).toBeVisible();
});

test('lists jokes that are added in succession', async ({ page }) => {
  for (const title of ['First', 'Second', 'Third']) await addJoke(page, { title });

  await expect(getVisibleText(page, /^(First|Second|Third)$/)).toHaveCount(3);
});

test('lists a joke that is added after scrolling', async ({ page }) => {
  await getControl(page, 'Reorder').waitFor();
  await scrollToEnd(page);

  await addJoke(page, { title: 'First' });

  await expect(getVisibleText(page, 'First')).toBeInViewport();
});

test('keeps the rows that a drag has scrolled past mounted', async ({ page }) => {
  await tapControl(page, 'Reorder');
  const getHandle = (position: number) => page.locator(`[aria-valuetext="${position} of 5000"]`);
  const touch = await startTouch(page, await getCenter(getHandle(1)));
  await touch.moveTo(await getCenter(getHandle(2)));

  // The list's own autoscroll needs a touch velocity, which a slow browser reports as 0.
  const lastHandle = page.locator('[aria-valuetext]').last();
  while ((await getHandle(80).count()) === 0) {
    await lastHandle.evaluate((handle) => handle.scrollIntoView({ block: 'center' }));
  }

  await expect(getHandle(25)).toBeAttached();
});
