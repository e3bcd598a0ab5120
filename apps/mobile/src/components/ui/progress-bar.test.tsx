import { createJokesWithTitles } from '@test/builders';
import { advanceTime, createTestContext, pressControl, renderApp } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

import * as jokeQueries from '@/data/jokes/joke-queries';

function queryProgressBar() {
  return screen.container.queryAll((element) => element.props.role === 'progressbar')[0] ?? null;
}

beforeEach(async () => {
  const testContext = await createTestContext();
  createJokesWithTitles(testContext.database, ['Airport', 'Banking']);
  await renderApp(testContext);
});

afterEach(() => advanceTime(500));

it.each([
  ['a button', 'button', 'Reorder'],
  ['a list row', 'button', /^Airport/],
  ['a segment', 'radio', /^Solid/],
])('mounts when %s is pressed', async (_description, role, name) => {
  await fireEvent.press(screen.getByRole(role, { name }));

  expect(queryProgressBar()).toBeOnTheScreen();
});

it('delays the effect of a press until the thread is idle', async () => {
  const idleSpy = jest.spyOn(globalThis, 'requestIdleCallback');
  idleSpy.mockImplementationOnce((callback) => setTimeout(callback, 1));

  await fireEvent.press(screen.getByRole('button', { name: 'Reorder' }));

  expect(screen.queryByLabelText('Reorder Airport')).not.toBeOnTheScreen();
});

it('mounts when a row is moved', async () => {
  await pressControl('Reorder');

  await fireEvent(screen.getByLabelText('Reorder Airport'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  expect(queryProgressBar()).toBeOnTheScreen();
});

it('unmounts once the work has finished', async () => {
  await pressControl('Reorder');

  expect(queryProgressBar()).not.toBeOnTheScreen();
});

it('unmounts after a query fails', async () => {
  jest.spyOn(jokeQueries, 'listJokes').mockImplementationOnce(() => {
    throw new Error('Simulated read failure');
  });

  await pressControl(/^Solid/, 'radio');

  expect(queryProgressBar()).not.toBeOnTheScreen();
});
