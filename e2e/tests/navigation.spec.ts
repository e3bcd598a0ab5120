import type { Page } from '@playwright/test';

import { getControl, getVisibleText, tapControl } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { doubleTap, getCenter, startTouch } from '../support/touch';

// Long enough for a drag's velocity to drop to 0, and for a transition to end.
const IDLE_DELAY_MS = 500;

async function dragSheetDown(page: Page, distance: number) {
  const { x, y } = await getCenter(getControl(page, 'Sort and filter', 'heading'));
  const touch = await startTouch(page, { x, y }, 0);
  await touch.moveTo({ x, y: y + distance });
  await page.waitForTimeout(IDLE_DELAY_MS);
  await touch.release();
  await page.waitForTimeout(IDLE_DELAY_MS);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/?sample=typical');
});

test.describe('a sheet', () => {
  test.beforeEach(async ({ page }) => {
    await tapControl(page, 'Sort and filter');
    await expect(page.getByRole('dialog')).toHaveCSS('opacity', '1');
  });

  test('closes after a long downward drag', async ({ page }) => {
    await dragSheetDown(page, 200);

    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('returns to its position after a short drag', async ({ page }) => {
    await dragSheetDown(page, 60);

    await expect(page.getByRole('dialog')).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
  });
});

test('presses nothing on the next screen after a double tap', async ({ page }) => {
  // The editor's Save button has the same position.
  await doubleTap(page, await getCenter(getControl(page, 'New joke')));
  await page.waitForTimeout(IDLE_DELAY_MS);

  await expect(getControl(page, 'Save')).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('scrolls a list to its top when its tab is tapped again', async ({ page }) => {
  await getVisibleText(page, 'Airport bit').hover();
  await page.mouse.wheel(0, 600);
  await expect(getVisibleText(page, 'Airport bit')).not.toBeInViewport();

  await tapControl(page, 'Jokes', 'tab');

  await expect(getVisibleText(page, 'Airport bit')).toBeInViewport();
});

test('hides a toast that would cover a new sheet', async ({ page }) => {
  await tapControl(page, 'Set Lists', 'tab');
  for (const name of [/^Club ten/, 'More actions', 'Duplicate']) await tapControl(page, name);
  await page.getByRole('status').waitFor();

  await tapControl(page, 'More actions');

  await expect(page.getByRole('status')).toBeHidden({ timeout: 2_000 });
});

test('leaves a screen that fails to render with Back', async ({ page }) => {
  await page.goto('/shows/new?failure=render');
  await getControl(page, 'Something went wrong', 'heading').waitFor();

  await tapControl(page, 'Back');

  await expect(getControl(page, 'Jokes', 'heading')).toBeVisible();
});
