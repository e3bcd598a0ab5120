import { expect, type Page } from '@playwright/test';

import { fillField, getControl, tapControl } from './controls';
import { dragByTouch, getCenter, type Point } from './touch';

// Shorter than a long press.
export const SHORT_HOLD_DURATION_MS = 30;
const SWIPE_DISTANCE = 160;

export function getAvailableJoke(page: Page, title: string) {
  return getControl(page, new RegExp(`^Add ${title}, (Solid|Working)`));
}

export function getSetItem(page: Page, title: string) {
  return getControl(page, new RegExp(`^\\d+\\. ${title}, (Solid|Working)`));
}

export async function expectSetTitles(page: Page, titles: string[]) {
  await expect(getSetItem(page, '.*')).toHaveText(titles.map((title, index) => new RegExp(`^${index + 1}${title}at `)));
}

export async function expectSetLength(page: Page, length: string) {
  await expect(page.getByLabel(`Set length ${length}`)).toHaveText(length);
}

/** Starts on the Set Lists tab. */
export async function openSetList(page: Page, name: string) {
  await tapControl(page, new RegExp(`^${name}`));
  await getControl(page, 'Length mode', 'radiogroup').waitFor();
}

/** Starts on any tab and ends in the editor. */
export async function addSetList(page: Page, name: string, jokeTitles: string[] = []) {
  await tapControl(page, 'Set Lists', 'tab');
  await tapControl(page, 'New set list');
  await fillField(page, 'Set list name', name);
  for (const title of jokeTitles) {
    await getAvailableJoke(page, title).tap();
    // The next joke may be in the same row, which ignores the second tap of a double tap.
    await page.waitForTimeout(450);
  }
}

export async function dragAvailableJoke(page: Page, title: string, endPoint: Point) {
  await dragByTouch(page, await getCenter(getAvailableJoke(page, title)), endPoint, SHORT_HOLD_DURATION_MS);
}

export async function swipeSetItem(page: Page, title: string, distance = SWIPE_DISTANCE) {
  const { x, y } = await getCenter(getSetItem(page, title));
  await dragByTouch(page, { x: x + distance / 2, y }, { x: x - distance / 2, y }, SHORT_HOLD_DURATION_MS);
}
