import { drizzle } from 'drizzle-orm/expo-sqlite';
import {
  openDatabaseAsync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteExecuteSyncResult,
  type SQLiteRunResult,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { SqliteOrm } from '../services';

const DATABASE_FILE_NAME = 'setlight.db';

interface BufferedResult extends SQLiteRunResult {
  getAllSync: () => unknown[];
  getFirstSync: () => unknown;
}

/** The part of `SQLiteDatabase` that drizzle's driver calls. */
interface DriverClient {
  prepareSync: (sql: string) => {
    executeSync: (params: SQLiteBindParams) => BufferedResult;
    executeForRawResultSync: (params: SQLiteBindParams) => BufferedResult;
  };
}

/** A statement with unread rows stays in progress. If it writes, as `PRAGMA journal_mode` does, every COMMIT fails. */
function bufferResult(result: SQLiteExecuteSyncResult<unknown>): BufferedResult {
  const { changes, lastInsertRowId } = result;
  const rows = result.getAllSync();
  return { changes, lastInsertRowId, getAllSync: () => rows, getFirstSync: () => rows[0] };
}

function finalizeStatement(statement: SQLiteStatement): void {
  try {
    statement.finalizeSync();
  } catch {
    // finalizeSync frees the statement, then repeats the error that its last execution has already thrown.
  }
}

/**
 * drizzle never finalizes a statement, and expo-sqlite retains each one, with its bound values, until the database
 * closes. This client keeps a statement only until the current synchronous code ends.
 */
function createFinalizingClient(connection: SQLiteDatabase): DriverClient {
  const statementsBySql = new Map<string, SQLiteStatement>();

  function finalizeStatements(): void {
    statementsBySql.forEach(finalizeStatement);
    statementsBySql.clear();
  }

  function getStatement(sql: string): SQLiteStatement {
    if (statementsBySql.size === 0) queueMicrotask(finalizeStatements);
    const statement = statementsBySql.get(sql) ?? connection.prepareSync(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  return {
    prepareSync: (sql) => ({
      executeSync: (params) => bufferResult(getStatement(sql).executeSync(params)),
      executeForRawResultSync: (params) => bufferResult(getStatement(sql).executeForRawResultSync(params)),
    }),
  };
}

export async function openDatabase(): Promise<SqliteOrm> {
  const connection = await openDatabaseAsync(DATABASE_FILE_NAME);
  return drizzle(createFinalizingClient(connection) as SQLiteDatabase);
}
