import { Client } from 'pg';
import { beforeAll, beforeEach } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/backend/postgres';

let databaseUrl: string;
let client: Client;

// Each test file that imports this module gets a database, which is empty and unmigrated before each test.
beforeAll(async () => {
  const database = await createTemporaryDatabase();
  databaseUrl = database.url;
  client = new Client(databaseUrl);
  await client.connect();
  return async () => {
    await client.end();
    await database.drop();
  };
});

beforeEach(async () => {
  await client.query('DROP SCHEMA IF EXISTS public, drizzle CASCADE; CREATE SCHEMA public');
});

export function getDatabaseUrl() {
  return databaseUrl;
}

export async function runQuery(statement: string) {
  return (await client.query(statement)).rows;
}
