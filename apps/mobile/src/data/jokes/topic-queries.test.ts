import { buildJokeInput } from '@test/builders';
import { createTestDatabase } from '@test/test-database';

import { createJoke, deleteJoke } from './joke-repository';
import { listTopics } from './topic-queries';

it('lists each topic once, the most used first', async () => {
  const database = await createTestDatabase();
  createJoke(database, buildJokeInput({ topics: ['Clean', 'travel'] }));
  createJoke(database, buildJokeInput({ topics: ['Travel'] }));

  expect(listTopics(database)).toEqual([
    { name: 'Travel', jokeCount: 2 },
    { name: 'Clean', jokeCount: 1 },
  ]);
});

it('omits the topics of a deleted joke', async () => {
  const database = await createTestDatabase();
  const { id } = createJoke(database, buildJokeInput({ topics: ['Travel'] }));

  deleteJoke(database, id);

  expect(listTopics(database)).toEqual([]);
});
