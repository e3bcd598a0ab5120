import { createShowWithJokes, FUTURE_TIMESTAMP } from '@test/show-builders';
import { createTestDatabase } from '@test/test-database';

import { deleteJoke } from '@/data/jokes/joke-repository';
import { listSetListItems } from '@/data/set-lists/set-list-queries';

import { listPerformedJokes } from './performed-joke-queries';
import { movePerformedJoke, setPerformedJokeStart } from './performed-joke-repository';
import { findShowDetail } from './show-queries';
import { updateShow } from './show-repository';
import { clearShowTiming, createSetListFromShow } from './show-workflows';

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

describe('clearShowTiming', () => {
  it('clears the duration with the start times', async () => {
    const database = await createTestDatabase();
    const { show } = createShowWithJokes(database, ['A']);
    updateShow(database, show.id, { durationSec: 300 });
    setPerformedJokeStart(database, { id: listPerformedJokes(database, show.id)[0].id, startSec: 5 });

    clearShowTiming(database, show.id);

    expect(findShowDetail(database, show.id)).toMatchObject({
      durationSec: null,
      performedJokes: [{ startSec: null }],
    });
  });

  it.each([
    [FUTURE_TIMESTAMP, ['B']],
    ['2025-03-14T12:00:00.000Z', ['A', 'B']],
  ])('after joke A is deleted gives a show dated %s the jokes %j', async (performedAt, expected) => {
    const database = await createTestDatabase();
    const { show, jokeIds } = createShowWithJokes(database, ['A', 'B'], { performedAt });
    updateShow(database, show.id, { durationSec: 300 });
    deleteJoke(database, jokeIds[0]);

    clearShowTiming(database, show.id);

    expect(listPerformedJokes(database, show.id).map((joke) => joke.title)).toEqual(expected);
  });
});
