import { createJokesWithTitles } from '@test/builders';
import { createShowWithResults } from '@test/joke-history-builders';
import { FUTURE_TIMESTAMP } from '@test/show-builders';
import { createTestDatabase } from '@test/test-database';

import { replaceRecords } from '@/data/backup/replace-records';
import { readRecords } from '@/data/backup/snapshot-queries';
import type { Database } from '@/data/database/database';
import { deleteShow, updateShow } from '@/data/shows/show-repository';
import { undeleteShow } from '@/data/trash/undelete-records';
import { measureDurationSec } from '@/lib/jokes/joke-history';

import { listJokeHistory } from './joke-history-queries';

let database: Database;
let jokeIds: string[];

beforeEach(async () => {
  database = await createTestDatabase();
  jokeIds = createJokesWithTitles(database, ['A', 'B', 'C', 'D', 'E']);
});

afterEach(() => jest.useRealTimers());

it('lists the shows of one joke, newest first', () => {
  const [jokeId, otherJokeId] = jokeIds;
  createShowWithResults(database, [{ jokeId, rating: 'high' }], { performedAt: '2025-02-01T20:00:00Z' });
  createShowWithResults(database, [{ jokeId, rating: 'low' }], { performedAt: '2025-01-01T20:00:00Z' });
  createShowWithResults(database, [{ jokeId: otherJokeId }]);

  expect(listJokeHistory(database, jokeId)).toMatchObject([{ rating: 'high' }, { rating: 'low' }]);
});

it('omits a show that is dated in the future', () => {
  createShowWithResults(database, [{ jokeId: jokeIds[0] }], { performedAt: FUTURE_TIMESTAMP });

  expect(listJokeHistory(database, jokeIds[0])).toEqual([]);
});

it('omits a deleted show', () => {
  const show = createShowWithResults(database, [{ jokeId: jokeIds[0] }]);

  deleteShow(database, show.id);

  expect(listJokeHistory(database, jokeIds[0])).toEqual([]);
});

it('measures each joke up to the start time of the next', () => {
  const results = [0, 164, null, 360, 430].map((startSec, index) => ({ jokeId: jokeIds[index], startSec }));
  createShowWithResults(database, results);

  const durations = jokeIds.flatMap((jokeId) => listJokeHistory(database, jokeId).map(measureDurationSec));

  expect(durations).toEqual([164, null, null, 70, null]);
});

it('measures within each show', () => {
  const [jokeId, otherJokeId] = jokeIds;
  createShowWithResults(database, [{ jokeId, startSec: 0 }], { performedAt: '2020-01-01T20:00:00Z' });
  createShowWithResults(database, [
    { jokeId, startSec: 0 },
    { jokeId: otherJokeId, startSec: 90 },
  ]);

  expect(listJokeHistory(database, jokeId).map(measureDurationSec)).toEqual([90, null]);
});

it('lists a show again once it is undeleted', () => {
  const show = createShowWithResults(database, [{ jokeId: jokeIds[0] }]);
  deleteShow(database, show.id);

  undeleteShow(database, show.id);

  expect(listJokeHistory(database, jokeIds[0])).toMatchObject([{ id: show.id }]);
});

it('omits a show that was already deleted in a restored Snapshot', () => {
  createShowWithResults(database, [{ jokeId: jokeIds[0] }]);
  const records = readRecords(database);
  records.shows[0].deletedAt = '2025-04-01T20:00:00.000Z';

  replaceRecords(database, records);

  expect(listJokeHistory(database, jokeIds[0])).toEqual([]);
});

it('omits a show that was moved to the future', () => {
  const show = createShowWithResults(database, [{ jokeId: jokeIds[0] }]);

  updateShow(database, show.id, { performedAt: FUTURE_TIMESTAMP });

  expect(listJokeHistory(database, jokeIds[0])).toEqual([]);
});

it('lists an upcoming show once its time has passed', () => {
  const show = createShowWithResults(database, [{ jokeId: jokeIds[0] }], { performedAt: FUTURE_TIMESTAMP });
  listJokeHistory(database, jokeIds[0]);

  jest.useFakeTimers({ now: Date.parse(FUTURE_TIMESTAMP) });

  expect(listJokeHistory(database, jokeIds[0])).toMatchObject([{ id: show.id }]);
});
