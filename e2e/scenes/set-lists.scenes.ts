import type { Page } from '@playwright/test';

import { fillField, getControl, pickDuration, tapControl } from '../support/controls';
import { defineScene } from '../support/scenes';
import { getAvailableJoke, getSetItem, openSetList, SHORT_HOLD_DURATION_MS, swipeSetItem } from '../support/set-lists';
import { getCenter, startTouch } from '../support/touch';
import type { ViewportName } from '../support/viewports';

const TYPICAL_URL = '/set-lists?sample=typical';
const EXTREME_URL = '/set-lists?sample=extreme';
const PHONES: ViewportName[] = ['phone', 'smallPhone'];
const BOTH_LAYOUTS: ViewportName[] = [...PHONES, 'phoneLandscape', 'tablet'];

function defineEditorScene(name: string, viewportNames: ViewportName[], arrange: (page: Page) => Promise<unknown>) {
  defineScene(`set-list-${name}`, {
    url: TYPICAL_URL,
    viewportNames,
    arrange: async (page) => {
      await openSetList(page, 'Club ten');
      await arrange(page);
    },
  });
}

async function openFilterSheet(page: Page) {
  await tapControl(page, /^Available/, 'radio');
  await tapControl(page, 'Filter bits');
}

async function openVenuePicker(page: Page) {
  await tapControl(page, 'More actions');
  await tapControl(page, 'Check against a venue');
}

async function selectVenue(page: Page, venueName: string | RegExp) {
  await openVenuePicker(page);
  await tapControl(page, venueName);
}

defineScene('set-lists', { url: TYPICAL_URL });
defineScene('set-lists-empty', { url: '/set-lists' });
defineScene('set-lists-extreme', { url: EXTREME_URL });
defineScene('set-lists-reorder', {
  url: TYPICAL_URL,
  viewportNames: PHONES,
  arrange: (page) => tapControl(page, 'Reorder'),
});

defineScene('set-list-editor', { url: TYPICAL_URL, arrange: (page) => openSetList(page, 'Club ten') });
defineScene('set-list-extreme', { url: EXTREME_URL, arrange: (page) => openSetList(page, 'The special') });
defineScene('set-list-new', { url: '/set-lists', arrange: (page) => tapControl(page, 'New set list') });

defineScene('set-list-empty-set', {
  url: '/set-lists',
  viewportNames: PHONES,
  arrange: async (page) => {
    await tapControl(page, 'New set list');
    await tapControl(page, 'Set 0', 'radio');
  },
});

defineEditorScene('available', PHONES, (page) => tapControl(page, 'Available 7', 'radio'));
defineEditorScene('no-results', ['phoneLandscape', 'tablet'], (page) => fillField(page, 'Search', 'zebra'));
defineEditorScene('target', PHONES, (page) => tapControl(page, 'Target 10:00'));
defineEditorScene('manual-length', PHONES, (page) => tapControl(page, 'Manual', 'radio'));
defineEditorScene('untimed', PHONES, (page) => tapControl(page, /^Untimed/));
defineEditorScene('name-error', PHONES, (page) => fillField(page, 'Set list name', ''));
defineEditorScene('menu', PHONES, (page) => tapControl(page, 'More actions'));

defineEditorScene('discard-name', PHONES, async (page) => {
  await fillField(page, 'Set list name', 'Club ten. '.repeat(13));
  await tapControl(page, 'Back');
});

defineEditorScene('delete', PHONES, async (page) => {
  await tapControl(page, 'More actions');
  await tapControl(page, 'Delete set list');
});

defineEditorScene('venue-picker', BOTH_LAYOUTS, openVenuePicker);

defineScene('set-list-venue-picker-empty', {
  url: '/set-lists',
  viewportNames: PHONES,
  arrange: async (page) => {
    await tapControl(page, 'New set list');
    await openVenuePicker(page);
  },
});

defineEditorScene('venue', BOTH_LAYOUTS, (page) => selectVenue(page, 'Legion Hall'));

defineScene('set-list-venue-extreme', {
  url: EXTREME_URL,
  viewportNames: BOTH_LAYOUTS,
  arrange: async (page) => {
    await openSetList(page, 'The special');
    await selectVenue(page, /^The Grand Ballroom/);
  },
});

defineEditorScene('filter', BOTH_LAYOUTS, openFilterSheet);

defineScene('set-list-filtered', {
  url: TYPICAL_URL,
  viewportNames: BOTH_LAYOUTS,
  arrange: async (page) => {
    await openSetList(page, 'Corporate');
    await openFilterSheet(page);
    await tapControl(page, 'Fits in 6:00', 'radio');
    await tapControl(page, 'Home');
    await tapControl(page, 'Done');
  },
});

defineEditorScene('nothing-fits', PHONES, async (page) => {
  await openFilterSheet(page);
  await tapControl(page, 'Fits in 0:15', 'radio');
  await tapControl(page, 'Done');
});

defineEditorScene('manual', PHONES, async (page) => {
  await tapControl(page, 'Manual', 'radio');
  await pickDuration(page, '10:30');
});

defineEditorScene('insertion', ['tabletLandscape'], async (page) => {
  const touch = await startTouch(page, await getCenter(getAvailableJoke(page, 'Air fryer people')));
  await touch.moveTo({ x: 700, y: 480 });
});

defineEditorScene('reorder', ['phone'], async (page) => {
  const { x, y } = await getCenter(getControl(page, 'Reorder Self-checkout'));
  const touch = await startTouch(page, { x, y });
  await touch.moveTo({ x, y: y - 90 });
});

defineEditorScene('undo', PHONES, async (page) => {
  await swipeSetItem(page, 'Self-checkout');
  await getSetItem(page, 'Self-checkout').waitFor({ state: 'detached' });
});

defineEditorScene('swipe', ['phone'], async (page) => {
  const { x, y } = await getCenter(getSetItem(page, 'Self-checkout'));
  const touch = await startTouch(page, { x, y }, SHORT_HOLD_DURATION_MS);
  await touch.moveTo({ x: x - 130, y });
});
