import { eq, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { jokes, jokeSearchTexts } from '@/data/database/tables';
import { getChangeCount } from '@/data/database/transaction';

// A search can match thousands of jokes, which SQLite finds faster by rowid than by id.
const JOKE_ROW_ID = sql`${jokes}.rowid`;

interface SearchResult {
  searchText: string;
  changeCount: number;
  rowIdsJson: string;
}

// The list, its status counts and each change of filter or sort order share one scan.
const latestResults = new WeakMap<Database, SearchResult>();

/** Returns the rowids of the matching jokes as a JSON array. */
function scanSearchTexts(database: Database, searchText: string): string {
  // Unlike LIKE, instr treats % and _ literally.
  const containsSearchText = sql`instr(${jokeSearchTexts.searchText}, ${searchText}) > 0`;
  const row = database.orm
    .select({ rowIdsJson: sql<string>`json_group_array(${JOKE_ROW_ID})` })
    .from(jokeSearchTexts)
    .innerJoin(jokes, eq(jokes.id, jokeSearchTexts.jokeId))
    .where(containsSearchText)
    .get();
  return row?.rowIdsJson ?? '[]';
}

/** Matches the rows of `jokes` whose title or notes contain the normalized `searchText`, as of the last commit. */
export function buildSearchCondition(database: Database, searchText: string): SQL {
  const changeCount = getChangeCount(database);
  let result = latestResults.get(database);
  if (result?.searchText !== searchText || result.changeCount !== changeCount) {
    result = { searchText, changeCount, rowIdsJson: scanSearchTexts(database, searchText) };
    latestResults.set(database, result);
  }
  return sql`${JOKE_ROW_ID} in (select value from json_each(${result.rowIdsJson}))`;
}
