import { createJokesWithTitles, createSetListWithJokes } from '@test/builders';
import { buildShowInput, FUTURE_TIMESTAMP } from '@test/show-builders';
import { createTestDatabase } from '@test/test-database';

import { deleteJoke } from '@/data/jokes/joke-repository';
import { listPerformedJokes } from '@/data/shows/performed-joke-queries';
import { createShow } from '@/data/shows/show-repository';

import { addJokeToSetList, moveSetListItem, removeJokeFromSetList } from './set-list-item-repository';
import { findSetList, listSetListItems } from './set-list-queries';

/** The set is A, B, C. Joke D is available. */
async function createFixture() {
  const database = await createTestDatabase();
  const [idA, idB, idC, idD] = createJokesWithTitles(database, ['A', 'B', 'C', 'D']);
  const setListId = createSetListWithJokes(database, [idA, idB, idC]).id;
  const listPositions = () => listSetListItems(database, setListId).map(({ position, title }) => `${position}${title}`);
  return { database, setListId, idA, idC, idD, listPositions };
}

it.each([
  [undefined, ['0A', '1B', '2C', '3D']],
  [0, ['0D', '1A', '2B', '3C']],
  [2, ['0A', '1B', '2D', '3C']],
  [9, ['0A', '1B', '2C', '3D']],
])('inserts a joke at position %s', async (position, expected) => {
  const { database, setListId, idD, listPositions } = await createFixture();

  addJokeToSetList(database, { setListId, jokeId: idD, position });

  expect(listPositions()).toEqual(expected);
});

it('ignores a joke that is already in the set', async () => {
  const { database, setListId, idC, listPositions } = await createFixture();

  addJokeToSetList(database, { setListId, jokeId: idC, position: 0 });

  expect(listPositions()).toEqual(['0A', '1B', '2C']);
});

it('ignores a deleted joke', async () => {
  const { database, setListId, idD, listPositions } = await createFixture();
  deleteJoke(database, idD);

  addJokeToSetList(database, { setListId, jokeId: idD });

  expect(listPositions()).toEqual(['0A', '1B', '2C']);
});

it('renumbers the items after a move', async () => {
  const { database, setListId, listPositions } = await createFixture();
  const [itemA, , itemC] = listSetListItems(database, setListId);

  moveSetListItem(database, setListId, { id: itemC.id, targetId: itemA.id });

  expect(listPositions()).toEqual(['0C', '1A', '2B']);
});

it('leaves B at position 0 after A is deleted and C is removed', async () => {
  const { database, setListId, idA, idC } = await createFixture();

  deleteJoke(database, idA);
  removeJokeFromSetList(database, { setListId, jokeId: idC });

  expect(listSetListItems(database, setListId)).toMatchObject([{ title: 'B', position: 0, durationSec: 60 }]);
});

it('advances updatedAt when the items change', async () => {
  const { database, setListId, idD } = await createFixture();
  const initialTime = Date.parse(findSetList(database, setListId)!.updatedAt);

  addJokeToSetList(database, { setListId, jokeId: idD });

  expect(Date.parse(findSetList(database, setListId)!.updatedAt)).toBeGreaterThan(initialTime);
});

it('propagates a change to an upcoming show', async () => {
  const { database, setListId, idA } = await createFixture();
  const show = createShow(database, buildShowInput({ setListId, performedAt: FUTURE_TIMESTAMP }));

  removeJokeFromSetList(database, { setListId, jokeId: idA });

  expect(listPerformedJokes(database, show.id)).toMatchObject([{ title: 'B' }, { title: 'C' }]);
});
