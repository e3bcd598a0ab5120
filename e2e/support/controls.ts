import type { Page } from '@playwright/test';

export type Role = Parameters<Page['getByRole']>[0];

// The app counts two taps on one control within 400 ms as a double tap.
const DOUBLE_TAP_INTERVAL_MS = 450;
// The preview copies its database to IndexedDB asynchronously.
const PERSISTENCE_DELAY_MS = 500;

const lastTapTimes = new Map<string, number>();

export function getControl(page: Page, name: string | RegExp, role: Role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

/** Ignores the screens below the current one, which stay in the page. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function tapControl(page: Page, name: string | RegExp, role: Role = 'button') {
  const elapsedMs = Date.now() - (lastTapTimes.get(String(name)) ?? 0);
  if (elapsedMs < DOUBLE_TAP_INTERVAL_MS) await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS - elapsedMs);
  await getControl(page, name, role).tap();
  lastTapTimes.set(String(name), Date.now());
}

export async function fillField(page: Page, label: string, text: string) {
  await getControl(page, label, 'textbox')
    .or(getControl(page, label, 'searchbox'))
    .fill(text);
}

/** Selects `duration` (m:ss) in the open duration sheet, and confirms it. */
export async function pickDuration(page: Page, duration: string) {
  const [minutes, seconds] = duration.split(':').map(Number);
  await getControl(page, 'Minutes', 'combobox').selectOption(String(minutes));
  await getControl(page, 'Seconds', 'combobox').selectOption(String(seconds));
  await tapControl(page, 'Done');
}

export async function restartApp(page: Page) {
  await page.waitForTimeout(PERSISTENCE_DELAY_MS);
  await page.goto('/');
}

/** Moves the app to the background or the foreground. */
export function emitVisibilityState(page: Page, visibilityState: DocumentVisibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}
