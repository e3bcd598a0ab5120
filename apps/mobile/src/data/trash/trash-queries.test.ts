import { createShowWithJokes } from '@test/show-builders';
import { createTestDatabase } from '@test/test-database';

import { deleteJoke } from '@/data/jokes/joke-repository';
import { deleteSetList } from '@/data/set-lists/set-list-repository';
import { deleteShow } from '@/data/shows/show-repository';

import { listTrashItems } from './trash-queries';

afterEach(() => jest.useRealTimers());

it('lists only the deleted records, most recently deleted first', async () => {
  const database = await createTestDatabase();
  const { show, setList, jokeIds } = createShowWithJokes(database, ['A', 'B', 'C']);
  createShowWithJokes(database, ['D']);

  jest.useFakeTimers();
  deleteSetList(database, setList.id);
  jest.advanceTimersByTime(1000);
  deleteJoke(database, jokeIds[0]);
  jest.advanceTimersByTime(1000);
  deleteShow(database, show.id);

  expect(listTrashItems(database)).toMatchObject([
    { recordType: 'show', title: 'Laugh Cellar' },
    { recordType: 'joke', title: 'A' },
    { recordType: 'setList', title: 'Tight five', jokeCount: 2 },
  ]);
});
