import type { Page } from '@playwright/test';

import { getControl, restartApp, tapControl } from '../support/controls';
import { chooseFiles, previewPastedText } from '../support/import';
import { defineScene } from '../support/scenes';

const NOTES = `Smoke alarm (1:15)
It only believes in fire when I make toast.

Wedding DJ - 2:30
He took one request, and it was mine to leave.

Airport bit

Group chat
Forty messages to not pick a restaurant.

Standing desk
Now I procrastinate with better posture.`;

const CSV = `Bits 2026
Title,Notes,Status,Length
Smoke alarm,It only believes in fire when I make toast.,solid,3
Wedding DJ,"He took one request, and it was mine to leave.",killer,2
Group chat,Forty messages to not pick a restaurant.,wip,ages
Standing desk,Now I procrastinate with better posture.,,1:30`;

const EXTREME_FILES = {
  'Everything I have ever said on stage, final version 2.txt': `The hour\n${'And another thing. '.repeat(1100)}`,
  'One paragraph.md': 'I never learned where a sentence is supposed to end and '.repeat(6),
  'Blank.txt': '',
};

async function importNotes(page: Page) {
  await previewPastedText(page, NOTES);
  await tapControl(page, 'Import 5 bits');
  await getControl(page, 'Undo').waitFor();
}

defineScene('import', { url: '/import' });
defineScene('import-text', { url: '/import?sample=typical', arrange: (page) => previewPastedText(page, NOTES) });
defineScene('import-table', { url: '/import', arrange: (page) => chooseFiles(page, { 'Bits.csv': CSV }) });
defineScene('import-extreme', { url: '/import', arrange: (page) => chooseFiles(page, EXTREME_FILES) });
defineScene('import-unsupported', { url: '/import', arrange: (page) => chooseFiles(page, { 'Bits.xlsx': 'PK' }) });
defineScene('import-too-many', {
  url: '/import',
  arrange: (page) => chooseFiles(page, { 'Bits.txt': 'Premise\n\n'.repeat(10_001) }),
});
defineScene('import-done', { url: '/import', arrange: importNotes });
defineScene('import-undo', {
  url: '/import',
  arrange: async (page) => {
    await importNotes(page);
    await restartApp(page);
    await page.goto('/import');
    await tapControl(page, /^Undo the last import/);
  },
});
