import { randomBytes } from 'node:crypto';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;
const MISSING_DATABASE_ERROR_CODE = '3D000';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://setlight:setlight@127.0.0.1:5432/setlight';

interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runStatement(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function createUnavailableError(error: unknown): Error {
  // A connection error has no message if the host has several addresses.
  const { message, code } = error as NodeJS.ErrnoException;
  return new Error(`PostgreSQL is unavailable (${message || code}). Start it, or set DATABASE_URL.`);
}

async function runMaintenanceStatement(statement: string): Promise<void> {
  try {
    await runStatement(buildDatabaseUrl('postgres'), statement);
  } catch (error) {
    throw createUnavailableError(error);
  }
}

/** Creates the database that `DATABASE_URL` names, unless it exists. */
export async function ensureDatabaseExists(): Promise<void> {
  try {
    await runStatement(DATABASE_URL, 'SELECT 1');
  } catch (error) {
    const isMissing = error instanceof DatabaseError && error.code === MISSING_DATABASE_ERROR_CODE;
    if (!isMissing) throw createUnavailableError(error);
    const databaseName = decodeURI(new URL(DATABASE_URL).pathname.slice(1));
    await runMaintenanceStatement(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
}

/** Creates an empty database with a random name on the PostgreSQL server of `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `setlight_test_${randomBytes(8).toString('hex')}`;
  await runMaintenanceStatement(`CREATE DATABASE ${databaseName}`);
  return {
    url: buildDatabaseUrl(databaseName),
    drop: () => runMaintenanceStatement(`DROP DATABASE ${databaseName}`),
  };
}
