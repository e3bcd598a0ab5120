import { buildJokeInput, createJokesWithTitles } from '@test/builders';
import { createShowWithJokes } from '@test/show-builders';
import { createTestDatabase } from '@test/test-database';

import type { Database } from '@/data/database/database';
import { findJoke, listJokes } from '@/data/jokes/joke-queries';
import { createJoke, deleteJoke } from '@/data/jokes/joke-repository';
import { listSetListSummaries } from '@/data/set-lists/set-list-queries';
import { deleteSetList } from '@/data/set-lists/set-list-repository';
import { findShowDetail } from '@/data/shows/show-queries';
import { deleteShow } from '@/data/shows/show-repository';

import { undeleteJoke, undeleteSetList, undeleteShow } from './undelete-records';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function listIndexedTitles() {
  return listJokes(database).map(({ id, title }) => `${findJoke(database, id)!.sortIndex}: ${title}`);
}

describe('an undeleted joke', () => {
  it('has its notes and topics', () => {
    const { id } = createJoke(database, buildJokeInput({ notes: 'TSA took my yogurt.', topics: ['Travel'] }));
    deleteJoke(database, id);

    undeleteJoke(database, id);

    expect(findJoke(database, id)).toMatchObject({ deletedAt: null, notes: 'TSA took my yogurt.', topics: ['Travel'] });
  });

  it('returns to its sort index', () => {
    const [, idB] = createJokesWithTitles(database, ['A', 'B', 'C']);
    deleteJoke(database, idB);

    undeleteJoke(database, idB);

    expect(listIndexedTitles()).toEqual(['0: A', '1: B', '2: C']);
  });

  it('is last in a list that has become shorter', () => {
    const [, idB, idC] = createJokesWithTitles(database, ['A', 'B', 'C']);
    deleteJoke(database, idC);
    deleteJoke(database, idB);

    undeleteJoke(database, idC);

    expect(listIndexedTitles()).toEqual(['0: A', '1: C']);
  });

  it('is newer than its deletion', () => {
    const { id } = createJoke(database, buildJokeInput());
    deleteJoke(database, id);
    const deletionTime = Date.parse(findJoke(database, id)!.updatedAt);

    undeleteJoke(database, id);

    expect(Date.parse(findJoke(database, id)!.updatedAt)).toBeGreaterThan(deletionTime);
  });
});

describe('an undeleted set list', () => {
  it('has its jokes', () => {
    const { setList } = createShowWithJokes(database, ['A', 'B']);
    deleteSetList(database, setList.id);

    undeleteSetList(database, setList.id);

    expect(listSetListSummaries(database)).toMatchObject([{ jokes: [{ title: 'A' }, { title: 'B' }] }]);
  });

  it('omits a joke that was deleted in the meantime', () => {
    const { setList, jokeIds } = createShowWithJokes(database, ['A', 'B']);
    deleteSetList(database, setList.id);
    deleteJoke(database, jokeIds[0]);

    undeleteSetList(database, setList.id);

    expect(listSetListSummaries(database)).toMatchObject([{ jokes: [{ title: 'B' }] }]);
  });

  it('is named by its shows again', () => {
    const { setList, show } = createShowWithJokes(database, ['A']);
    deleteSetList(database, setList.id);

    undeleteSetList(database, setList.id);

    expect(findShowDetail(database, show.id)?.setListName).toBe('Tight five');
  });
});

it('undeletes a show with its jokes', () => {
  const { show } = createShowWithJokes(database, ['A']);
  deleteShow(database, show.id);

  undeleteShow(database, show.id);

  expect(findShowDetail(database, show.id)?.performedJokes).toMatchObject([{ title: 'A' }]);
});
