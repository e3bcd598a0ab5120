import type * as SqliteModule from '@sqlite.org/sqlite-wasm';
import { get, set } from 'idb-keyval';
import debounce from 'lodash/debounce';

import { openMigratedDatabase } from '@/data/database/database';
import type { SqliteOrm } from '@/platform/services';

import { documentFiles } from './browser-files';
import { throwIfFailureRequested } from './simulated-failure';
import { createMemoryOrm, openMemoryConnection } from '../fakes/memory-database';
import { insertSampleLibrary } from '../sample-data/insert-sample-library';

const STORAGE_KEY = 'database';
// See metro.config.js.
const SQLITE_MODULE_URL = '/sqlite-wasm/dist/index.mjs';

// Read before the router rewrites the address.
const searchParams = new URLSearchParams(window.location.search);
// `?sample=NAME` fills a new database from dev/sample-data.
const sampleName = searchParams.get('sample');
// `?database=memory` omits the copy to IndexedDB, which a device does not make and a trace must not include.
const isPersistent = searchParams.get('database') !== 'memory';

/** Opens SQLite in memory, and copies the database to IndexedDB after each task that wrote to it. */
export async function openBrowserDatabase(): Promise<SqliteOrm> {
  throwIfFailureRequested('database');
  const { default: initSqlite }: typeof SqliteModule = await import(/* @metro-ignore */ SQLITE_MODULE_URL);
  const sqlite3 = await initSqlite();
  const savedBytes = await get<Uint8Array>(STORAGE_KEY);
  const connection = openMemoryConnection(sqlite3, savedBytes);
  const scheduleSave = debounce(() => void set(STORAGE_KEY, sqlite3.capi.sqlite3_js_db_export(connection)), 0);
  const orm = createMemoryOrm(connection, {
    logQuery: (query) => {
      if (query.includes('from "set_lists"')) throwIfFailureRequested('query');
      if (isPersistent && /^(insert|update|delete|commit)/i.test(query)) scheduleSave();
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
