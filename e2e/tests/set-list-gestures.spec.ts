import type { Page } from '@playwright/test';

import { fillField, getControl, tapControl } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  dragAvailableJoke,
  expectSetTitles,
  getAvailableJoke,
  getSetItem,
  openSetList,
  SHORT_HOLD_DURATION_MS,
  swipeSetItem,
} from '../support/set-lists';
import { dragRow } from '../support/sortable-list';
import { dragByTouch, getCenter, startTouch } from '../support/touch';
import { VIEWPORTS } from '../support/viewports';

const INITIAL_TITLES = ['Airport bit', 'Dad learns voice texting'];
// Long enough for a gesture's animation and write, if it had any.
const GESTURE_EFFECT_DELAY_MS = 800;

test.use({ viewport: VIEWPORTS.tabletLandscape });

async function getPointAbove(page: Page, title: string) {
  const { x, y } = await getCenter(getSetItem(page, title));
  return { x, y: y - 10 };
}

test.describe('in a short set', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/set-lists?sample=typical');
    await openSetList(page, 'Tight five');
  });

  test('inserts a dragged search result at the drop position', async ({ page }) => {
    await fillField(page, 'Search', 'paid');
    await expect(getAvailableJoke(page, '.*')).toHaveCount(2);

    await dragAvailableJoke(page, 'Camping', await getPointAbove(page, 'Dad learns voice texting'));

    await expectSetTitles(page, ['Airport bit', 'Camping', 'Dad learns voice texting']);
  });

  test('starts a drag with a long press', async ({ page }) => {
    await dragByTouch(
      page,
      await getCenter(getAvailableJoke(page, 'Self-checkout')),
      await getPointAbove(page, 'Airport bit'),
    );

    await expectSetTitles(page, ['Self-checkout', ...INITIAL_TITLES]);
  });

  test('opens a gap under a dragged joke', async ({ page }) => {
    const initialPoint = await getPointAbove(page, 'Airport bit');
    const touch = await startTouch(page, await getCenter(getAvailableJoke(page, 'Self-checkout')));

    await touch.moveTo(initialPoint);

    await expect.poll(async () => (await getPointAbove(page, 'Airport bit')).y - initialPoint.y).toBe(64);
  });

  test('changes nothing when a joke is dropped outside the set', async ({ page }) => {
    const touch = await startTouch(page, await getCenter(getAvailableJoke(page, 'Self-checkout')));

    await touch.moveTo(await getPointAbove(page, 'Airport bit'));
    await touch.moveTo({ x: 900, y: 100 });
    await touch.release();

    await page.waitForTimeout(GESTURE_EFFECT_DELAY_MS);
    await expectSetTitles(page, INITIAL_TITLES);
  });

  test('reorders a row that an insertion has moved', async ({ page }) => {
    await dragAvailableJoke(page, 'Self-checkout', await getPointAbove(page, 'Airport bit'));
    await expectSetTitles(page, ['Self-checkout', ...INITIAL_TITLES]);

    await dragRow(page, 'Dad learns voice texting', 'Airport bit');

    await expectSetTitles(page, ['Self-checkout', 'Dad learns voice texting', 'Airport bit']);
  });

  test('adds one joke on a double tap', async ({ page }) => {
    await getAvailableJoke(page, 'Self-checkout').dblclick({ delay: 60 });

    await page.waitForTimeout(GESTURE_EFFECT_DELAY_MS);
    await expectSetTitles(page, [...INITIAL_TITLES, 'Self-checkout']);
  });

  test('restores a swiped joke to its position with Undo', async ({ page }) => {
    await swipeSetItem(page, 'Airport bit');
    await expectSetTitles(page, ['Dad learns voice texting']);

    await tapControl(page, 'Undo');

    await expectSetTitles(page, INITIAL_TITLES);
  });

  test('keeps a joke after a short swipe', async ({ page }) => {
    await swipeSetItem(page, 'Airport bit', 50);

    await page.waitForTimeout(GESTURE_EFFECT_DELAY_MS);
    await expectSetTitles(page, INITIAL_TITLES);
  });

  test('starts no drag on a tap on a handle', async ({ page }) => {
    const initialBox = await getSetItem(page, 'Airport bit').boundingBox();

    await tapControl(page, 'Reorder Airport bit');

    await page.waitForTimeout(GESTURE_EFFECT_DELAY_MS);
    expect(await getSetItem(page, 'Airport bit').boundingBox()).toEqual(initialBox);
  });
});

test.describe('in a long set with rows of different heights', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/set-lists?sample=extreme');
    await openSetList(page, 'The special');
  });

  test('drops a joke at a position that the drag has scrolled to', async ({ page }) => {
    const touch = await startTouch(
      page,
      await getCenter(getAvailableJoke(page, 'Camping, part 3')),
      SHORT_HOLD_DURATION_MS,
    );
    await touch.moveTo({ x: 900, y: 500 });
    await touch.moveTo({ x: 900, y: VIEWPORTS.tabletLandscape.height - 4 });
    await expect(getSetItem(page, 'Air fryer people, part 3')).toBeInViewport({ ratio: 1 });

    await touch.moveTo({ x: 900, y: 700 });
    await touch.moveTo(await getPointAbove(page, 'Destination wedding, part 3'));
    await touch.release();

    await expect(getSetItem(page, 'Camping, part 3')).toHaveAccessibleName(/^36\./);
  });

  test('scrolls to a joke that a tap has added', async ({ page }) => {
    await page.setViewportSize(VIEWPORTS.phoneLandscape);

    await getAvailableJoke(page, 'Camping, part 3').tap();

    await expect(getSetItem(page, 'Camping, part 3')).toBeInViewport({ ratio: 1 });
  });

  test('scrolls on a vertical drag outside the handles', async ({ page }) => {
    await dragByTouch(page, { x: 900, y: 750 }, { x: 900, y: 350 }, SHORT_HOLD_DURATION_MS);

    await expect(getSetItem(page, 'Jury duty, part 1')).toBeInViewport();
  });
});

test('reorders the set lists by a drag', async ({ page }) => {
  await page.goto('/set-lists?sample=typical');
  await tapControl(page, 'Reorder');

  await dragRow(page, 'New stuff', 'Tight five');

  await expect(getControl(page, /, \d bits/)).toHaveText([/^New stuff/, /^Tight five/, /^Club ten/, /^Corporate/]);
});
