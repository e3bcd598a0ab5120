import type { Page } from '@playwright/test';

import { getBackedUpRow, signIn } from '../support/backup';
import { createUniqueEmail } from '../support/backup-api';
import { getControl, getVisibleText, restartApp, tapControl } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { addJoke } from '../support/jokes';
import { backUpChanges, openSecondDevice, signInAndRestore } from '../support/second-device';

async function addJokeOffline(page: Page, title: string) {
  await page.context().setOffline(true);
  await tapControl(page, 'Jokes', 'tab');
  await addJoke(page, { title });
}

test('two devices that each add a joke offline both end with both', async ({ page: phone }) => {
  const email = createUniqueEmail();
  await phone.goto('/');
  await addJoke(phone, { title: 'Shared bit' });
  await signIn(phone, email);
  await getBackedUpRow(phone).waitFor();
  const tablet = await openSecondDevice(phone);
  await signInAndRestore(tablet, email);
  await addJokeOffline(phone, 'Phone bit');
  await addJokeOffline(tablet, 'Tablet bit');

  for (const device of [phone, tablet]) {
    await device.context().setOffline(false);
    await backUpChanges(device);
  }
  await restartApp(phone);

  await expect(getVisibleText(phone, 'From your other device: 1 bit.')).toBeVisible();
  for (const device of [phone, tablet]) {
    await tapControl(device, 'Jokes', 'tab');
    await expect(getControl(device, /^\w+ bit, /)).toHaveText([/^Tablet bit/, /^Phone bit/, /^Shared bit/]);
  }
  await tablet.context().close();
});
