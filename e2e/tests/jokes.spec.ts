import type { Page } from '@playwright/test';

import { fillField, getControl, restartApp, tapControl } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { addJoke, typeJokeDraft } from '../support/jokes';
import { dragRow } from '../support/sortable-list';
import { getCenter, startTouch } from '../support/touch';

function getJokeRows(page: Page) {
  return getControl(page, /, (Solid|Working), \d+:\d\d$/);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
});

test('acceptance 1: lists a new joke with its status and duration', async ({ page }) => {
  await addJoke(page, { title: 'Airport bit', status: 'Working', duration: '2:30' });

  await expect(getJokeRows(page)).toHaveText([/Airport bit.*2:30.*Working/]);
});

test('acceptance 7: searches the notes, ignoring case', async ({ page }) => {
  await addJoke(page, { title: 'Airport bit', notes: 'TSA took my yogurt.' });
  await addJoke(page, { title: 'Camping', notes: 'I paid to be locked out.' });

  await fillField(page, 'Search bits', 'tsa');

  await expect(getJokeRows(page)).toHaveText([/^Airport bit/]);
});

test('keeps a dragged joke at its new index after a restart', async ({ page }) => {
  for (const title of ['C', 'B', 'A']) await addJoke(page, { title });
  await tapControl(page, 'Reorder');

  await dragRow(page, 'C', 'A');
  await expect(getControl(page, 'Reorder C')).toHaveAttribute('aria-valuetext', '1 of 3');
  await restartApp(page);

  await expect(getJokeRows(page)).toHaveText([/^C/, /^A/, /^B/]);
});

test('recovers a draft after a restart', async ({ page }) => {
  await typeJokeDraft(page, 'Half a premise');

  await restartApp(page);
  await tapControl(page, 'Half a premise, Unsaved bit');

  await expect(getControl(page, 'Notes', 'textbox')).toHaveValue('Half a premise');
});

test.describe('in a scrolled list', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/?sample=extreme');
    await getJokeRows(page).first().hover();
    await page.mouse.wheel(0, 1800);
    await expect(getControl(page, /^Camping, part 2/)).toBeInViewport({ ratio: 1 });
  });

  test('selects a joke by a long press', async ({ page }) => {
    const touch = await startTouch(page, await getCenter(getControl(page, /^Camping, part 2/)));
    await page.getByRole('toolbar').waitFor();
    await touch.release();

    await expect(page.getByRole('checkbox', { name: /^Camping, part 2/, checked: true })).toBeInViewport();
  });

  test('starts a filtered list at its first row after leaving the reorder mode', async ({ page }) => {
    const modeButtonName = /^(Reorder|Done)$/;
    await tapControl(page, modeButtonName);
    await tapControl(page, modeButtonName);
    await expect(getControl(page, /^Camping, part 2/)).toBeInViewport();

    await tapControl(page, /^Working/, 'radio');

    await expect(getControl(page, /^The long one/)).toBeInViewport();
  });

  test('keeps the scroll position through a reorder', async ({ page }) => {
    await tapControl(page, 'Reorder');
    const dragHandle = getControl(page, 'Reorder Camping, part 2');
    await expect(dragHandle).toBeInViewport();

    await dragRow(page, 'Camping, part 2', 'Airport bit, part 3');
    await expect(dragHandle).toHaveAttribute('aria-valuetext', '30 of 43');
    await tapControl(page, 'Done');

    await expect(getControl(page, /^Camping, part 2/)).toBeInViewport();
  });
});
