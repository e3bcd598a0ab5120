import type { Page } from '@playwright/test';

import { tapControl } from '../support/controls';
import { defineScene } from '../support/scenes';

const TYPICAL_URL = '/?sample=typical';

/** Deletes a joke and a show, then opens Trash. */
async function fillTrash(page: Page, jokeLabel = /^Airport bit/, showLabel = /Legion Hall/) {
  for (const name of [jokeLabel, 'Delete joke', 'Delete']) await tapControl(page, name);
  await tapControl(page, 'Shows', 'tab');
  for (const name of [showLabel, 'More', 'Delete show', 'Delete']) await tapControl(page, name);
  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, 'Trash');
}

function defineActionScene(name: string, buttonLabel: string) {
  defineScene(name, {
    url: TYPICAL_URL,
    viewportNames: ['phone', 'smallPhone'],
    arrange: async (page) => {
      await fillTrash(page);
      await tapControl(page, buttonLabel);
    },
  });
}

defineScene('trash', { url: TYPICAL_URL, arrange: fillTrash });
defineScene('trash-empty', { url: '/settings/trash' });
defineScene('trash-extreme', {
  url: '/?sample=extreme',
  arrange: (page) => fillTrash(page, /^The long one/, /The special/),
});

defineActionScene('trash-undelete', 'Put back Airport bit');
defineActionScene('trash-purge', 'Delete forever Legion Hall');
defineActionScene('trash-purge-all', 'Empty Trash');
