import type { Page } from '@playwright/test';

import { getControl, getVisibleText, tapControl } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { addJoke } from '../support/jokes';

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
