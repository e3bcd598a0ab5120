import { sql } from 'drizzle-orm';
import * as z from 'zod';

import type { Database } from '@/data/database/database';
import { readDeviceState, writeDeviceState } from '@/data/database/device-state';
import { insertRows } from '@/data/database/insert-rows';
import { jokeSearchTexts } from '@/data/database/tables';
import { getChangeCount, runTransaction } from '@/data/database/transaction';

// About one segment of the index.
const MIN_BULK_ROW_COUNT = 250;

const COMPACTED_CHANGE_COUNT_KEY = 'searchIndexCompactedChangeCount';
export const CHANGES_PER_COMPACTION = 50;

const DEFAULT_MERGE_OPTIONS = { automerge: 4, crisismerge: 16 };
const NO_MERGE_OPTIONS = { automerge: 0, crisismerge: 1_000 };

function setIndexOptions({ orm }: Database, options: Record<string, number>): void {
  for (const [name, value] of Object.entries(options)) {
    // FTS5 requires an integer, and a driver may bind a number as a float.
    orm.run(sql.raw(`insert into joke_search_index (joke_search_index, rank) values ('${name}', ${value})`));
  }
}

function mergeSegments({ orm }: Database): void {
  orm.run(sql`insert into joke_search_index (joke_search_index) values ('optimize')`);
}

/**
 * By default FTS5 merges its segments many times during a long insert, and leaves several for each search to read.
 * This merges them once, into one. The caller owns the transaction, whose rollback also resets the options.
 */
export function insertSearchRows(database: Database, rows: (typeof jokeSearchTexts.$inferInsert)[]): void {
  if (rows.length < MIN_BULK_ROW_COUNT) return insertRows(database, jokeSearchTexts, rows);

  setIndexOptions(database, NO_MERGE_OPTIONS);
  insertRows(database, jokeSearchTexts, rows);
  mergeSegments(database);
  setIndexOptions(database, DEFAULT_MERGE_OPTIONS);
}

/** Each save adds a segment, which slows every search. Merging them rewrites the whole index, so it is done seldom. */
export function compactSearchIndex(database: Database): void {
  const changeCount = getChangeCount(database);
  const compactedChangeCount = readDeviceState(database, COMPACTED_CHANGE_COUNT_KEY, z.int()) ?? 0;
  if (changeCount - compactedChangeCount < CHANGES_PER_COMPACTION) return;

  runTransaction(database, () => {
    mergeSegments(database);
    writeDeviceState(database, COMPACTED_CHANGE_COUNT_KEY, changeCount);
  });
}
