import { createBackedUpContext } from '@test/backup-app';
import { createJokesWithTitles } from '@test/builders';
import { advanceTime, createTestContext, emitAppState, enterText, pressControl, renderApp } from '@test/render-app';
import { countIndexSegments } from '@test/search-index';
import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { listJokes } from '@/data/jokes/joke-queries';
import { deleteJokes } from '@/data/jokes/joke-repository';
import { CHANGES_PER_COMPACTION } from '@/data/jokes/search-index';
import { listTrashItems } from '@/data/trash/trash-queries';

const AUTO_BACKUP_INTERVAL_MS = 600_000;

function setKeyboardVisibility(isVisible: boolean) {
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible, height: isVisible ? 300 : 0 }));
}

beforeEach(() => setKeyboardVisibility(false));

describe('a bulk write', () => {
  /** Returns once React has committed, before any frame is drawn. */
  async function pressWithoutPaint(name: string) {
    const frameSpy = jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);
    await fireEvent.press(screen.getByRole('button', { name }));
    await advanceTime(0);
    frameSpy.mockRestore();
  }

  it('displays progress before it deletes the selected jokes', async () => {
    const testContext = await createTestContext();
    createJokesWithTitles(testContext.database, ['Airport']);
    await renderApp(testContext);
    await fireEvent(screen.getByRole('button', { name: /^Airport/ }), 'longPress');
    await pressControl('Delete selected bits');

    await pressWithoutPaint('Delete');

    expect(screen.getByLabelText('Saving')).toBeOnTheScreen();
    expect(listJokes(testContext.database)).toHaveLength(1);
  });

  it('displays progress before it empties Trash', async () => {
    const testContext = await createTestContext();
    deleteJokes(testContext.database, createJokesWithTitles(testContext.database, ['Airport']));
    await renderApp(testContext, '/settings/trash');
    await pressControl('Empty Trash');

    await pressWithoutPaint('Delete forever');

    expect(screen.getByRole('button', { name: 'Empty Trash' })).toBeBusy();
    expect(listTrashItems(testContext.database)).toHaveLength(1);
  });
});

describe('automatic backup', () => {
  async function renderSignedInApp() {
    const testContext = await createBackedUpContext(['Airport', 'Banking']);
    await renderApp(testContext);
    return testContext.services.transport;
  }

  async function returnToForeground(transport: jest.Mock) {
    await emitAppState('background');
    await advanceTime(500);
    jest.setSystemTime(Date.now() + AUTO_BACKUP_INTERVAL_MS);
    transport.mockClear();
    await emitAppState('active');
    await advanceTime(500);
  }

  it('does not start while a search is being typed', async () => {
    const transport = await renderSignedInApp();
    setKeyboardVisibility(true);
    await enterText('Search bits', 'Air');

    await returnToForeground(transport);

    expect(transport).not.toHaveBeenCalled();
  });

  it('does not start in reorder mode', async () => {
    const transport = await renderSignedInApp();
    await pressControl('Reorder');

    await returnToForeground(transport);

    expect(transport).not.toHaveBeenCalled();
  });

  it('starts when reorder mode ends', async () => {
    const transport = await renderSignedInApp();
    await pressControl('Reorder');
    await returnToForeground(transport);

    await pressControl('Done');

    expect(transport).toHaveBeenCalledTimes(1);
  });
});

it.each([
  ['/', true],
  ['/jokes/new', false],
  ['/stage?mode=timer', false],
])('on entering the background at %s, compacts the search index: %s', async (url, isCompactionExpected) => {
  const testContext = await createTestContext();
  createJokesWithTitles(
    testContext.database,
    times(CHANGES_PER_COMPACTION, (index) => `Joke ${index}`),
  );
  await renderApp(testContext, url);

  await emitAppState('background');

  expect(countIndexSegments(testContext.database) === 1).toBe(isCompactionExpected);
});
