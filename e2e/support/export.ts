import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { fillField, tapControl } from './controls';

export async function composeExportMail(page: Page, recipient: string) {
  await fillField(page, 'Send to', recipient);
  await tapControl(page, 'Write the e-mail');
}

/** Reads a file from the preview's mail composer or share sheet. */
export async function readAttachment(page: Page, name: RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapControl(page, name, 'link')]);
  return readFile(await download.path(), 'utf8');
}
