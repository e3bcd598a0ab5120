import type { PerformedJoke } from '@setlight/schema';
import { eq } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { performedJokes, shows } from '@/data/database/tables';
import { runWrite } from '@/data/database/transaction';
import { updateRecord } from '@/data/database/update-record';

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

export function clearStartTimes(database: Database, showId: string): void {
  runWrite(database, () => {
    database.orm.update(performedJokes).set({ startSec: null }).where(eq(performedJokes.showId, showId)).run();
    updateRecord(database, shows, showId);
  });
}
