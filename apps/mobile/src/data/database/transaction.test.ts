import { buildJokeInput } from '@test/builders';
import { createTestDatabase } from '@test/test-database';

import { listJokes } from '@/data/jokes/joke-queries';
import { createJoke } from '@/data/jokes/joke-repository';

import { writeDeviceState } from './device-state';
import { getChangeCount, runTransaction, runWrite, subscribeToChanges } from './transaction';

function createTwoJokes(database) {
  runWrite(database, () => {
    createJoke(database, buildJokeInput());
    createJoke(database, buildJokeInput());
  });
}

function failAfterWrite(database) {
  runWrite(database, () => {
    createJoke(database, buildJokeInput());
    throw new Error('SQLITE_FULL');
  });
}

it('counts nested writes as one change', async () => {
  const database = await createTestDatabase();

  createTwoJokes(database);

  expect(getChangeCount(database)).toBe(1);
});

it('notifies a listener once for each commit', async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  subscribeToChanges(database, listener);

  createTwoJokes(database);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('rolls back a write that throws', async () => {
  const database = await createTestDatabase();

  expect(() => failAfterWrite(database)).toThrow('SQLITE_FULL');

  expect(listJokes(database)).toEqual([]);
  expect(getChangeCount(database)).toBe(0);
});

it('does not count device state as a change', async () => {
  const database = await createTestDatabase();

  runTransaction(database, () => writeDeviceState(database, 'draft', { title: 'Airport bit' }));

  expect(getChangeCount(database)).toBe(0);
});

it('rejects an asynchronous operation', async () => {
  const database = await createTestDatabase();

  expect(() => runWrite(database, async () => createJoke(database, buildJokeInput()))).toThrow(TypeError);

  expect(listJokes(database)).toEqual([]);
});
