import { buildJokeInput } from '@test/builders';
import { createShowWithJokes } from '@test/show-builders';
import { createTestDatabase } from '@test/test-database';

import { jokes } from '@/data/database/tables';
import { deleteJoke, updateJoke } from '@/data/jokes/joke-repository';

import { listPerformedJokes } from './performed-joke-queries';

it('gives a renamed joke its new title', async () => {
  const database = await createTestDatabase();
  const { show, jokeIds } = createShowWithJokes(database, ['A']);

  updateJoke(database, jokeIds[0], buildJokeInput({ title: 'Renamed', durationSec: 90 }));

  expect(listPerformedJokes(database, show.id)).toMatchObject([{ title: 'Renamed', jokeDurationSec: 90 }]);
});

it('lists a deleted joke without a duration', async () => {
  const database = await createTestDatabase();
  const { show, jokeIds } = createShowWithJokes(database, ['A']);

  deleteJoke(database, jokeIds[0]);

  expect(listPerformedJokes(database, show.id)).toMatchObject([{ title: 'A', jokeDurationSec: null }]);
});

it('gives a purged joke its stored title', async () => {
  const database = await createTestDatabase();
  const { show } = createShowWithJokes(database, ['A']);

  database.orm.delete(jokes).run();

  expect(listPerformedJokes(database, show.id)).toMatchObject([{ title: 'A', jokeDurationSec: null }]);
});
