import { fileURLToPath } from 'node:url';

import type { FastifyInstance } from 'fastify';

import { buildApp } from './app';
import type { Config } from './config';
import { migrateDatabase } from './database/database';
import { serializeError } from './errors';

// The path must resolve both from src/ and from the bundle in dist/.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

export async function startServer(config: Config, logStream: NodeJS.WritableStream): Promise<FastifyInstance> {
  await migrateDatabase(config.DATABASE_URL, MIGRATIONS_DIRECTORY).catch((error: Error) => {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${serializeError(error).message}`);
  });

  const app = await buildApp(config, logStream);
  await app.listen({ host: config.HOST, port: config.PORT }).catch((error: Error) => {
    throw new Error(`Cannot listen on HOST ${config.HOST} and PORT ${config.PORT}: ${error.message}`);
  });
  return app;
}
