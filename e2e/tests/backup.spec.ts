import type { Page } from '@playwright/test';

import { getBackedUpRow, signIn } from '../support/backup';
import { createUniqueEmail, signInThroughApi } from '../support/backup-api';
import { getControl, getVisibleText, tapControl } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { addJoke } from '../support/jokes';
import { API_PATH } from '../support/preview-server';
import { addShow } from '../support/shows';
import { runRecorder } from '../support/stage';

async function addRecordedShow(page: Page, venueName: string) {
  await addShow(page, { venueName });
  await runRecorder(page, 20);
  await tapControl(page, 'Stop');
  await getControl(page, 'Play').waitFor();
  await tapControl(page, 'Back');
}

async function deleteJoke(page: Page, rowName: RegExp) {
  await tapControl(page, 'Jokes', 'tab');
  await tapControl(page, rowName);
  await tapControl(page, 'Delete joke');
  await tapControl(page, 'Delete');
  await getControl(page, 'Jokes', 'heading').waitFor();
  await expect(getControl(page, rowName)).toBeHidden();
}

test('acceptance 10: a restore returns a deleted joke and keeps the recordings', async ({ page }) => {
  await page.goto('/');
  for (const title of ['Camping', 'Airport bit']) await addJoke(page, { title });
  await addRecordedShow(page, 'Laugh Cellar');
  await signIn(page, createUniqueEmail());
  await getBackedUpRow(page).waitFor();
  await deleteJoke(page, /^Camping/);

  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, 'Restore from backup');
  await tapControl(page, 'Restore');

  await tapControl(page, 'Jokes', 'tab');
  await expect(getControl(page, /^(Airport bit|Camping)/)).toHaveText([/^Airport bit/, /^Camping/]);
  await tapControl(page, 'Shows', 'tab');
  await tapControl(page, /Laugh Cellar/);
  await tapControl(page, 'Play');
  await expect(getControl(page, 'Pause')).toBeVisible();
});

test('acceptance 11: an offline backup is queued and completes after reconnecting', async ({ page, request }) => {
  const email = createUniqueEmail();
  await page.goto('/');
  await signIn(page, email);
  await tapControl(page, 'Jokes', 'tab');
  await page.context().setOffline(true);
  await addJoke(page, { title: 'Airport bit' });

  await tapControl(page, 'Settings', 'tab');
  await tapControl(page, /^Backup now/);
  await expect(getVisibleText(page, 'Backup queued. You’re offline.')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getBackedUpRow(page)).toBeVisible();
  const headers = { Authorization: `Bearer ${await signInThroughApi(request, email)}` };
  const response = await request.get(`${API_PATH}/snapshot`, { headers });
  expect(await response.json()).toMatchObject({ jokes: [{ title: 'Airport bit' }] });
});
