import { buildJokeInput, createSetListWithJokes } from '@test/builders';
import { setWindowSize } from '@test/device-events';
import { createTestContext, enterText, pressControl, renderApp } from '@test/render-app';
import { buildShowInput } from '@test/show-builders';
import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import range from 'lodash/range';

import { createJoke } from '@/data/jokes/joke-repository';
import { createShow } from '@/data/shows/show-repository';

const JOKE_INPUTS = [
  { title: 'Airport', durationSec: 120 },
  { title: 'Banking', durationSec: 60 },
  { title: 'Camping', durationSec: 121, topics: ['Travel'] },
  { title: 'Dentist', durationSec: 120 },
  { title: 'Elevator', durationSec: 30, topics: ['Travel'] },
  { title: 'Ferry', durationSec: 0, topics: ['Travel'] },
];

/** The set is Airport and Banking, 2:00 under its target. Each venue had Banking and Camping nine days ago. */
async function renderEditor({ windowWidth = 1194, venueNames = ['Laugh Cellar'] } = {}) {
  setWindowSize(windowWidth, 834);
  const testContext = await createTestContext();
  const { database } = testContext;
  const jokeIds = JOKE_INPUTS.map((input) => createJoke(database, buildJokeInput(input)).id);
  const performedSetList = createSetListWithJokes(database, jokeIds.slice(1, 3));
  const performedAt = dayjs().subtract(9, 'day').toISOString();
  for (const venueName of venueNames) {
    createShow(database, buildShowInput({ venueName, performedAt, setListId: performedSetList.id }));
  }
  const { id } = createSetListWithJokes(database, jokeIds.slice(0, 2), { targetLengthSec: 300 });
  await renderApp(testContext, `/set-lists/${id}`);
}

function getAvailableTitles() {
  return screen
    .queryAllByLabelText(/^Add \w+,/)
    .map((row) => /^Add (\w+)/.exec(row.props.accessibilityLabel)![1])
    .sort();
}

async function selectMenuItem(label: string) {
  await pressControl('More actions');
  await pressControl(label);
}

async function selectFilter(label: string, role: string) {
  await pressControl('Filter bits');
  await pressControl(label, role);
  await pressControl('Done');
}

describe('the venue check', () => {
  it('marks the performed jokes in both panes', async () => {
    await renderEditor();

    await selectMenuItem('Check against a venue');
    await pressControl('Laugh Cellar');

    expect(screen.getByLabelText(/^2\. Banking/)).toHaveTextContent(/Told here 9 days ago/);
    expect(screen.getByLabelText(/^Add Camping/)).toHaveTextContent(/Told here 9 days ago/);
    expect(screen.getAllByLabelText(/Told here/)).toHaveLength(2);
  });

  it('counts a performed joke that is added to the set', async () => {
    await renderEditor();
    await selectMenuItem('Check against a venue');
    await pressControl('Laugh Cellar');

    await pressControl(/^Add Camping/);

    expect(screen.getByText('2 told at Laugh Cellar')).toBeOnTheScreen();
  });

  it('removes the markers when it is stopped', async () => {
    await renderEditor();
    await selectMenuItem('Check against a venue');
    await pressControl('Laugh Cellar');

    await pressControl('1 told at Laugh Cellar');
    await pressControl('Stop checking');

    expect(screen.queryByText(/Told here/)).not.toBeOnTheScreen();
  });

  it('does not offer the unnamed venue', async () => {
    await renderEditor({ venueNames: ['Unnamed venue'] });

    await selectMenuItem('Check against a venue');

    expect(screen.getByText(/^No venues yet/)).toBeOnTheScreen();
  });

  it('searches a long list of venues', async () => {
    await renderEditor({ venueNames: range(12).map((index) => `Club ${index}`) });
    await selectMenuItem('Check against a venue');

    await enterText('Search venues', '9');

    expect(screen.getByLabelText(/^Club/)).toHaveAccessibleName('Club 9');
  });
});

describe('the remaining time filter', () => {
  it('keeps the timed jokes that fit', async () => {
    await renderEditor();

    await selectFilter('Fits in 2:00', 'radio');

    expect(getAvailableTitles()).toEqual(['Dentist', 'Elevator']);
  });

  it.each([
    ['Elevator', 'Nothing fits in 1:30'],
    ['Dentist', 'No time left'],
  ])('after %s is added, says "%s"', async (title, expected) => {
    await renderEditor();
    await selectFilter('Fits in 2:00', 'radio');

    await pressControl(new RegExp(`^Add ${title}`));

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('ends when the target is removed', async () => {
    await renderEditor();
    await selectFilter('Fits in 2:00', 'radio');

    await pressControl('Target 5:00');
    await pressControl('Remove target');

    expect(getAvailableTitles()).toEqual(['Camping', 'Dentist', 'Elevator', 'Ferry']);
  });
});

it('keeps a topic filter after a change of pane', async () => {
  await renderEditor({ windowWidth: 393 });
  await pressControl('Available 4', 'radio');
  await selectFilter('Travel', 'button');

  await pressControl('Set 2', 'radio');
  await pressControl('Available 4', 'radio');

  expect(getAvailableTitles()).toEqual(['Camping', 'Elevator', 'Ferry']);
});

it('removes one of two filters', async () => {
  await renderEditor();
  await selectFilter('Travel', 'button');
  await selectFilter('Fits in 2:00', 'radio');

  await pressControl('Stop filtering by Travel');

  expect(getAvailableTitles()).toEqual(['Dentist', 'Elevator']);
});

it('opens a duplicate for editing', async () => {
  await renderEditor();

  await selectMenuItem('Duplicate');

  expect(screen.getByLabelText('Set list name')).toHaveDisplayValue('Tight five copy');
});
