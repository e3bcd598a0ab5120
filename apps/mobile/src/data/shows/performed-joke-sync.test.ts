import { createJokesWithTitles, createSetListWithJokes } from '@test/builders';
import { createShowWithJokes, FUTURE_TIMESTAMP } from '@test/show-builders';
import { createTestDatabase } from '@test/test-database';
import { eq } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { performedJokes, setLists, shows } from '@/data/database/tables';
import { removeJokeFromSetList } from '@/data/set-lists/set-list-item-repository';
import { deleteSetList } from '@/data/set-lists/set-list-repository';

import { listPerformedJokes } from './performed-joke-queries';
import { removePerformedJoke } from './performed-joke-repository';
import { syncShowWithSetList } from './performed-joke-sync';
import { findShow } from './show-queries';
import { updateShow } from './show-repository';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function listTitles(showId: string) {
  return listPerformedJokes(database, showId).map((joke) => joke.title);
}

function updatePerformedJoke(jokeId: string, changes: Partial<typeof performedJokes.$inferInsert>) {
  database.orm.update(performedJokes).set(changes).where(eq(performedJokes.jokeId, jokeId)).run();
}

describe('linking a set list', () => {
  it('copies its jokes in order', () => {
    const { show } = createShowWithJokes(database, ['A', 'B', 'C']);

    expect(listTitles(show.id)).toEqual(['A', 'B', 'C']);
  });

  it.each([{ rating: 'high' }, { startSec: 0 }] as const)('keeps only the earlier joke that has %j', (result) => {
    const { show, jokeIds } = createShowWithJokes(database, ['A', 'B']);
    updatePerformedJoke(jokeIds[1], result);
    const otherSetList = createSetListWithJokes(database, createJokesWithTitles(database, ['C']));

    updateShow(database, show.id, { setListId: otherSetList.id });

    expect(listPerformedJokes(database, show.id)).toMatchObject([
      { title: 'B', position: 0, ...result },
      { title: 'C', position: 1 },
    ]);
  });

  it('does not repeat a kept joke that is in both set lists', () => {
    const { show, jokeIds } = createShowWithJokes(database, ['A']);
    updatePerformedJoke(jokeIds[0], { rating: 'low' });

    updateShow(database, show.id, { setListId: createSetListWithJokes(database, jokeIds).id });

    expect(listPerformedJokes(database, show.id)).toMatchObject([{ title: 'A', rating: 'low' }]);
  });

  it('removes the copied jokes when the link is cleared', () => {
    const { show } = createShowWithJokes(database, ['A']);

    updateShow(database, show.id, { setListId: null });

    expect(listTitles(show.id)).toEqual([]);
  });
});

describe('editing a set list', () => {
  it('changes an unperformed future show', () => {
    const { show, setList, jokeIds } = createShowWithJokes(database, ['A', 'B'], { performedAt: FUTURE_TIMESTAMP });

    removeJokeFromSetList(database, { setListId: setList.id, jokeId: jokeIds[0] });

    expect(listPerformedJokes(database, show.id)).toMatchObject([{ title: 'B', position: 0 }]);
  });

  it('changes a manually edited show that is moved to the future', () => {
    const { show, setList, jokeIds } = createShowWithJokes(database, ['A', 'B']);
    removePerformedJoke(database, listPerformedJokes(database, show.id)[0]);
    updateShow(database, show.id, { performedAt: FUTURE_TIMESTAMP });

    removeJokeFromSetList(database, { setListId: setList.id, jokeId: jokeIds[1] });

    expect(listTitles(show.id)).toEqual(['A']);
  });

  it('advances updatedAt of a show that it changes', () => {
    const { show, setList, jokeIds } = createShowWithJokes(database, ['A'], { performedAt: FUTURE_TIMESTAMP });

    removeJokeFromSetList(database, { setListId: setList.id, jokeId: jokeIds[0] });

    expect(Date.parse(findShow(database, show.id).updatedAt)).toBeGreaterThan(Date.parse(show.updatedAt));
  });

  it.each([{ performedAt: '2025-03-14T12:00:00.000Z' }, { durationSec: 0 }, { audioUri: 'recording.m4a' }])(
    'does not change a show with %j',
    (columns) => {
      const { show, setList, jokeIds } = createShowWithJokes(database, ['A', 'B'], { performedAt: FUTURE_TIMESTAMP });
      database.orm.update(shows).set(columns).run();

      removeJokeFromSetList(database, { setListId: setList.id, jokeId: jokeIds[0] });

      expect(listTitles(show.id)).toEqual(['A', 'B']);
    },
  );

  it.each([{ rating: 'high' }, { startSec: 0 }] as const)('does not change a show whose joke has %j', (result) => {
    const { show, setList, jokeIds } = createShowWithJokes(database, ['A', 'B'], { performedAt: FUTURE_TIMESTAMP });
    updatePerformedJoke(jokeIds[1], result);

    removeJokeFromSetList(database, { setListId: setList.id, jokeId: jokeIds[0] });

    expect(listTitles(show.id)).toEqual(['A', 'B']);
  });

  it('does not reach a past show that is saved again', () => {
    const { show, setList, jokeIds } = createShowWithJokes(database, ['A', 'B']);
    removeJokeFromSetList(database, { setListId: setList.id, jokeId: jokeIds[0] });

    updateShow(database, show.id, { setListId: setList.id, notes: 'Full room' });

    expect(listTitles(show.id)).toEqual(['A', 'B']);
  });
});

it('keeps the jokes of a show whose set list is deleted', () => {
  const { show, setList } = createShowWithJokes(database, ['A']);

  deleteSetList(database, setList.id);

  expect(listTitles(show.id)).toEqual(['A']);
});

describe('syncShowWithSetList', () => {
  it('copies the set list to a past show', () => {
    const { show, setList, jokeIds } = createShowWithJokes(database, ['A', 'B']);
    removeJokeFromSetList(database, { setListId: setList.id, jokeId: jokeIds[0] });

    syncShowWithSetList(database, show.id);

    expect(listTitles(show.id)).toEqual(['B']);
  });

  it('keeps a manual edit of the show’s jokes', () => {
    const { show } = createShowWithJokes(database, ['A', 'B']);
    removePerformedJoke(database, listPerformedJokes(database, show.id)[0]);

    syncShowWithSetList(database, show.id);

    expect(listTitles(show.id)).toEqual(['B']);
  });

  it('keeps updatedAt if the jokes are already equal', () => {
    const { show } = createShowWithJokes(database, ['A', 'B']);

    syncShowWithSetList(database, show.id);

    expect(findShow(database, show.id).updatedAt).toBe(show.updatedAt);
  });

  it('keeps the jokes if the set list is purged', () => {
    const { show } = createShowWithJokes(database, ['A']);
    database.orm.delete(setLists).run();

    syncShowWithSetList(database, show.id);

    expect(listTitles(show.id)).toEqual(['A']);
  });
});
