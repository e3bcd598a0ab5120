import { createShowWithJokes } from '@test/show-builders';
import { createTestDatabase } from '@test/test-database';

import { deleteJoke } from '@/data/jokes/joke-repository';
import { listSetListItems } from '@/data/set-lists/set-list-queries';

import { listPerformedJokes } from './performed-joke-queries';
import { movePerformedJoke } from './performed-joke-repository';
import { createSetListFromShow } from './show-workflows';

it('creates a set list in the performed order', async () => {
  const database = await createTestDatabase();
  const { show } = createShowWithJokes(database, ['A', 'B']);
  const [firstJoke, secondJoke] = listPerformedJokes(database, show.id);
  movePerformedJoke(database, show.id, { id: secondJoke.id, targetId: firstJoke.id });

  const setList = createSetListFromShow(database, show.id);

  expect(listSetListItems(database, setList.id)).toMatchObject([{ title: 'B' }, { title: 'A' }]);
});

it('omits a deleted joke from the set list', async () => {
  const database = await createTestDatabase();
  const { show, jokeIds } = createShowWithJokes(database, ['A', 'B']);
  deleteJoke(database, jokeIds[0]);

  const setList = createSetListFromShow(database, show.id);

  expect(listSetListItems(database, setList.id)).toMatchObject([{ title: 'B' }]);
});

it('truncates a long venue name to fit the name of the set list', async () => {
  const database = await createTestDatabase();
  const { show } = createShowWithJokes(database, ['A'], { venueName: 'x'.repeat(120) });

  const setList = createSetListFromShow(database, show.id);

  expect(setList.name).toBe(`${'x'.repeat(105)}…, Mar 14, 2025`);
});
