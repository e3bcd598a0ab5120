import type { Joke, PerformedJoke } from '@setlight/schema';
import { eq } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { savePositions } from '@/data/database/save-positions';
import { performedJokes, shows } from '@/data/database/tables';
import { runWrite } from '@/data/database/transaction';
import { updateRecord } from '@/data/database/update-record';
import { moveItem, type MoveRequest } from '@/lib/ordering';

import { listPerformedJokes } from './performed-joke-queries';
import { disableSetListSync } from './performed-joke-sync';

type PerformedJokeResult = Pick<PerformedJoke, 'startSec' | 'rating'>;

function updatePerformedJoke(database: Database, id: string, changes: Partial<PerformedJokeResult>): void {
  runWrite(database, () => {
    const [row] = database.orm.update(performedJokes).set(changes).where(eq(performedJokes.id, id)).returning().all();
    if (!row) throw new Error(`No performed joke has id ${id}`);
    updateRecord(database, shows, row.showId);
  });
}

/** Rounds `startSec` down to a whole second; null clears it. */
export function setPerformedJokeStart(
  database: Database,
  { id, startSec }: Pick<PerformedJoke, 'id' | 'startSec'>,
): void {
  updatePerformedJoke(database, id, { startSec: startSec === null ? null : Math.floor(startSec) });
}

export function setPerformedJokeRating(database: Database, { id, rating }: Pick<PerformedJoke, 'id' | 'rating'>): void {
  updatePerformedJoke(database, id, { rating });
}

export function clearStartTimes(database: Database, showId: string): void {
  runWrite(database, () => {
    database.orm.update(performedJokes).set({ startSec: null }).where(eq(performedJokes.showId, showId)).run();
    updateRecord(database, shows, showId);
  });
}

function saveJokeOrder(database: Database, showId: string, orderedJokes: PerformedJoke[]): void {
  savePositions(database, performedJokes, orderedJokes);
  disableSetListSync(database, showId);
  updateRecord(database, shows, showId);
}

/** Inserts at `performedJoke.position`, or last if that is past the end. Does nothing if the show has the joke. */
export function insertPerformedJoke(database: Database, performedJoke: PerformedJoke): void {
  const { showId, jokeId, position } = performedJoke;
  const otherJokes = listPerformedJokes(database, showId);
  if (otherJokes.some((joke) => joke.jokeId === jokeId)) return;

  runWrite(database, () => {
    database.orm.insert(performedJokes).values(performedJoke).run();
    saveJokeOrder(database, showId, [...otherJokes.slice(0, position), performedJoke, ...otherJokes.slice(position)]);
  });
}

export function appendJokeToShow(database: Database, showId: string, joke: Pick<Joke, 'id' | 'title'>): void {
  insertPerformedJoke(database, {
    id: database.createUuid(),
    showId,
    jokeId: joke.id,
    title: joke.title,
    position: listPerformedJokes(database, showId).length,
    startSec: null,
    rating: null,
  });
}

/** `request` holds the ids of performed jokes, not joke ids. */
export function movePerformedJoke(database: Database, showId: string, request: MoveRequest): void {
  runWrite(database, () => saveJokeOrder(database, showId, moveItem(listPerformedJokes(database, showId), request)));
}

export function removePerformedJoke(database: Database, { id, showId }: Pick<PerformedJoke, 'id' | 'showId'>): void {
  runWrite(database, () => {
    database.orm.delete(performedJokes).where(eq(performedJokes.id, id)).run();
    saveJokeOrder(database, showId, listPerformedJokes(database, showId));
  });
}
