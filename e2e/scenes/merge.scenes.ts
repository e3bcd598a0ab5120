import type { Page } from '@playwright/test';

import snapshotFixture from '../../apps/mobile/test/fixtures/snapshot-v1.json';
import { getBackedUpRow, signIn } from '../support/backup';
import { createUniqueEmail, signInThroughApi } from '../support/backup-api';
import { getVisibleText, restartApp } from '../support/controls';
import { API_PATH } from '../support/preview-server';
import { defineScene } from '../support/scenes';

const SNAPSHOT_URL = `${API_PATH}/snapshot`;

async function createAuthorizationHeaders(page: Page, email: string) {
  return { Authorization: `Bearer ${await signInThroughApi(page.request, email)}` };
}

async function signInToAccountWithBackup(page: Page) {
  const email = createUniqueEmail();
  const headers = await createAuthorizationHeaders(page, email);
  await page.request.put(SNAPSHOT_URL, { headers, data: snapshotFixture, failOnStatusCode: true });
  await signIn(page, email);
  await page.getByRole('dialog').waitFor();
}

/** Uploads `changes` to the first `jokeCount` jokes with no common ancestor, and relaunches. */
async function receiveJokeChanges(page: Page, jokeCount: number, changes: object) {
  const email = createUniqueEmail();
  await signIn(page, email);
  await getBackedUpRow(page).waitFor();

  const headers = await createAuthorizationHeaders(page, email);
  const snapshot = await (await page.request.get(SNAPSHOT_URL, { headers })).json();
  for (const joke of snapshot.jokes) {
    const isChanged = joke.deletedAt === null && joke.sortIndex < jokeCount;
    if (isChanged) Object.assign(joke, changes, { updatedAt: new Date().toISOString() });
  }
  await page.request.put(SNAPSHOT_URL, { headers, data: snapshot, failOnStatusCode: true });
  await restartApp(page);
  await getVisibleText(page, /^From your other device/).waitFor();
}

defineScene('merge-choice', { url: '/settings?sample=typical', arrange: signInToAccountWithBackup });
defineScene('merge-choice-empty', { url: '/settings', arrange: signInToAccountWithBackup });
defineScene('merge-toast', {
  url: '/settings?sample=typical',
  viewportNames: ['phone'],
  arrange: (page) => receiveJokeChanges(page, 2, { durationSec: 123 }),
});
defineScene('merge-conflict', {
  url: '/settings?sample=typical',
  viewportNames: ['phone', 'tablet'],
  arrange: (page) => receiveJokeChanges(page, 1, { notes: 'Open on the act-out, and cut the second tag.' }),
});
defineScene('merge-conflict-extreme', {
  url: '/settings?sample=extreme',
  viewportNames: ['smallPhone'],
  arrange: (page) => receiveJokeChanges(page, 6, { notes: 'Rewritten on the tablet.' }),
});
