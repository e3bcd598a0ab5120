import { buildJokeInput } from '@test/builders';
import { createTestDatabase } from '@test/test-database';
import times from 'lodash/times';

import type { Database } from '@/data/database/database';

import { findJoke } from './joke-queries';
import { createJoke } from './joke-repository';
import { addTopicToJokes } from './topic-repository';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function createJokeWithTopics(topics: string[]) {
  return createJoke(database, buildJokeInput({ topics }));
}

it('appends a topic to the given jokes only', () => {
  const jokeIds = [[], ['Work', 'Clean'], []].map((topics) => createJokeWithTopics(topics).id);

  addTopicToJokes(database, { jokeIds: jokeIds.slice(0, 2), topic: 'Travel' });

  expect(jokeIds.map((id) => findJoke(database, id).topics)).toEqual([['Travel'], ['Work', 'Clean', 'Travel'], []]);
});

it('advances updatedAt of a joke that gains the topic', () => {
  const joke = createJokeWithTopics([]);

  addTopicToJokes(database, { jokeIds: [joke.id], topic: 'Travel' });

  expect(Date.parse(findJoke(database, joke.id).updatedAt)).toBeGreaterThan(Date.parse(joke.updatedAt));
});

it.each([
  ['the topic in another case', ['CAFÉ']],
  ['20 topics', times(20, String)],
])('does not change a joke that has %s', (_description, topics) => {
  const joke = createJokeWithTopics(topics);

  addTopicToJokes(database, { jokeIds: [joke.id], topic: 'Café' });

  expect(findJoke(database, joke.id)).toEqual(joke);
});

it('counts the jokes that were at the topic limit', () => {
  const jokeIds = [times(20, String), times(19, String), ['Travel']].map((topics) => createJokeWithTopics(topics).id);

  expect(addTopicToJokes(database, { jokeIds, topic: 'Travel' })).toEqual({ skippedCount: 1 });
});
