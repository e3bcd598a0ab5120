import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { FastifyBaseLogger } from 'fastify';
import { Client, Pool } from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 15_000;

export type Database = NodePgDatabase & { $client: Pool };

export function openDatabase(connectionString: string, logger: FastifyBaseLogger): Database {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // Without a listener, a PostgreSQL restart would crash the process. The pool reconnects on the next query.
  pool.on('error', (error) => logger.warn({ err: error }, 'An idle PostgreSQL connection was closed'));
  return drizzle(pool);
}

export async function migrateDatabase(connectionString: string, migrationsDirectory: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    // Serializes processes that start together. Closing the connection releases the lock.
    await client.query(`SELECT pg_advisory_lock(hashtext('setlight_migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
  } finally {
    await client.end();
  }
}
