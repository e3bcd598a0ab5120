import type { ShowInput } from '@setlight/schema';
import { createJokesWithTitles } from '@test/builders';
import { performAccessibilityAction } from '@test/device-events';
import { createTestContext, enterText, pressControl, renderApp } from '@test/render-app';
import { buildShowInput, createShowWithJokes, FUTURE_TIMESTAMP } from '@test/show-builders';
import { screen } from '@testing-library/react-native';

import { deleteJoke } from '@/data/jokes/joke-repository';
import { findShow, listShows } from '@/data/shows/show-queries';
import { createShow } from '@/data/shows/show-repository';

async function openShow(overrides: Partial<ShowInput> = {}) {
  const testContext = await createTestContext();
  const { setList } = createShowWithJokes(testContext.database, ['Airport bit', 'Gym'], overrides);
  createJokesWithTitles(testContext.database, ['Camping']);
  await renderApp(testContext, '/shows');
  await pressControl(/^Laugh Cellar/);
  return { database: testContext.database, setList };
}

function listJokeTitles() {
  return screen.getAllByText(/^(Airport bit|Gym|Camping|Riff)$/).map((text) => text.props.children);
}

it('opens a joke of the show', async () => {
  await openShow();

  await pressControl('Airport bit');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Airport bit');
});

it('marks a deleted joke', async () => {
  const testContext = await createTestContext();
  const { show, jokeIds } = createShowWithJokes(testContext.database, ['Airport bit']);
  deleteJoke(testContext.database, jokeIds[0]);

  await renderApp(testContext, `/shows/${show.id}`);

  expect(screen.getByRole('button', { name: 'Airport bit, Deleted' })).toBeOnTheScreen();
});

describe('the jokes of a past show', () => {
  it('rates a joke with one press', async () => {
    await openShow();

    await pressControl('Killed, Gym', 'checkbox');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Killed, Gym');
  });

  it('clears a rating with a second press', async () => {
    await openShow();
    await pressControl('Killed, Gym', 'checkbox');

    await pressControl('Killed, Gym', 'checkbox');

    expect(screen.queryByRole('checkbox', { checked: true })).not.toBeOnTheScreen();
  });

  it('removes a joke', async () => {
    await openShow();

    await performAccessibilityAction('Airport bit', 'remove');

    expect(listJokeTitles()).toEqual(['Gym']);
  });

  it('undoes a removal', async () => {
    await openShow();
    await pressControl('Options for Airport bit');
    await pressControl('Remove from show');

    await pressControl('Undo');

    expect(listJokeTitles()).toEqual(['Airport bit', 'Gym']);
  });

  it('adds a joke that was found by search', async () => {
    await openShow();
    await pressControl('Add a bit');
    await enterText('Search, or name a new bit', 'camp');

    await pressControl(/./, 'checkbox');
    await pressControl('Done');

    expect(listJokeTitles()).toEqual(['Airport bit', 'Gym', 'Camping']);
  });

  it('adds a new joke if the search has no match', async () => {
    await openShow();
    await pressControl('Add a bit');
    await enterText('Search, or name a new bit', 'Riff');

    await pressControl('Add as a new bit');
    await pressControl('Done');

    expect(listJokeTitles()).toEqual(['Airport bit', 'Gym', 'Riff']);
  });

  it('reorders the jokes', async () => {
    await openShow();
    await pressControl('Reorder');

    await performAccessibilityAction('Reorder Gym', 'moveUp');

    expect(listJokeTitles()).toEqual(['Gym', 'Airport bit']);
  });

  it('opens the set list that they are saved as', async () => {
    await openShow();

    await pressControl('Save as set list');

    expect(screen.getByDisplayValue('Laugh Cellar, Mar 14, 2025')).toBeOnTheScreen();
  });
});

describe('an upcoming show', () => {
  it('marks a joke that was performed at its venue', async () => {
    const testContext = await createTestContext();
    const { setList } = createShowWithJokes(testContext.database, ['Gym'], { venueName: 'laugh cellar ' });
    const show = createShow(
      testContext.database,
      buildShowInput({ setListId: setList.id, performedAt: FUTURE_TIMESTAMP }),
    );

    await renderApp(testContext, `/shows/${show.id}`);

    expect(await screen.findByRole('button', { name: /^Gym, 1:00, Told here .+ ago$/ })).toBeOnTheScreen();
  });

  it('offers no ratings', async () => {
    await openShow({ performedAt: FUTURE_TIMESTAMP });

    expect(screen.queryAllByRole('checkbox')).toEqual([]);
  });
});

it('displays the notes after they are saved', async () => {
  await openShow();
  await pressControl('Notes');

  await enterText('Notes', 'Full room');
  await pressControl('Save');

  expect(screen.getByText('Full room')).toBeOnTheScreen();
});

describe('after a duration is entered', () => {
  beforeEach(async () => {
    await openShow();
    await pressControl('More');
    await pressControl('Edit time on stage');
    await pressControl('Type instead');
    await enterText('Minutes', '7');
    await pressControl('Done');
  });

  it('displays it', () => {
    expect(screen.getByText('7:00')).toBeOnTheScreen();
  });

  it('removes it after a confirmation', async () => {
    await pressControl('More');
    await pressControl('Edit time on stage');
    await pressControl('Remove time');

    await pressControl('Remove');

    expect(screen.queryByText('7:00')).not.toBeOnTheScreen();
  });
});

it('expands long notes', async () => {
  await openShow({ notes: `${'Full room. '.repeat(40)}Last line` });

  await pressControl('Read more');

  expect(screen.getByText(/Last line$/)).toBeOnTheScreen();
});

it('starts "Same again" from the venue and set list, without the notes', async () => {
  const { database, setList } = await openShow({ notes: 'Full room' });

  await pressControl('Same again');
  await pressControl('Save');

  expect(listShows(database).map(({ id }) => findShow(database, id))).toMatchObject([
    { venueName: 'Laugh Cellar', setListId: setList.id, notes: '' },
    { notes: 'Full room' },
  ]);
});

it('returns to the list after deleting the show', async () => {
  await openShow();
  await pressControl('More');
  await pressControl('Delete show');

  await pressControl('Delete');

  expect(screen.getByText('Log your first show.')).toBeOnTheScreen();
});

it('keeps the show if deleting is cancelled', async () => {
  const { database } = await openShow();
  await pressControl('More');
  await pressControl('Delete show');

  await pressControl('Cancel');

  expect(listShows(database)).toHaveLength(1);
});

it.each(['/shows/unknown', '/shows/unknown/edit'])('reports a missing show at %s', async (url) => {
  await renderApp(await createTestContext(), url);

  expect(screen.getByRole('heading', { name: 'This show isn’t here' })).toBeOnTheScreen();
});
