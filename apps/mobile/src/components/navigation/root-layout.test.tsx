import { createJokesWithTitles } from '@test/builders';
import { pressAndroidBackButton } from '@test/device-events';
import { createTestContext, pressControl, renderApp } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { AccessibilityInfo, Platform } from 'react-native';

import { listJokes } from '@/data/jokes/joke-queries';

describe('startup', () => {
  it('reports a database that fails to open', async () => {
    const testContext = await createTestContext();
    testContext.services.openDatabase.mockRejectedValue(new Error('SQLITE_CANTOPEN'));

    await renderApp(testContext);

    expect(screen.getByText('Couldn’t open your material')).toBeOnTheScreen();
  });

  it('opens the app when Retry succeeds', async () => {
    const testContext = await createTestContext();
    testContext.services.openDatabase.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
    await renderApp(testContext);

    await pressControl('Retry');

    expect(screen.getByRole('heading', { name: 'Jokes' })).toBeOnTheScreen();
  });

  it('keeps the data when a migration fails', async () => {
    const testContext = await createTestContext();
    createJokesWithTitles(testContext.database, ['Airport bit']);
    // The first migration runs again, and fails on the existing tables.
    testContext.database.orm.run(sql`DELETE FROM __drizzle_migrations`);

    await renderApp(testContext);

    expect(screen.getByText('Couldn’t open your material')).toBeOnTheScreen();
    expect(listJokes(testContext.database)).toMatchObject([{ title: 'Airport bit' }]);
  });
});

describe('a sheet', () => {
  beforeEach(async () => {
    await renderApp(await createTestContext(), '/jokes/new');
    await pressControl('Duration, untimed');
  });

  it('hides the screen from screen readers', () => {
    expect(screen.queryByRole('button', { name: 'Save' })).not.toBeOnTheScreen();
  });

  it('closes on the screen reader’s escape gesture', async () => {
    await fireEvent(screen.getByLabelText('How long does it run?'), 'accessibilityEscape');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('closes on the Back button', async () => {
      await pressAndroidBackButton();

      expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
    });
  }
});

it('announces a field’s error', async () => {
  await renderApp(await createTestContext(), '/shows/new');

  await pressControl('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('A venue is required.');
});
