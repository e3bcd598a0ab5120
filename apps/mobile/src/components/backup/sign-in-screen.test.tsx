import { createBackedUpContext } from '@test/backup-app';
import { ACCOUNT_EMAIL, listCloudTitles, listLocalTitles } from '@test/backup-device';
import { createJokesWithTitles } from '@test/builders';
import { buildErrorResponse } from '@test/fake-server';
import { advanceTime, createTestContext, enterText, pressControl, renderApp } from '@test/render-app';
import { readSnapshotFixture } from '@test/snapshot-fixture';
import { screen } from '@testing-library/react-native';

async function submitEmail(testContext, email = ACCOUNT_EMAIL) {
  await renderApp(testContext, '/settings');
  await pressControl(/^Sign in/);
  await enterText('E-mail address', email);
  await pressControl('Send code');
}

function enterMailedCode({ services }) {
  return enterText('Code', services.server.readMailedCode(ACCOUNT_EMAIL));
}

async function signInToAccountWithBackup(testContext) {
  testContext.services.server.storeSnapshot(ACCOUNT_EMAIL, readSnapshotFixture());
  await submitEmail(testContext);
  await enterMailedCode(testContext);
  await screen.findByRole('heading', { name: 'This account has a backup' });
}

describe('sign-in', () => {
  it('backs up as soon as the last digit is entered', async () => {
    const testContext = await createTestContext();
    createJokesWithTitles(testContext.database, ['A']);
    await submitEmail(testContext, ' Comic@Example.com ');

    await enterMailedCode(testContext);

    expect(screen.getByRole('button', { name: /^Backup now, Last backup today/ })).toBeOnTheScreen();
    expect(listCloudTitles(testContext.services)).toEqual(['A']);
  });

  it('explains an invalid address', async () => {
    await submitEmail(await createTestContext(), 'comic@');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter an e-mail address like name@example.com.');
  });

  it('says how long a rate limit lasts', async () => {
    const testContext = await createTestContext();
    const response = { ...buildErrorResponse(429, 'rate_limited'), headers: { 'retry-after': '1500' } };
    testContext.services.transport.mockResolvedValue(response);

    await submitEmail(testContext);

    expect(screen.getByRole('alert')).toHaveTextContent('Too many tries. Try again in 25 minutes.');
  });

  it('explains a wrong code', async () => {
    await submitEmail(await createTestContext());

    await enterText('Code', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That code is wrong or has expired/);
  });

  it('offers a new code after the countdown', async () => {
    const testContext = await createTestContext();
    await submitEmail(testContext);
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    await advanceTime(31_000);
    await pressControl('Send a new code');

    expect(testContext.services.transport).toHaveBeenCalledTimes(2);
  });

  it('accepts the code after process death', async () => {
    const testContext = await createTestContext();
    await submitEmail(testContext);
    await screen.unmount();
    await renderApp(testContext, '/settings');

    await pressControl(/^Sign in/);
    await enterMailedCode(testContext);

    expect(screen.getByRole('button', { name: ACCOUNT_EMAIL })).toBeOnTheScreen();
  });

  it('offers an empty device only to restore the account’s backup', async () => {
    const testContext = await createTestContext();
    await signInToAccountWithBackup(testContext);
    expect(screen.queryByRole('button', { name: /Combine|Replace cloud backup/ })).toBeNull();

    await pressControl('Restore');

    expect(listLocalTitles(testContext)).toEqual(['Airport bit', 'Café order ☕']);
  });

  it('offers a postponed choice again from "Backup now"', async () => {
    const testContext = await createTestContext();
    await signInToAccountWithBackup(testContext);
    await pressControl('Not now');

    await pressControl('Backup now, This device and your backup differ. Tap to choose what to keep.');

    expect(await screen.findByRole('heading', { name: 'This account has a backup' })).toBeOnTheScreen();
  });

  it.each([
    ['Combine', ['A', 'Airport bit', 'Café order ☕']],
    ['Restore', ['Airport bit', 'Café order ☕']],
  ])('offers a device with data both counts and %s', async (buttonName, expectedTitles) => {
    const testContext = await createTestContext();
    createJokesWithTitles(testContext.database, ['A']);
    await signInToAccountWithBackup(testContext);
    await screen.findByLabelText('Jokes: 1 here, 2 in the backup');

    await pressControl(buttonName);

    expect(listLocalTitles(testContext)).toEqual(expectedTitles);
  });
});

describe('the account screen', () => {
  it('signs out', async () => {
    await renderApp(await createBackedUpContext(), '/settings');
    await pressControl(ACCOUNT_EMAIL);

    await pressControl('Sign out');

    expect(screen.getByRole('button', { name: /^Sign in, / })).toBeOnTheScreen();
  });

  it('deletes the cloud account after a confirmation', async () => {
    const testContext = await createBackedUpContext();
    await renderApp(testContext, '/settings/account');

    await pressControl('Delete cloud account');
    await pressControl('Delete');

    expect(screen.getByText('Account deleted. Your material is still on this device.')).toBeOnTheScreen();
    expect(listCloudTitles(testContext.services)).toEqual([]);
  });

  it('says why the account was not deleted', async () => {
    const testContext = await createBackedUpContext();
    testContext.services.networkMonitor.setOffline(true);
    await renderApp(testContext, '/settings/account');

    await pressControl('Delete cloud account');
    await pressControl('Delete');

    expect(screen.getByText('The account wasn’t deleted. You’re offline.')).toBeOnTheScreen();
  });
});
