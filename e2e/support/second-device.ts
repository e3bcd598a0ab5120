import type { Page } from '@playwright/test';

import { getBackedUpRow, signIn } from './backup';
import { getVisibleText, tapControl } from './controls';

/** Opens a new install in a browser context of its own, which the caller closes. */
export async function openSecondDevice(page: Page) {
  const context = await page.context().browser()!.newContext({ baseURL: process.env.PREVIEW_URL });
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  return secondPage;
}

/** Starts on any tab, and ends in Settings. */
export async function signInAndRestore(page: Page, email: string) {
  await signIn(page, email);
  await tapControl(page, 'Restore');
  await getVisibleText(page, 'Your material is restored.').waitFor();
}

/** Starts on any tab with changes that are not backed up, and ends in Settings. */
export async function backUpChanges(page: Page) {
  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, /^Backup now/);
  await getBackedUpRow(page).waitFor();
}
