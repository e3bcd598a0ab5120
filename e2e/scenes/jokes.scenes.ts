import type { Page } from '@playwright/test';

import { fillField, getControl, restartApp, tapControl } from '../support/controls';
import { typeJokeDraft } from '../support/jokes';
import { defineScene } from '../support/scenes';

const TYPICAL_URL = '/?sample=typical';
const EXTREME_URL = '/?sample=extreme';
const DRAFT_NOTES = 'My bank sent me a birthday card';

async function tapControls(page: Page, names: (string | RegExp)[]) {
  for (const name of names) await tapControl(page, name);
}

async function restartWithDraft(page: Page) {
  await typeJokeDraft(page, DRAFT_NOTES);
  await restartApp(page);
  await getControl(page, 'Not now').waitFor();
}

defineScene('jokes', { url: TYPICAL_URL });
defineScene('jokes-extreme', { url: EXTREME_URL });
defineScene('jokes-empty', { url: '/' });
defineScene('jokes-reorder', { url: TYPICAL_URL, arrange: (page) => tapControl(page, 'Reorder') });
defineScene('jokes-no-results', { url: TYPICAL_URL, arrange: (page) => fillField(page, 'Search bits', 'zebra') });

defineScene('joke-editor', { url: TYPICAL_URL, arrange: (page) => tapControl(page, /^Airport bit/) });
defineScene('joke-editor-extreme', { url: EXTREME_URL, arrange: (page) => tapControl(page, /^The long one/) });
defineScene('joke-editor-empty', { url: '/jokes/new' });
defineScene('joke-editor-title-required', { url: '/jokes/new', arrange: (page) => tapControl(page, 'Save') });
defineScene('joke-editor-over-limit', {
  url: '/jokes/new',
  arrange: (page) => fillField(page, 'Notes', 'And another thing. '.repeat(1060)),
});

defineScene('joke-duration', { url: TYPICAL_URL, arrange: (page) => tapControls(page, [/^Airport bit/, /^Duration/]) });
defineScene('joke-duration-typed', {
  url: '/jokes/new',
  arrange: async (page) => {
    await tapControls(page, [/^Duration/, 'Type instead']);
    await fillField(page, 'Seconds', '75');
  },
});
defineScene('joke-delete', { url: TYPICAL_URL, arrange: (page) => tapControls(page, [/^Airport bit/, 'Delete joke']) });

defineScene('draft-unsaved-changes', {
  url: '/',
  arrange: async (page) => {
    await typeJokeDraft(page, DRAFT_NOTES);
    await tapControl(page, 'Back');
  },
});
defineScene('draft-recovery', { url: TYPICAL_URL, arrange: restartWithDraft });
defineScene('draft-restored', {
  url: '/',
  arrange: async (page) => {
    await restartWithDraft(page);
    await tapControl(page, /Unsaved bit$/);
  },
});
