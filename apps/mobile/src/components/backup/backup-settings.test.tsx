import { clearToastMessages, createBackedUpContext, listToastMessages } from '@test/backup-app';
import { ACCOUNT_EMAIL, listCloudTitles, listLocalTitles, listRequestRoutes } from '@test/backup-device';
import { createJokesWithTitles } from '@test/builders';
import { advanceTime, createTestContext, emitAppState, pressControl, relaunchApp, renderApp } from '@test/render-app';
import { createShowWithJokes } from '@test/show-builders';
import { buildSnapshotDocument, readFixture } from '@test/snapshot-fixture';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

const OFFLINE_TOAST = 'Backup queued. You’re offline.';
const AUTO_BACKUP_INTERVAL_MS = 600_000;

beforeEach(() => clearToastMessages());

async function cycleAppState() {
  jest.setSystemTime(Date.now() + AUTO_BACKUP_INTERVAL_MS);
  await emitAppState('background');
  await emitAppState('active');
  await advanceTime(500);
}

async function pickFile({ services }, content) {
  services.documentPicker.pickDocuments.mockResolvedValue([buildSnapshotDocument(content)]);
  await pressControl('Restore from file');
}

describe('Backup now', () => {
  it('shows changes that are not backed up', async () => {
    const testContext = await createBackedUpContext();
    createJokesWithTitles(testContext.database, ['B']);

    await renderApp(testContext, '/settings');

    expect(screen.getByText(/^Changes not backed up yet\sLast backup /)).toBeOnTheScreen();
  });

  it('shows a backup in progress', async () => {
    const testContext = await createBackedUpContext();
    await renderApp(testContext, '/settings');
    testContext.services.transport.mockReturnValue(new Promise(() => {}));

    await pressControl(/^Backup now/);

    expect(screen.getByRole('button', { name: 'Backup now, Backing up…' })).toBeBusy();
  });

  it('says once why a backup is queued', async () => {
    const testContext = await createBackedUpContext();
    testContext.services.networkMonitor.setOffline(true);
    await renderApp(testContext, '/settings');

    await pressControl(/^Backup now/);

    expect(listToastMessages()).toEqual([OFFLINE_TOAST]);
    expect(screen.getByText(/^Queued\. You’re offline\./)).toBeOnTheScreen();
  });

  it('opens sign-in after a 401', async () => {
    const testContext = await createBackedUpContext();
    await renderApp(testContext, '/settings');
    testContext.services.server.revokeTokens(ACCOUNT_EMAIL);

    await pressControl(/^Backup now/);

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(ACCOUNT_EMAIL);
  });

  it('reports a timeout only after the editor closes', async () => {
    const testContext = await createBackedUpContext();
    await renderApp(testContext, '/settings');
    testContext.services.transport.mockReturnValue(new Promise(() => {}));
    await pressControl(/^Backup now/);
    await act(() => router.push('/jokes/new'));
    await advanceTime(20_000);
    expect(listToastMessages()).toEqual([]);

    await pressControl('Back');

    expect(listToastMessages()).toEqual(['Backup queued. The connection is too slow.']);
  });
});

describe('auto backup', () => {
  it('uploads from an open editor when the app goes to the background', async () => {
    const testContext = await createBackedUpContext();
    createJokesWithTitles(testContext.database, ['B']);
    await renderApp(testContext, '/jokes/new');

    await cycleAppState();

    expect(listCloudTitles(testContext.services)).toEqual(['A', 'B']);
  });

  it('announces an outage once', async () => {
    const testContext = await createBackedUpContext();
    createJokesWithTitles(testContext.database, ['B']);
    testContext.services.networkMonitor.setOffline(true);
    await renderApp(testContext);

    await cycleAppState();
    await cycleAppState();

    expect(listToastMessages()).toEqual([OFFLINE_TOAST]);
  });

  it('sends nothing during a performance, even across a relaunch', async () => {
    const testContext = await createBackedUpContext();
    const { show } = createShowWithJokes(testContext.database, ['B']);
    await renderApp(testContext, `/stage?mode=timer&showId=${show.id}`);
    await pressControl('Start timer');

    await cycleAppState();
    await relaunchApp(testContext);

    expect(listRequestRoutes(testContext.services)).toEqual([]);
  });
});

describe('restore', () => {
  it('shows both record counts before it changes anything', async () => {
    const testContext = await createBackedUpContext();
    createJokesWithTitles(testContext.database, ['B']);
    await renderApp(testContext, '/settings');

    await pressControl('Restore from backup');

    expect(screen.getByLabelText('Jokes: 2 here, 1 in the backup')).toBeOnTheScreen();
    expect(listLocalTitles(testContext)).toEqual(['B', 'A']);
  });

  it('warns of changes that are not backed up', async () => {
    const testContext = await createBackedUpContext();
    createJokesWithTitles(testContext.database, ['B']);
    await renderApp(testContext, '/settings');

    await pressControl('Restore from backup');

    expect(screen.getByText(/including changes that aren’t backed up/)).toBeOnTheScreen();
  });

  it('opens sign-in if the user is signed out', async () => {
    await renderApp(await createTestContext(), '/settings');

    await pressControl('Restore from backup');

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    const testContext = await createBackedUpContext();
    createJokesWithTitles(testContext.database, ['B']);
    await renderApp(testContext, '/settings');
    await pressControl('Restore from backup');
    await pressControl('Restore');

    await pressControl(/^Undo restore/);
    await pressControl('Undo');

    expect(listLocalTitles(testContext)).toEqual(['B', 'A']);
  });

  it('reads the file that "Save backup file" shares, with no account', async () => {
    const testContext = await createTestContext();
    const { shareSheet, cacheFiles } = testContext.services;
    createJokesWithTitles(testContext.database, ['A']);
    await renderApp(testContext, '/settings');
    await pressControl('Save backup file');
    createJokesWithTitles(testContext.database, ['B']);

    await pickFile(testContext, cacheFiles.readUri(shareSheet.shareFile.mock.lastCall[0].uri));
    await pressControl('Restore');

    expect(listLocalTitles(testContext)).toEqual(['A']);
  });

  it('names the cause when the file is not a Snapshot', async () => {
    const testContext = await createTestContext();
    await renderApp(testContext, '/settings');

    await pickFile(testContext, 'title,notes');

    expect(listToastMessages()).toEqual(['Nothing was restored. That isn’t a Setlight backup.']);
  });

  it('from a file lets the user replace the cloud backup', async () => {
    const testContext = await createBackedUpContext();
    await renderApp(testContext, '/settings');
    await pickFile(testContext, readFixture('snapshot-v1.json'));
    await pressControl('Restore');

    await pressControl(/^Backup now/);
    await screen.findByRole('heading', { name: 'Your backup differs' });
    await pressControl('Replace cloud backup');
    await pressControl('Replace');

    expect(listCloudTitles(testContext.services)).toEqual(['Airport bit', 'Café order ☕', 'Camping']);
  });
});
