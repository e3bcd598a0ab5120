import path from 'node:path';

import type { Page } from '@playwright/test';

import { getBackedUpRow, pickSnapshotFile, requestCode, signIn } from '../support/backup';
import { createUniqueEmail } from '../support/backup-api';
import { fillField, getControl, tapControl } from '../support/controls';
import { defineScene } from '../support/scenes';

const TYPICAL_URL = '/settings?sample=typical';
const SNAPSHOT_FILE_PATH = path.join(__dirname, '../../apps/mobile/test/fixtures/snapshot-v1.json');

function createLongEmail() {
  return `bookings.and.everything.else.for.the.${createUniqueEmail()}`;
}

async function signInAndBackUp(page: Page, email = createUniqueEmail()) {
  await signIn(page, email);
  await getBackedUpRow(page).waitFor();
}

async function openAccount(page: Page) {
  await signInAndBackUp(page);
  await tapControl(page, /@example\.com$/);
}

async function restoreFromFile(page: Page) {
  await pickSnapshotFile(page, SNAPSHOT_FILE_PATH);
  await tapControl(page, 'Restore');
}

async function openExistingBackupSheet(page: Page) {
  await restoreFromFile(page);
  await signInAndBackUp(page);
  await tapControl(page, /^Undo restore/);
  await tapControl(page, 'Undo');
  await getControl(page, /^Backup now, Changes/).waitFor();
  await tapControl(page, /^Backup now/);
  await getControl(page, 'Replace cloud backup').waitFor();
  await page.getByText('Restore undone.').last().waitFor({ state: 'hidden' });
}

const ARRANGEMENTS: Record<string, (page: Page) => Promise<unknown>> = {
  'backup-email': (page) => tapControl(page, /^Sign in, /),
  'backup-code': (page) => requestCode(page, createUniqueEmail()),
  'backup-code-wrong': async (page) => {
    await requestCode(page, createLongEmail());
    await fillField(page, 'Code', '000000');
    await page.getByRole('alert').waitFor();
  },
  'backup-signed-out': (page) => tapControl(page, /^Backup now/),
  'backup-done': signInAndBackUp,
  'backup-queued': async (page) => {
    await signInAndBackUp(page, createLongEmail());
    await page.context().setOffline(true);
    await tapControl(page, /^Backup now/);
  },
  'backup-in-progress': async (page) => {
    await signInAndBackUp(page);
    await page.route('**/snapshot', () => {});
    await tapControl(page, /^Backup now/);
  },
  'backup-restore': async (page) => {
    await signInAndBackUp(page);
    await tapControl(page, 'Restore from backup');
    await page.getByRole('dialog').waitFor();
  },
  'backup-file-invalid': (page) => pickSnapshotFile(page, __filename),
  'backup-restored': restoreFromFile,
  'backup-undo': async (page) => {
    await restoreFromFile(page);
    await getControl(page, /^Undo restore/).waitFor();
    await page.getByText('Your material is restored.').last().waitFor({ state: 'hidden' });
    await tapControl(page, /^Undo restore/);
  },
  'backup-existing': openExistingBackupSheet,
  'backup-replace': async (page) => {
    await openExistingBackupSheet(page);
    await tapControl(page, 'Replace cloud backup');
  },
  'backup-account': openAccount,
  'backup-account-delete': async (page) => {
    await openAccount(page);
    await tapControl(page, 'Delete cloud account');
  },
};

for (const [name, arrange] of Object.entries(ARRANGEMENTS)) defineScene(name, { url: TYPICAL_URL, arrange });
