import { createJokesWithTitles, createSetListWithJokes } from '@test/builders';
import { performAccessibilityAction } from '@test/device-events';
import { advanceTime, createTestContext, pressControl, renderApp } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import { listSetLists } from '@/data/set-lists/set-list-queries';

it('starts with the empty state', async () => {
  await renderApp(await createTestContext(), '/set-lists');

  expect(screen.getByText('Build your first set list.')).toBeOnTheScreen();
});

it('summarizes a set list in its card', async () => {
  const testContext = await createTestContext();
  const jokeIds = createJokesWithTitles(testContext.database, ['A', 'B']);
  createSetListWithJokes(testContext.database, jokeIds, { targetLengthSec: 300 });

  await renderApp(testContext, '/set-lists');

  expect(screen.getByRole('button', { name: 'Tight five, 2 bits, 2:00, 3:00 under target' })).toHaveTextContent(
    'Tight five2:00/ 5:002 bits · A, B-3:00',
  );
});

it('opens one new set list for a double tap on the add button', async () => {
  const testContext = await createTestContext();
  await renderApp(testContext, '/set-lists');
  const addButton = screen.getByRole('button', { name: 'New set list' });

  await fireEvent.press(addButton);
  await fireEvent.press(addButton);
  await advanceTime(500);

  expect(listSetLists(testContext.database)).toHaveLength(1);
  expect(screen.getByLabelText('Set list name', { includeHiddenElements: true })).toHaveDisplayValue('New set');
});

it('reorders by a screen-reader action', async () => {
  const testContext = await createTestContext();
  for (const name of ['B', 'A']) createSetListWithJokes(testContext.database, [], { name });
  await renderApp(testContext, '/set-lists');
  await pressControl('Reorder');

  await performAccessibilityAction('Reorder B', 'moveUp');

  expect(listSetLists(testContext.database)).toMatchObject([{ name: 'B' }, { name: 'A' }]);
});
