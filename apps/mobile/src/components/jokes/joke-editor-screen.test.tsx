import { buildJokeInput, createJokesWithTitles, createSetListWithJokes } from '@test/builders';
import { createShowWithResults } from '@test/joke-history-builders';
import { advanceTime, createTestContext, enterText, pressControl, renderApp } from '@test/render-app';
import { RECORDING } from '@test/show-builders';
import { rejectWrites } from '@test/test-database';
import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { findJoke, listJokes } from '@/data/jokes/joke-queries';
import { createJoke } from '@/data/jokes/joke-repository';
import { attachRecording } from '@/data/shows/recording-repository';

async function renderNewJoke() {
  const testContext = await createTestContext();
  await renderApp(testContext, '/jokes/new');
  return testContext;
}

async function renderSavedJoke(setListCount = 0) {
  const testContext = await createTestContext();
  const { database } = testContext;
  const { id } = createJoke(database, buildJokeInput({ topics: ['Travel'] }));
  times(setListCount, () => createSetListWithJokes(database, [id]));
  await renderApp(testContext, `/jokes/${id}`);
  return { database, id };
}

describe('saving', () => {
  it('focuses the title of a new joke', async () => {
    await renderNewJoke();

    expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
  });

  it('lists an untitled joke under the first line of its notes', async () => {
    await renderNewJoke();
    await enterText('Notes', 'TSA took my yogurt\nIt is a liquid');

    await pressControl('Save');

    expect(screen.getByRole('button', { name: 'TSA took my yogurt, Working, 0:00' })).toBeOnTheScreen();
  });

  it('requires a title if the notes are empty too', async () => {
    await renderNewJoke();

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('A title is required.');
  });

  it('stops requiring a title once there are notes', async () => {
    await renderNewJoke();
    await pressControl('Save');

    await enterText('Notes', 'TSA');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('creates one joke for a double tap on Save', async () => {
    const { database } = await renderNewJoke();
    await enterText('Title', 'Camping');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await advanceTime(500);

    expect(listJokes(database)).toHaveLength(1);
  });

  it('keeps the topics of an edited joke', async () => {
    const { database, id } = await renderSavedJoke();
    await pressControl('Solid', 'radio');

    await pressControl('Save');

    expect(findJoke(database, id)).toMatchObject({ status: 'solid', topics: ['Travel'] });
  });

  it('reports a failed write without losing the text', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    const { database } = await renderNewJoke();
    rejectWrites(database);
    await enterText('Title', 'Camping');

    await pressControl('Save');

    expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Camping');
    warnSpy.mockRestore();
  });

  it.each([
    ['Title', 202, '202 / 200'],
    ['Notes', 20_002, '20,002 / 20,000'],
  ])('flags %s of %i characters without cutting it', async (label, length, expectedCounter) => {
    await renderNewJoke();

    await enterText(label, 'a'.repeat(length));

    expect(screen.getByRole('alert')).toHaveTextContent('Too long by 2 characters.');
    expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
    expect(screen.getByLabelText(label).props.value).toHaveLength(length);
  });
});

describe('typing a duration', () => {
  beforeEach(async () => {
    await renderNewJoke();
    await pressControl('Duration, untimed');
    await pressControl('Type instead');
  });

  it('accepts 99:59', async () => {
    await enterText('Minutes', '99');
    await enterText('Seconds', '59');

    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Duration, 99:59' })).toBeOnTheScreen();
  });

  it('refuses 60 seconds', async () => {
    await enterText('Seconds', '60');

    await pressControl('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 0 to 59.');
  });
});

describe('the stopwatch', () => {
  beforeEach(async () => {
    await renderNewJoke();
    await enterText('Notes', 'TSA took my yogurt');
    await pressControl('Duration, untimed');
    await pressControl('Start the stopwatch');
  });

  it('displays the notes while it runs', () => {
    expect(screen.getByText('TSA took my yogurt')).toBeOnTheScreen();
  });

  it('keeps the time at which it was stopped', async () => {
    await advanceTime(3000);
    await pressControl('Stop');
    await advanceTime(3000);

    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Duration, 0:03' })).toBeOnTheScreen();
  });

  it('counts the time during which timers were suspended', async () => {
    jest.setSystemTime(Date.now() + 150_000);
    await advanceTime(100);

    await pressControl('Done');

    expect(screen.getByRole('button', { name: 'Duration, 2:30' })).toBeOnTheScreen();
  });
});

describe('topics', () => {
  it('saves a typed topic', async () => {
    const { database, id } = await renderSavedJoke();
    await pressControl('Add a topic');
    await enterText('Topic', ' Clean ');

    await pressControl('Add');
    await pressControl('Save');

    expect(findJoke(database, id).topics).toEqual(['Travel', 'Clean']);
  });

  it('suggests the topic of another joke', async () => {
    const testContext = await createTestContext();
    createJoke(testContext.database, buildJokeInput({ topics: ['Travel'] }));
    await renderApp(testContext, '/jokes/new');
    await pressControl('Add a topic');

    await pressControl('Travel');

    expect(screen.getByRole('button', { name: 'Remove topic Travel' })).toBeOnTheScreen();
  });

  it('removes a topic', async () => {
    const { database, id } = await renderSavedJoke();

    await pressControl('Remove topic Travel');
    await pressControl('Save');

    expect(findJoke(database, id).topics).toEqual([]);
  });
});

describe('history', () => {
  async function renderPerformedJoke(venueName = 'Laugh Cellar') {
    const testContext = await createTestContext();
    const { database } = testContext;
    const [jokeId, nextJokeId] = createJokesWithTitles(database, ['Airport bit', 'Camping']);
    const results = [
      { jokeId, startSec: 0, rating: 'high' },
      { jokeId: nextJokeId, startSec: 161 },
    ];
    createShowWithResults(database, results, { venueName: 'Corner Tap', performedAt: '2025-01-10T12:00:00Z' });
    const recordedShow = createShowWithResults(database, results, { venueName });
    attachRecording(database, recordedShow.id, RECORDING);
    const app = await renderApp(testContext, `/jokes/${jokeId}`);
    return { app, database, jokeId, recordedShow };
  }

  it('is hidden for a joke that was never performed', async () => {
    await renderSavedJoke();

    expect(screen.queryByText('On stage')).toBeNull();
  });

  it.each([
    ['Laugh Cellar', 'Killed the last 2 times · last at Laugh Cellar'],
    ['Unnamed venue', 'Killed the last 2 times · last on Mar 14, 2025'],
  ])('summarizes a latest show at %s', async (venueName, expectedText) => {
    await renderPerformedJoke(venueName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('adopts the median duration', async () => {
    const { database, jokeId } = await renderPerformedJoke();

    await pressControl('Use this time');
    await pressControl('Save');

    expect(findJoke(database, jokeId).durationSec).toBe(161);
  });

  it('links the only recorded show to playback from the joke', async () => {
    const { app, jokeId, recordedShow } = await renderPerformedJoke();
    await pressControl('On stage, 2 shows');

    await pressControl(/^Play this bit/);

    expect(app.getPathnameWithParams()).toBe(`/shows/${recordedShow.id}?playJokeId=${jokeId}`);
  });
});

describe('deleting', () => {
  it.each([
    [0, /^It goes to Trash\./],
    [2, /taken out of 2 set lists\. .* won’t return it to any set\.$/],
  ])('warns that %i set lists contain the joke', async (setListCount, expectedMessage) => {
    await renderSavedJoke(setListCount);

    await pressControl('Delete joke');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('reports the deletion', async () => {
    await renderSavedJoke();
    await pressControl('Delete joke');

    await pressControl('Delete');

    expect(screen.getByText('Moved the bit to Trash.')).toBeOnTheScreen();
  });

  it('returns to the list without asking about unsaved changes', async () => {
    await renderSavedJoke();
    await enterText('Notes', 'Unsaved');
    await pressControl('Delete joke');

    await pressControl('Delete');

    expect(screen.getByText('No bits yet. Add your first joke.')).toBeOnTheScreen();
  });
});

it('says that an unknown joke is missing', async () => {
  await renderApp(await createTestContext(), '/jokes/unknown');

  expect(screen.getByRole('heading', { name: 'This bit isn’t here' })).toBeOnTheScreen();
});
