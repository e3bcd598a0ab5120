import { drizzle } from 'drizzle-orm/sql-js';
import { get, set } from 'idb-keyval';
import debounce from 'lodash/debounce';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { openMigratedDatabase } from '@/data/database/database';
import type { SqliteOrm } from '@/platform/services';

import { documentFiles } from './browser-files';
import { throwIfFailureRequested } from './simulated-failure';
import { insertSampleLibrary } from '../sample-data/insert-sample-library';

const STORAGE_KEY = 'database';

// `?sample=NAME` fills a new database from dev/sample-data. It is read before the router rewrites the address.
const sampleName = new URLSearchParams(window.location.search).get('sample');

function saveDatabase(sqlite: SqlJsDatabase): void {
  const foreignKeysSetting = sqlite.exec('PRAGMA foreign_keys')[0]?.values[0]?.[0];
  void set(STORAGE_KEY, sqlite.export());
  // export() reopens the connection, which resets its pragmas.
  sqlite.run(`PRAGMA foreign_keys = ${Number(foreignKeysSetting)}`);
}

/** Opens sql.js, and copies the database to IndexedDB after each task that wrote to it. */
export async function openBrowserDatabase(): Promise<SqliteOrm> {
  throwIfFailureRequested('database');
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const savedBytes = await get<Uint8Array>(STORAGE_KEY);
  const sqlite = new Database(savedBytes);
  const scheduleSave = debounce(() => saveDatabase(sqlite), 0);
  const orm = drizzle(sqlite, {
    logger: {
      logQuery: (query) => {
        if (query.includes('from "set_lists"')) throwIfFailureRequested('query');
        if (/^(insert|update|delete|commit)/i.test(query)) scheduleSave();
      },
    },
  });

  if (sampleName && !savedBytes) {
    const database = await openMigratedDatabase({
      openDatabase: async () => orm,
      createUuid: () => crypto.randomUUID(),
    });
    await insertSampleLibrary(database, documentFiles, sampleName);
  }
  return orm;
}
