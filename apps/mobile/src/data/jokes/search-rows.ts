import { sql } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { insertRows } from '@/data/database/insert-rows';
import { jokeSearchTexts } from '@/data/database/tables';

// About one segment of the index.
const MIN_BULK_ROW_COUNT = 250;

const DEFAULT_MERGE_OPTIONS = { automerge: 4, crisismerge: 16 };
const NO_MERGE_OPTIONS = { automerge: 0, crisismerge: 1_000 };

function setIndexOptions({ orm }: Database, options: Record<string, number>): void {
  for (const [name, value] of Object.entries(options)) {
    // FTS5 requires an integer, and a driver may bind a number as a float.
    orm.run(sql.raw(`insert into joke_search_index (joke_search_index, rank) values ('${name}', ${value})`));
  }
}

/**
 * By default FTS5 merges its segments many times during a long insert, and leaves several for each search to read.
 * This merges them once, into one. The caller owns the transaction, whose rollback also resets the options.
 */
export function insertSearchRows(database: Database, rows: (typeof jokeSearchTexts.$inferInsert)[]): void {
  if (rows.length < MIN_BULK_ROW_COUNT) return insertRows(database, jokeSearchTexts, rows);

  setIndexOptions(database, NO_MERGE_OPTIONS);
  insertRows(database, jokeSearchTexts, rows);
  database.orm.run(sql`insert into joke_search_index (joke_search_index) values ('optimize')`);
  setIndexOptions(database, DEFAULT_MERGE_OPTIONS);
}
