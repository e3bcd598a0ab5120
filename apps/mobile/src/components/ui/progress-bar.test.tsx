import { createJokesWithTitles } from '@test/builders';
import { advanceTime, createTestContext, pressControl, renderApp } from '@test/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

import * as jokeQueries from '@/data/jokes/joke-queries';
import { displayProgress } from '@/hooks/ui/progress';

function queryProgressBar() {
  return screen.container.queryAll((element) => element.props.role === 'progressbar')[0] ?? null;
}

beforeEach(async () => {
  const testContext = await createTestContext();
  createJokesWithTitles(testContext.database, ['Airport', 'Banking']);
  await renderApp(testContext);
});

afterEach(() => advanceTime(500));

/** The next idle callback never runs, as on a thread that stays busy. */
function dropIdleCallback() {
  jest.spyOn(globalThis, 'requestIdleCallback').mockReturnValueOnce(0);
}

describe('before the thread is idle after a press', () => {
  beforeEach(async () => {
    dropIdleCallback();
    await fireEvent.press(screen.getByRole('button', { name: 'Reorder' }));
  });

  it('is mounted', () => {
    expect(queryProgressBar()).toBeOnTheScreen();
  });

  it('delays the effect of the press', () => {
    expect(screen.queryByLabelText('Reorder Airport')).not.toBeOnTheScreen();
  });

  it('delays it by at most 100 ms', async () => {
    await advanceTime(100);

    expect(screen.getByLabelText('Reorder Airport')).toBeOnTheScreen();
  });
});

it('mounts before a row is moved', async () => {
  await pressControl('Reorder');
  dropIdleCallback();

  await fireEvent(screen.getByLabelText('Reorder Airport'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  });

  expect(queryProgressBar()).toBeOnTheScreen();
});

describe('with a request in progress', () => {
  let rejectRequest;

  beforeEach(() => act(() => displayProgress(new Promise((_resolve, reject) => (rejectRequest = reject)))));

  afterEach(() => rejectRequest());

  it('stays mounted', async () => {
    await advanceTime(5_000);

    expect(queryProgressBar()).toBeOnTheScreen();
  });

  it('unmounts after the request fails', async () => {
    rejectRequest();
    await advanceTime(500);

    expect(queryProgressBar()).not.toBeOnTheScreen();
  });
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
