import type { Page } from '@playwright/test';

import { fillField, getControl, tapControl } from './controls';

export async function previewPastedText(page: Page, text: string) {
  await fillField(page, 'Or paste your bits', text);
  await tapControl(page, 'Preview');
  await getControl(page, 'Check your bits', 'heading').waitFor();
}

/** `textsByName` maps each file's name to its content. */
export async function chooseFiles(page: Page, textsByName: Record<string, string>) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), tapControl(page, /^Choose files/)]);
  await fileChooser.setFiles(
    Object.entries(textsByName).map(([name, text]) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) })),
  );
}
