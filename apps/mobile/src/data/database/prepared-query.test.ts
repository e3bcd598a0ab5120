import { createTestDatabase } from '@test/test-database';

import { definePreparedQuery } from './prepared-query';
import { jokes, shows } from './tables';

it.each([
  ['an equal variant', [jokes, ['status']], 1],
  ['another table', [shows, ['status']], 2],
  ['another list of names', [jokes, ['topicKey']], 2],
])('counts the preparations after a call with %s', async (_description, variant, expectedCount) => {
  const database = await createTestDatabase();
  const prepare = jest.fn(() => ({}));
  const getQuery = definePreparedQuery(prepare);

  getQuery(database, jokes, ['status']);
  getQuery(database, ...variant);

  expect(prepare).toHaveBeenCalledTimes(expectedCount);
});

it('prepares the query again for another database', async () => {
  const prepare = jest.fn(() => ({}));
  const getQuery = definePreparedQuery(prepare);

  getQuery(await createTestDatabase());
  getQuery(await createTestDatabase());

  expect(prepare).toHaveBeenCalledTimes(2);
});
