import type { Page } from '@playwright/test';

import { fillField, getControl, tapControl } from './controls';

interface ShowFields {
  venueName: string;
  city?: string;
  /** The code of a state or province, such as `AB`. */
  state?: string;
  setListName?: string;
  notes?: string;
}

/** Starts on any tab, and ends on the new show's detail screen. */
export async function addShow(page: Page, { venueName, city, state, setListName, notes }: ShowFields) {
  await tapControl(page, 'Shows', 'tab');
  await tapControl(page, 'New show');
  await fillField(page, 'Venue', venueName);
  if (city) await fillField(page, 'City', city);
  if (state) await getControl(page, 'State or province', 'combobox').selectOption(state);
  if (setListName) await getControl(page, 'Set list', 'combobox').selectOption({ label: setListName });
  if (notes) await fillField(page, 'Notes', notes);
  await tapControl(page, 'Save');
  await getControl(page, venueName, 'heading').waitFor();
}
