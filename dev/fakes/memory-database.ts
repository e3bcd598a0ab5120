import type { Database, PreparedStatement, Sqlite3Static, SqlValue } from '@sqlite.org/sqlite-wasm';
import type { Logger } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/expo-sqlite/driver';

import type { SqliteOrm } from '@/platform/services';

type DriverClient = Parameters<typeof drizzle>[0];

/** Opens real SQLite in memory, empty or from the bytes of a database file. */
export function openMemoryConnection({ capi, oo1, wasm }: Sqlite3Static, fileBytes?: Uint8Array): Database {
  const connection = new oo1.DB(':memory:');
  if (!fileBytes) return connection;

  const pointer = wasm.allocFromTypedArray(new Uint8Array(fileBytes));
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  connection.checkRc(capi.sqlite3_deserialize(connection, 'main', pointer, fileBytes.length, fileBytes.length, flags));
  return connection;
}

/** Runs the Drizzle driver that the app uses on a device against `connection`. */
export function createMemoryOrm(connection: Database, logger?: Logger): SqliteOrm {
  function executeSql(sql: string, params: SqlValue[], readRow: (statement: PreparedStatement) => unknown): object {
    const statement = connection.prepare(sql);
    const rows: unknown[] = [];
    try {
      if (params.length > 0) statement.bind(params);
      while (statement.step()) rows.push(readRow(statement));
    } finally {
      statement.finalize();
    }
    return { getAllSync: () => rows, getFirstSync: () => rows[0] };
  }

  const client = {
    prepareSync: (sql: string) => ({
      executeSync: (params: SqlValue[]) => executeSql(sql, params, (statement) => statement.get({})),
      executeForRawResultSync: (params: SqlValue[]) => executeSql(sql, params, (statement) => statement.get([])),
    }),
  };
  return drizzle(client as DriverClient, { logger });
}
