import { buildJokeInput } from '@test/builders';
import { performAccessibilityAction, pressAndroidBackButton } from '@test/device-events';
import { advanceTime, createTestContext, enterText, pressControl, relaunchApp, renderApp } from '@test/render-app';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { listJokes } from '@/data/jokes/joke-queries';
import { createJoke } from '@/data/jokes/joke-repository';

async function renderLibrary() {
  const testContext = await createTestContext();
  const { database } = testContext;
  createJoke(database, buildJokeInput({ title: 'Camping', status: 'solid', topics: ['Travel'] }));
  createJoke(database, buildJokeInput({ title: 'Banking', status: 'working' }));
  createJoke(database, buildJokeInput({ title: 'Airport', status: 'solid', durationSec: 150, notes: 'TSA\nYogurt' }));
  await renderApp(testContext);
  return testContext;
}

function getListedTitles() {
  return screen.queryAllByText(/^(Airport|Banking|Camping)$/).map((element) => element.props.children);
}

it('starts with the empty state', async () => {
  await renderApp(await createTestContext());

  expect(screen.getByText('No bits yet. Add your first joke.')).toBeOnTheScreen();
});

it('links the empty state to the import screen', async () => {
  const app = await renderApp(await createTestContext());

  await pressControl('Import from your notes');

  expect(app.getPathname()).toBe('/import');
});

it.each([
  ['Airport, Solid, 2:30', 'Airport2:30TSASolid'],
  ['Banking, Working, 1:00', 'Banking1:00No notesWorking'],
])('summarizes a joke in the row %j', async (name, expectedText) => {
  await renderLibrary();

  expect(screen.getByRole('button', { name })).toHaveTextContent(expectedText);
});

it('opens a joke from its row', async () => {
  await renderLibrary();

  await pressControl(/^Airport/);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Airport');
});

it('opens one editor for a double tap on the add button', async () => {
  await renderLibrary();
  const addButton = screen.getByRole('button', { name: 'New joke' });

  await fireEvent.press(addButton);
  await fireEvent.press(addButton);
  await advanceTime(500);

  expect(screen.getAllByLabelText('Title', { includeHiddenElements: true })).toHaveLength(1);
});

it('filters by status', async () => {
  await renderLibrary();

  await pressControl('Solid 2', 'radio');

  expect(getListedTitles()).toEqual(['Airport', 'Camping']);
});

it.each([
  [199, ['Airport', 'Banking', 'Camping']],
  [200, ['Airport']],
])('%i ms after typing stops, lists %j', async (elapsedMs, expectedTitles) => {
  await renderLibrary();

  await fireEvent.changeText(screen.getByLabelText('Search bits'), 'tsa');
  await advanceTime(elapsedMs);

  expect(getListedTitles()).toEqual(expectedTitles);
});

it.each(['Show all bits', 'Clear search'])('ends a search with no results on "%s"', async (buttonName) => {
  await renderLibrary();
  await enterText('Search bits', 'zebra');

  await pressControl(buttonName);

  expect(getListedTitles()).toEqual(['Airport', 'Banking', 'Camping']);
});

it('lists a new joke that the previous filter would hide', async () => {
  await renderLibrary();
  await pressControl('Solid 2', 'radio');
  await pressControl('New joke');
  await enterText('Title', 'Dentist');

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Dentist, Working, 0:00' })).toBeOnTheScreen();
});

it('reorders a filtered list by a screen-reader action', async () => {
  const { database } = await renderLibrary();
  await pressControl('Solid 2', 'radio');
  await pressControl('Reorder');

  await performAccessibilityAction('Reorder Camping', 'moveUp');

  expect(listJokes(database).map((joke) => joke.title)).toEqual(['Camping', 'Airport', 'Banking']);
});

if (Platform.OS === 'android') {
  it('ends the reorder mode on the Back button', async () => {
    await renderLibrary();
    await pressControl('Reorder');

    await pressAndroidBackButton();

    expect(screen.getByRole('button', { name: 'Reorder' })).toBeOnTheScreen();
  });
}

describe('sorting and filtering', () => {
  async function renderWithListOption(optionName: string) {
    const testContext = await renderLibrary();
    await pressControl('Sort and filter');
    await pressControl(optionName);
    await pressControl('Done');
    return testContext;
  }

  it('filters by topic', async () => {
    await renderWithListOption('Travel');

    expect(getListedTitles()).toEqual(['Camping']);
  });

  it('keeps the sort order after a relaunch', async () => {
    const testContext = await renderWithListOption('Length');

    await relaunchApp(testContext);

    expect(screen.getByRole('button', { name: 'Stop sorting by length' })).toBeOnTheScreen();
  });

  it('displays the last performance while sorted by it', async () => {
    await renderWithListOption('Longest unperformed');

    expect(screen.getByRole('button', { name: /^Airport/ })).toHaveTextContent(/Never performed/);
  });

  it('returns to the unchanged manual order for reordering', async () => {
    await renderWithListOption('Length');

    await pressControl('Reorder');

    expect(getListedTitles()).toEqual(['Airport', 'Banking', 'Camping']);
  });
});

describe('selecting', () => {
  async function renderWithAirportSelected() {
    const testContext = await renderLibrary();
    await fireEvent(screen.getByRole('button', { name: /^Airport/ }), 'longPress');
    return testContext;
  }

  it('disables the actions until a joke is selected', async () => {
    await renderLibrary();
    await pressControl('Sort and filter');

    await pressControl('Select bits');

    expect(screen.getByRole('button', { name: 'Delete selected bits' })).toBeDisabled();
  });

  it('sets the status of all jokes', async () => {
    await renderWithAirportSelected();
    await pressControl('1 selected, Select all');
    await pressControl('Set status');

    await pressControl('Working');

    expect(screen.getByRole('radio', { name: 'Working 3' })).toBeOnTheScreen();
  });

  it('adds a topic to the selected jokes', async () => {
    const { database } = await renderWithAirportSelected();
    await pressControl('Add a topic');

    await pressControl('Travel');

    expect(listJokes(database, { topic: 'Travel' })).toMatchObject([{ title: 'Airport' }, { title: 'Camping' }]);
  });

  it('deletes the selected jokes', async () => {
    await renderWithAirportSelected();
    await pressControl(/^Camping/, 'checkbox');
    await pressControl('Delete selected bits');

    await pressControl('Delete');

    expect(getListedTitles()).toEqual(['Banking']);
  });

  it('does not delete a selected joke that the filter hides', async () => {
    const { database } = await renderWithAirportSelected();
    await pressControl(/^Banking/, 'checkbox');
    await pressControl('Working 1', 'radio');
    await pressControl('Delete selected bits');

    await pressControl('Delete');

    expect(listJokes(database)).toMatchObject([{ title: 'Airport' }, { title: 'Camping' }]);
  });
});
