import { createJokesWithTitles } from '@test/builders';
import { createTestDatabase } from '@test/test-database';

import { readRows } from './read-rows';
import { jokes } from './tables';

it.each(['🎤 Café', '"quoted" \\ text', 'NUL\0byte', '007', 'null', '[1]'])(
  'reads the text %j unchanged',
  async (title) => {
    const database = await createTestDatabase();
    createJokesWithTitles(database, [title]);

    expect(readRows(database, database.orm.select({ title: jokes.title }).from(jokes))).toEqual([{ title }]);
  },
);

it('returns the selected fields in the order of the query', async () => {
  const database = await createTestDatabase();
  createJokesWithTitles(database, ['B', 'C', 'A']);
  const fields = { name: jokes.title, index: jokes.sortIndex, deletedAt: jokes.deletedAt };

  expect(readRows(database, database.orm.select(fields).from(jokes).orderBy(jokes.title))).toEqual([
    { name: 'A', index: 2, deletedAt: null },
    { name: 'B', index: 0, deletedAt: null },
    { name: 'C', index: 1, deletedAt: null },
  ]);
});

it('returns no rows for an empty result', async () => {
  const database = await createTestDatabase();

  expect(readRows(database, database.orm.select().from(jokes))).toEqual([]);
});
