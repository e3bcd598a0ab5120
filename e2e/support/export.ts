import { readFile } from 'node:fs/promises';

import { test, type Page } from '@playwright/test';

import { fillField, tapControl } from './controls';

export async function composeExportMail(page: Page, recipient: string) {
  await fillField(page, 'Send to', recipient);
  await tapControl(page, 'Write the e-mail');
}

/** Saves a file from the preview's mail composer or share sheet, and returns its path. */
export async function downloadAttachment(page: Page, name: RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), tapControl(page, name, 'link')]);
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}

export async function readAttachment(page: Page, name: RegExp) {
  return readFile(await downloadAttachment(page, name), 'utf8');
}
