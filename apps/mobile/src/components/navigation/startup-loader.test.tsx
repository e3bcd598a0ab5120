import { createJokesWithTitles } from '@test/builders';
import { createTestContext, pressControl, renderApp } from '@test/render-app';
import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { listJokes } from '@/data/jokes/joke-queries';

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
