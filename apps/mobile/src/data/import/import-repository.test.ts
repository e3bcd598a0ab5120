import { buildJokeInput, createJokesWithTitles, createSetListWithJokes } from '@test/builders';
import { buildShowInput } from '@test/show-builders';
import { createTestDatabase } from '@test/test-database';

import type { Database } from '@/data/database/database';
import { setListItems } from '@/data/database/tables';
import { findJoke, listJokes } from '@/data/jokes/joke-queries';
import { updateJoke } from '@/data/jokes/joke-repository';
import { createShow } from '@/data/shows/show-repository';

import { findLastImport, importJokes, undoLastImport } from './import-repository';

function listTitles(database: Database) {
  return listJokes(database).map((joke) => joke.title);
}

async function createImportedLibrary() {
  const database = await createTestDatabase();
  const [existingId] = createJokesWithTitles(database, ['Existing']);
  importJokes(database, [buildJokeInput({ title: 'First' }), buildJokeInput({ title: 'Second' })]);
  return { database, existingId, secondId: listJokes(database)[1].id };
}

it('inserts the jokes first, in source order', async () => {
  const { database } = await createImportedLibrary();

  expect(listTitles(database)).toEqual(['First', 'Second', 'Existing']);
});

it('inserts nothing if a late row fails', async () => {
  const { database, existingId } = await createImportedLibrary();
  const ids = [...Array.from({ length: 600 }, () => database.createUuid()), existingId];
  const inputs = ids.map(() => buildJokeInput());

  expect(() => importJokes({ ...database, createUuid: () => ids.shift()! }, inputs)).toThrow();
  expect(listTitles(database)).toEqual(['First', 'Second', 'Existing']);
});

describe('undoLastImport', () => {
  it('removes only the last import', async () => {
    const { database } = await createImportedLibrary();
    importJokes(database, [buildJokeInput({ title: 'Third' })]);

    undoLastImport(database);

    expect(listTitles(database)).toEqual(['First', 'Second', 'Existing']);
  });

  it('renumbers the remaining jokes', async () => {
    const { database, existingId } = await createImportedLibrary();

    undoLastImport(database);

    expect(findJoke(database, existingId)?.sortIndex).toBe(0);
  });

  it('keeps a joke that was edited', async () => {
    const { database, secondId } = await createImportedLibrary();
    updateJoke(database, secondId, buildJokeInput({ title: 'Rewritten' }));

    undoLastImport(database);

    expect(listTitles(database)).toEqual(['Rewritten', 'Existing']);
  });

  it('keeps a joke that is in a set list', async () => {
    const { database, secondId } = await createImportedLibrary();
    createSetListWithJokes(database, [secondId]);

    expect(undoLastImport(database)).toMatchObject({ removableCount: 1, retainedCount: 1 });
    expect(listTitles(database)).toEqual(['Second', 'Existing']);
  });

  it('keeps a joke that was performed', async () => {
    const { database, secondId } = await createImportedLibrary();
    createShow(database, buildShowInput({ setListId: createSetListWithJokes(database, [secondId]).id }));
    database.orm.delete(setListItems).run();

    undoLastImport(database);

    expect(listTitles(database)).toEqual(['Second', 'Existing']);
  });

  it('leaves no import to undo', async () => {
    const { database } = await createImportedLibrary();

    undoLastImport(database);

    expect(findLastImport(database)).toBeNull();
  });
});
