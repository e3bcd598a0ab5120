import type { SetListInput } from '@setlight/schema';
import { createJokesWithTitles, createSetListWithJokes } from '@test/builders';
import { performAccessibilityAction, setWindowSize } from '@test/device-events';
import { advanceTime, createTestContext, emitAppState, enterText, pressControl, renderApp } from '@test/render-app';
import { rejectWrites } from '@test/test-database';
import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { setJokeDuration } from '@/data/jokes/joke-repository';
import { findSetList } from '@/data/set-lists/set-list-queries';

function setKeyboardHeight(height: number) {
  jest.mocked(useKeyboardState).mockImplementation((select) => select({ isVisible: height > 0, height }));
}

/** The set is Airport (1:00), Banking (untimed), Camping (1:00). Dentist, Dog park and Dog DNA are available. */
async function renderEditor(overrides: Partial<SetListInput> = {}) {
  const testContext = await createTestContext();
  const { database } = testContext;
  const jokeIds = createJokesWithTitles(database, ['Airport', 'Banking', 'Camping', 'Dentist', 'Dog park', 'Dog DNA']);
  setJokeDuration(database, { id: jokeIds[1], durationSec: 0 });
  const { id } = createSetListWithJokes(database, jokeIds.slice(0, 3), overrides);
  await renderApp(testContext, `/set-lists/${id}`);
  return { database, readSetList: () => findSetList(database, id)! };
}

function getSetTitles() {
  return screen
    .queryAllByLabelText(/^Reorder /)
    .map((handle) => handle.props.accessibilityLabel.replace('Reorder ', ''));
}

beforeEach(() => {
  setWindowSize(393, 852);
  setKeyboardHeight(0);
});

describe('the set', () => {
  it('gives each joke its start time', async () => {
    await renderEditor();

    expect(screen.getByLabelText(/^3\. Camping/)).toHaveTextContent('3Campingat 1:00 · Working1:00');
  });

  it('opens a tapped joke', async () => {
    await renderEditor();

    await pressControl(/^1\. Airport/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Airport');
  });

  it('times an untimed joke', async () => {
    await renderEditor();

    await pressControl('Untimed, set a duration for Banking');
    await pressControl('Type instead');
    await enterText('Seconds', '45');
    await pressControl('Done');

    expect(screen.getByLabelText('Set length 2:45')).toBeOnTheScreen();
  });

  it('moves a joke by a screen-reader action', async () => {
    await renderEditor();

    await performAccessibilityAction('Reorder Camping', 'moveToTop');

    expect(getSetTitles()).toEqual(['Camping', 'Airport', 'Banking']);
  });

  it('removes a joke by a screen-reader action', async () => {
    await renderEditor();

    await performAccessibilityAction(/^2\. Banking/, 'remove');

    expect(getSetTitles()).toEqual(['Airport', 'Camping']);
  });

  it('reports a removal that fails', async () => {
    const { database } = await renderEditor();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    rejectWrites(database);

    await performAccessibilityAction(/^2\. Banking/, 'remove');

    expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
    expect(getSetTitles()).toEqual(['Airport', 'Banking', 'Camping']);
  });
});

describe('the available jokes', () => {
  it('adds the tapped search result', async () => {
    setWindowSize(1194, 834);
    await renderEditor();
    await enterText('Search', 'dog');

    await fireEvent.press(screen.getAllByLabelText(/^Add /)[1]);
    await advanceTime(500);

    expect(getSetTitles()).toEqual(['Airport', 'Banking', 'Camping', 'Dog DNA']);
  });

  it('adds a joke at the top by a screen-reader action', async () => {
    setWindowSize(1194, 834);
    await renderEditor();

    await performAccessibilityAction(/^Add Dentist/, 'addFirst');

    expect(getSetTitles()).toEqual(['Dentist', 'Airport', 'Banking', 'Camping']);
  });

  it('clears a filter that matches nothing', async () => {
    await renderEditor();
    await pressControl('Available 3', 'radio');
    await pressControl('Filter bits');
    await pressControl('Solid', 'radio');
    await pressControl('Done');

    await pressControl('Show all bits');

    expect(screen.getAllByLabelText(/^Add /)).toHaveLength(3);
  });

  it('hides the length card while the keyboard is open for a search', async () => {
    setKeyboardHeight(336);

    await renderEditor();

    expect(screen.queryByLabelText(/^Set length/)).not.toBeOnTheScreen();
  });
});

describe('the length', () => {
  it('stays in auto mode if no manual length is entered', async () => {
    await renderEditor();

    await pressControl('Manual', 'radio');
    await pressControl('Cancel');

    expect(screen.getByRole('radio', { name: 'Auto' })).toBeChecked();
  });

  it('returns to an earlier manual length', async () => {
    await renderEditor({ manualLengthSec: 3600 });

    await pressControl('Manual', 'radio');

    expect(screen.getByRole('button', { name: 'Manual length 1:00:00' })).toBeOnTheScreen();
  });

  it('removes the target', async () => {
    const { readSetList } = await renderEditor({ targetLengthSec: 300 });

    await pressControl('Target 5:00');
    await pressControl('Remove target');

    expect(readSetList().targetLengthSec).toBeNull();
  });
});

describe('the name', () => {
  it('is saved as it is typed', async () => {
    const { readSetList } = await renderEditor();

    await enterText('Set list name', ' Club ten ');

    expect(readSetList().name).toBe('Club ten');
  });

  it('is saved at once when the app enters the background', async () => {
    const { readSetList } = await renderEditor();

    await fireEvent.changeText(screen.getByLabelText('Set list name'), 'Club ten');
    await emitAppState('background');
    await advanceTime(0);

    expect(readSetList().name).toBe('Club ten');
  });

  it.each([
    ['A name is required.', ' '],
    ['Shorten this to 120 characters or fewer.', 'x'.repeat(121)],
  ])('is refused with "%s"', async (message, text) => {
    const { readSetList } = await renderEditor();

    await enterText('Set list name', text);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(readSetList().name).toBe('Tight five');
  });

  it('is unchanged after being erased one character at a time', async () => {
    const { readSetList } = await renderEditor();

    await enterText('Set list name', 'T');
    await enterText('Set list name', '');

    expect(readSetList().name).toBe('Tight five');
  });

  it('is displayed again when its empty input loses focus', async () => {
    await renderEditor();
    await enterText('Set list name', '');

    await fireEvent(screen.getByLabelText('Set list name'), 'blur');

    expect(screen.getByLabelText('Set list name')).toHaveDisplayValue('Tight five');
  });

  it('is not discarded without confirmation', async () => {
    await renderEditor();
    await enterText('Set list name', 'x'.repeat(121));

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Set list name')).toHaveDisplayValue('x'.repeat(121));
  });

  it('can be discarded on leaving', async () => {
    await renderEditor();
    await enterText('Set list name', 'x'.repeat(121));

    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.queryByLabelText('Set list name')).not.toBeOnTheScreen();
  });
});

it.each([
  ['Delete', expect.any(String)],
  ['Cancel', null],
])('applies %s in the deletion dialog', async (buttonLabel, expectedDeletedAt) => {
  const { readSetList } = await renderEditor();
  await pressControl('More actions');
  await pressControl('Delete set list');

  await pressControl(buttonLabel);

  expect(readSetList().deletedAt).toEqual(expectedDeletedAt);
});

it.each([
  [1, 1],
  [2, 0],
])('at font scale %i, displays %i headings for the set pane', async (fontScale, expectedCount) => {
  setWindowSize(1194, 834, fontScale);

  await renderEditor();

  expect(screen.queryAllByRole('heading', { name: 'Set' })).toHaveLength(expectedCount);
});

it('explains a link to a missing set list', async () => {
  await renderApp(await createTestContext(), '/set-lists/unknown');

  expect(screen.getByText('This set list isn’t here')).toBeOnTheScreen();
});
