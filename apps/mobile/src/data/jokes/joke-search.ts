import { sql } from 'drizzle-orm';

import type { Database } from '@/data/database/database';
import { definePreparedQuery } from '@/data/database/prepared-query';
import { jokeSearchTexts } from '@/data/database/tables';
import { getChangeCount } from '@/data/database/transaction';
import { countCharacters } from '@/lib/text';

// In code points. The index holds trigrams, and each one in the search text adds to the time of a lookup.
const MIN_INDEXED_LENGTH = 3;
const MAX_INDEXED_LENGTH = 60;

interface SearchResult {
  searchText: string;
  changeCount: number;
  rowIdsJson: string;
}

// The list, its status counts and each change of filter or sort order share one search.
const latestResults = new WeakMap<Database, SearchResult>();

const getIndexQuery = definePreparedQuery(({ orm }) =>
  orm
    .select({ rowIdsJson: sql<string>`json_group_array(rowid)` })
    .from(sql`joke_search_index`)
    .where(sql`joke_search_index match ${sql.placeholder('phrase')}`)
    .prepare(),
);

const getScanQuery = definePreparedQuery(({ orm }) =>
  orm
    .select({ rowIdsJson: sql<string>`json_group_array(${jokeSearchTexts.jokeRowId})` })
    .from(jokeSearchTexts)
    // Unlike LIKE, instr treats % and _ literally.
    .where(sql`instr(${jokeSearchTexts.searchText}, ${sql.placeholder('searchText')}) > 0`)
    .prepare(),
);

/** Returns an FTS5 string, in which no character is an operator. */
function quotePhrase(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

function runSearch(database: Database, searchText: string): string {
  const length = countCharacters(searchText);
  const row =
    length >= MIN_INDEXED_LENGTH && length <= MAX_INDEXED_LENGTH
      ? getIndexQuery(database).get({ phrase: quotePhrase(searchText) })
      : getScanQuery(database).get({ searchText });
  return row?.rowIdsJson ?? '[]';
}

/**
 * Returns a JSON array of the `rowId` of each joke whose title or notes contain the normalized `searchText`, as of
 * the last commit.
 */
export function searchJokeRowIds(database: Database, searchText: string): string {
  const changeCount = getChangeCount(database);
  let result = latestResults.get(database);
  if (result?.searchText !== searchText || result.changeCount !== changeCount) {
    result = { searchText, changeCount, rowIdsJson: runSearch(database, searchText) };
    latestResults.set(database, result);
  }
  return result.rowIdsJson;
}
