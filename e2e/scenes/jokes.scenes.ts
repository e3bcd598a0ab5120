import type { Page } from '@playwright/test';

import { fillField, getControl, restartApp, tapControl } from '../support/controls';
import { addJoke, typeJokeDraft } from '../support/jokes';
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

async function selectTwoJokes(page: Page) {
  await tapControls(page, ['Sort and filter', 'Select bits']);
  await tapControl(page, /^Airport bit/, 'checkbox');
  await tapControl(page, /^Self-checkout/, 'checkbox');
}

function defineSelectionScene(name: string, controlNames: string[]) {
  defineScene(name, {
    url: TYPICAL_URL,
    arrange: async (page) => {
      await selectTwoJokes(page);
      await tapControls(page, controlNames);
    },
  });
}

defineScene('jokes', { url: TYPICAL_URL });
defineScene('jokes-extreme', { url: EXTREME_URL });
defineScene('jokes-empty', { url: '/' });
defineScene('jokes-no-notes', { url: '/', arrange: (page) => addJoke(page, { title: 'Airport bit' }) });
defineScene('jokes-reorder', { url: TYPICAL_URL, arrange: (page) => tapControl(page, 'Reorder') });
defineScene('jokes-no-results', { url: TYPICAL_URL, arrange: (page) => fillField(page, 'Search bits', 'zebra') });
defineScene('jokes-options', { url: TYPICAL_URL, arrange: (page) => tapControl(page, 'Sort and filter') });
defineScene('jokes-options-extreme', { url: EXTREME_URL, arrange: (page) => tapControl(page, 'Sort and filter') });
defineScene('jokes-sorted', {
  url: TYPICAL_URL,
  arrange: (page) => tapControls(page, ['Sort and filter', 'Longest unperformed', 'Travel', 'Done']),
});

defineSelectionScene('jokes-select', []);
defineSelectionScene('jokes-select-status', ['Set status']);
defineSelectionScene('jokes-select-topic', ['Add a topic']);
defineSelectionScene('jokes-select-delete', ['Delete selected bits']);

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
defineScene('joke-stopwatch', {
  url: TYPICAL_URL,
  arrange: (page) => tapControls(page, [/^Airport bit/, /^Duration/, 'Start the stopwatch']),
});
defineScene('joke-add-topic', {
  url: TYPICAL_URL,
  arrange: (page) => tapControls(page, [/^Airport bit/, 'Add a topic']),
});
defineScene('joke-history', { url: TYPICAL_URL, arrange: (page) => tapControls(page, [/^Airport bit/, /^On stage/]) });
defineScene('joke-history-extreme', {
  url: EXTREME_URL,
  arrange: (page) => tapControls(page, [/^The long one/, /^On stage/]),
});
defineScene('joke-history-empty', { url: '/jokes/unknown/history' });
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
defineScene('jokes-progress-bar', {
  url: '/?sample=typical',
  arrange: async (page) => {
    // The paused clock suspends the press, but not the bar's animation.
    await page.clock.pauseAt(await page.evaluate(() => Date.now()));
    await tapControl(page, 'Reorder');
  },
});
