import type { Page } from '@playwright/test';

import { fillField, getControl, tapControl } from '../support/controls';
import { defineScene } from '../support/scenes';

const TYPICAL_URL = '/shows?sample=typical';
const EXTREME_URL = '/shows?sample=extreme';
const TYPICAL_SHOW = /10:12/;
const TIMED_SHOW = /4:51/;
const EXTREME_SHOW = /3:01:40/;
const JOKE_MENU = 'Options for Airport bit';

function createTapSequence(...names: (string | RegExp)[]) {
  return async (page: Page) => {
    for (const name of names) await tapControl(page, name);
  };
}

defineScene('shows', { url: TYPICAL_URL });
defineScene('shows-extreme', { url: EXTREME_URL });
defineScene('shows-empty', { url: '/shows' });
defineScene('shows-no-matches', {
  url: TYPICAL_URL,
  arrange: async (page) => {
    await fillField(page, 'Search venues and cities', 'Carnegie');
    await getControl(page, 'See all shows').waitFor();
  },
});

defineScene('show-detail', { url: TYPICAL_URL, arrange: createTapSequence(TYPICAL_SHOW) });
defineScene('show-detail-extreme', { url: EXTREME_URL, arrange: createTapSequence(EXTREME_SHOW) });
defineScene('show-detail-empty', {
  url: TYPICAL_URL,
  arrange: createTapSequence('New show', 'Laugh Cellar, Red Deer', 'Save'),
});
defineScene('show-detail-playing', {
  url: TYPICAL_URL,
  arrange: createTapSequence(TYPICAL_SHOW, /^Landlord’s nephew/),
});
defineScene('show-detail-scrolled', {
  url: TYPICAL_URL,
  viewportNames: ['smallPhone', 'phoneLandscape', 'phone'],
  arrange: async (page) => {
    await tapControl(page, TYPICAL_SHOW);
    await getControl(page, 'Notes', 'heading').scrollIntoViewIfNeeded();
  },
});
defineScene('show-detail-playback-error', {
  url: TYPICAL_URL,
  arrange: async (page) => {
    await page.evaluate(() => {
      HTMLMediaElement.prototype.play = async function () {
        this.dispatchEvent(new Event('error'));
      };
    });
    await createTapSequence(TYPICAL_SHOW, 'Play')(page);
  },
});
defineScene('show-detail-timed', { url: TYPICAL_URL, arrange: createTapSequence(TIMED_SHOW) });
defineScene('show-detail-upcoming', { url: TYPICAL_URL, arrange: createTapSequence(/Upcoming/) });
defineScene('show-reorder', { url: TYPICAL_URL, arrange: createTapSequence(TYPICAL_SHOW, 'Reorder') });
defineScene('show-joke-menu', {
  url: TYPICAL_URL,
  arrange: createTapSequence(TYPICAL_SHOW, 'Forward 15 seconds', JOKE_MENU),
});
defineScene('show-start-time', {
  url: TYPICAL_URL,
  arrange: createTapSequence(TYPICAL_SHOW, JOKE_MENU, 'Pick a start time'),
});
defineScene('show-add-jokes', { url: TYPICAL_URL, arrange: createTapSequence(TYPICAL_SHOW, 'Add a bit') });
defineScene('show-add-jokes-no-matches', {
  url: TYPICAL_URL,
  arrange: async (page) => {
    await createTapSequence(TYPICAL_SHOW, 'Add a bit')(page);
    await fillField(page, 'Search, or name a new bit', 'Birthday table');
    await getControl(page, 'Add as a new bit').waitFor();
  },
});
defineScene('show-delete-recording', {
  url: TYPICAL_URL,
  arrange: createTapSequence(TYPICAL_SHOW, 'More', 'Delete recording'),
});
defineScene('show-menu', { url: TYPICAL_URL, arrange: createTapSequence(TYPICAL_SHOW, 'More') });
defineScene('show-duration', {
  url: TYPICAL_URL,
  arrange: createTapSequence(TIMED_SHOW, 'More', 'Edit time on stage'),
});
defineScene('show-duration-remove', {
  url: TYPICAL_URL,
  arrange: createTapSequence(TIMED_SHOW, 'More', 'Edit time on stage', 'Remove time'),
});
defineScene('show-delete', { url: TYPICAL_URL, arrange: createTapSequence(TYPICAL_SHOW, 'More', 'Delete show') });

defineScene('show-editor-new', { url: TYPICAL_URL, arrange: createTapSequence('New show') });
defineScene('show-editor', { url: TYPICAL_URL, arrange: createTapSequence(TYPICAL_SHOW, 'Edit show') });
defineScene('show-editor-extreme', { url: EXTREME_URL, arrange: createTapSequence(EXTREME_SHOW, 'Edit show') });
defineScene('show-editor-invalid', {
  url: '/shows/new',
  arrange: async (page) => {
    await fillField(page, 'City', 'Red Deer '.repeat(10));
    await tapControl(page, 'Save');
  },
});
