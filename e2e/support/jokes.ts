import type { Page } from '@playwright/test';

import { fillField, getControl, pickDuration, tapControl } from './controls';

// The editor writes its draft at most this often.
const DRAFT_WRITE_INTERVAL_MS = 500;

interface JokeFields {
  title: string;
  /** m:ss */
  duration?: string;
  status?: 'Solid' | 'Working';
  notes?: string;
}

/** Starts and ends on the Jokes tab. The joke is listed first. */
export async function addJoke(page: Page, { title, duration, status, notes }: JokeFields) {
  await tapControl(page, 'New joke');
  await fillField(page, 'Title', title);
  if (notes) await fillField(page, 'Notes', notes);
  if (status) await tapControl(page, status, 'radio');
  if (duration) {
    await tapControl(page, 'Duration, untimed');
    await pickDuration(page, duration);
  }
  await tapControl(page, 'Save');
  await getControl(page, 'Jokes', 'heading').waitFor();
}

/** Starts on the Jokes tab, and ends in the editor of a new joke whose `notes` are stored as a draft. */
export async function typeJokeDraft(page: Page, notes: string) {
  await tapControl(page, 'New joke');
  await fillField(page, 'Notes', notes);
  await page.waitForTimeout(DRAFT_WRITE_INTERVAL_MS);
}
