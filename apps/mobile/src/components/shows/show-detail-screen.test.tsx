import type { ShowInput } from '@setlight/schema';
import { createTestContext, enterText, pressControl, renderApp } from '@test/render-app';
import { createShowWithJokes } from '@test/show-builders';
import { screen } from '@testing-library/react-native';

import { deleteJoke } from '@/data/jokes/joke-repository';
import { findShow, listShows } from '@/data/shows/show-queries';

async function openShow(overrides: Partial<ShowInput> = {}) {
  const testContext = await createTestContext();
  const { setList } = createShowWithJokes(testContext.database, ['Airport bit'], overrides);
  await renderApp(testContext, '/shows');
  await pressControl(/^Laugh Cellar/);
  return { database: testContext.database, setList };
}

it('opens a joke of the show', async () => {
  await openShow();

  await pressControl('Airport bit');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Airport bit');
});

it('lists a deleted joke without a link', async () => {
  const testContext = await createTestContext();
  const { show, jokeIds } = createShowWithJokes(testContext.database, ['Airport bit']);
  deleteJoke(testContext.database, jokeIds[0]);

  await renderApp(testContext, `/shows/${show.id}`);

  expect(screen.getByText('Airport bit')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Airport bit' })).not.toBeOnTheScreen();
});

it('displays the notes after they are saved', async () => {
  await openShow();
  await pressControl('Notes');

  await enterText('Notes', 'Full room');
  await pressControl('Save');

  expect(screen.getByText('Full room')).toBeOnTheScreen();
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

it.each(['/shows/unknown', '/shows/unknown/edit'])('says that there is no show at %s', async (url) => {
  await renderApp(await createTestContext(), url);

  expect(screen.getByRole('heading', { name: 'This show isn’t here' })).toBeOnTheScreen();
});
