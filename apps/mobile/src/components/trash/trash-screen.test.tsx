import { createTestContext, pressControl, renderApp } from '@test/render-app';
import { createShowWithJokes } from '@test/show-builders';
import { rejectWrites } from '@test/test-database';
import { screen } from '@testing-library/react-native';

import { findJoke, listJokes } from '@/data/jokes/joke-queries';
import { deleteJoke } from '@/data/jokes/joke-repository';
import { listSetLists } from '@/data/set-lists/set-list-queries';
import { deleteSetList } from '@/data/set-lists/set-list-repository';
import { listShows } from '@/data/shows/show-queries';
import { deleteShow } from '@/data/shows/show-repository';

/** Trash has the joke Airport, the set list Tight five and a show at Laugh Cellar. */
async function renderTrash() {
  const testContext = await createTestContext();
  const { database } = testContext;
  const { show, setList, jokeIds } = createShowWithJokes(database, ['Airport']);
  deleteJoke(database, jokeIds[0]);
  deleteSetList(database, setList.id);
  deleteShow(database, show.id);
  await renderApp(testContext, '/settings/trash');
  return { database, jokeId: jokeIds[0] };
}

it.each([
  ['Airport', listJokes],
  ['Tight five', listSetLists],
  ['Laugh Cellar', listShows],
])('undeletes %s', async (title, listRecords) => {
  const { database } = await renderTrash();

  await pressControl(`Put back ${title}`);

  expect(screen.queryByText(title)).not.toBeOnTheScreen();
  expect(listRecords(database)).toHaveLength(1);
});

it('purges an item after a confirmation', async () => {
  const { database, jokeId } = await renderTrash();

  await pressControl('Delete forever Airport');
  await pressControl('Delete forever');

  expect(findJoke(database, jokeId)).toBeNull();
  expect(screen.getAllByText('Put back')).toHaveLength(2);
});

it('keeps an item if the confirmation is cancelled', async () => {
  await renderTrash();

  await pressControl('Delete forever Airport');
  await pressControl('Cancel');

  expect(screen.getByText('Airport')).toBeOnTheScreen();
});

it('purges every item after a confirmation', async () => {
  await renderTrash();

  await pressControl('Empty Trash');
  await pressControl('Delete forever');

  expect(screen.getByText('Trash is empty')).toBeOnTheScreen();
});

it('reports a write that fails', async () => {
  const { database } = await renderTrash();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  rejectWrites(database);

  await pressControl('Put back Airport');

  expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
});
