import type { Page } from '@playwright/test';

import { readSignInCode } from './backup-api';
import { fillField, getControl, tapControl } from './controls';

/** Starts on any tab, and ends on the code screen. */
export async function requestCode(page: Page, email: string) {
  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, /^Sign in, /);
  await fillField(page, 'E-mail address', email);
  await tapControl(page, 'Send code');
  await getControl(page, 'Code', 'textbox').waitFor();
}

/** Starts on any tab, and ends in Settings. */
export async function signIn(page: Page, email: string) {
  await requestCode(page, email);
  await fillField(page, 'Code', await readSignInCode(email));
}

export function getBackedUpRow(page: Page) {
  return getControl(page, /^Backup now, Last backup/);
}

/** Starts in Settings. */
export async function pickSnapshotFile(page: Page, filePath: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, 'Restore from file');
  await (await fileChooser).setFiles(filePath);
}
