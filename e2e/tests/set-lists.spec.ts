import type { Page } from '@playwright/test';

import { getControl, getVisibleText, pickDuration, restartApp, tapControl } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { addJoke } from '../support/jokes';
import {
  addSetList,
  dragAvailableJoke,
  expectSetLength,
  expectSetTitles,
  getAvailableJoke,
  openSetList,
  swipeSetItem,
} from '../support/set-lists';
import { dragRow } from '../support/sortable-list';
import { VIEWPORTS } from '../support/viewports';

const POINT_IN_SET = { x: 900, y: 600 };

test.use({ viewport: VIEWPORTS.tabletLandscape });

async function addTimedJokes(page: Page) {
  await page.goto('/');
  await addJoke(page, { title: 'Airport bit', duration: '2:30' });
  await addJoke(page, { title: 'Landlord', duration: '1:45' });
}

test('acceptance 2: sums the durations of the jokes that are dragged into a set list', async ({ page }) => {
  await addTimedJokes(page);
  await addSetList(page, 'Tight five');

  await dragAvailableJoke(page, 'Airport bit', POINT_IN_SET);
  await dragAvailableJoke(page, 'Landlord', POINT_IN_SET);

  await expectSetLength(page, '4:15');
});

test('acceptance 3: a removed joke returns to the available jokes', async ({ page }) => {
  await addTimedJokes(page);
  await addSetList(page, 'Tight five', ['Airport bit', 'Landlord']);
  await expect(getAvailableJoke(page, '.*')).toHaveCount(0);

  await swipeSetItem(page, 'Airport bit');

  await expect(getAvailableJoke(page, '.*')).toHaveText([/^Airport bit/]);
  await expectSetLength(page, '1:45');
});

test('acceptance 4: lists the manual length instead of the joke times', async ({ page }) => {
  await addTimedJokes(page);
  await addSetList(page, 'Tight five', ['Airport bit', 'Landlord']);

  await tapControl(page, 'Manual', 'radio');
  await pickDuration(page, '10:00');
  await tapControl(page, 'Back');

  await expect(getControl(page, 'Tight five, 2 bits, 10:00')).toContainText('10:00');
});

test('acceptance 5: displays 45 seconds under the target in the neutral colour', async ({ page }) => {
  await addTimedJokes(page);
  await addSetList(page, 'Tight five', ['Airport bit', 'Landlord']);

  await tapControl(page, 'Set a target');
  await tapControl(page, '5 min');

  await expect(getVisibleText(page, '-0:45')).toHaveCSS('color', 'rgb(88, 92, 100)');
});

test('acceptance 6: keeps a dragged order after a restart', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.phone);
  await page.goto('/');
  for (const title of ['A', 'B', 'C']) await addJoke(page, { title });
  await addSetList(page, 'Tight five', ['A', 'B', 'C']);
  await tapControl(page, 'Set 3', 'radio');

  await dragRow(page, 'C', 'A');
  await expectSetTitles(page, ['C', 'A', 'B']);
  await restartApp(page);

  await tapControl(page, 'Set Lists', 'tab');
  await openSetList(page, 'Tight five');
  await expectSetTitles(page, ['C', 'A', 'B']);
});
