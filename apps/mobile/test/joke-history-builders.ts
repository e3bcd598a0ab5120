import type { PerformedJoke, ShowInput } from '@setlight/schema';

import type { Database } from '@/data/database/database';
import { insertRows } from '@/data/database/insert-rows';
import { performedJokes } from '@/data/database/tables';
import { createShow } from '@/data/shows/show-repository';

import { buildShowInput } from './show-builders';

type Result = Pick<PerformedJoke, 'jokeId'> & Partial<Pick<PerformedJoke, 'startSec' | 'rating'>>;

/** Creates a show whose performed jokes are `results`, in that order. */
export function createShowWithResults(database: Database, results: Result[], overrides: Partial<ShowInput> = {}) {
  const show = createShow(database, buildShowInput(overrides));
  const rows = results.map((result, position) => ({
    ...result,
    id: database.createUuid(),
    showId: show.id,
    title: 'Performed joke',
    position,
  }));
  insertRows(database, performedJokes, rows);
  return show;
}
