import { sql } from 'drizzle-orm';
import type { FastifyPluginAsync } from 'fastify';

import type { Database } from './database/database';
import { ApiError } from './errors';

export const healthRoutes: FastifyPluginAsync<{ database: Database }> = async (app, { database }) => {
  app.get('/health', { logLevel: 'warn' }, async () => {
    try {
      await database.execute(sql`SELECT 1`);
    } catch (error) {
      throw new ApiError('database_unavailable', 'PostgreSQL did not respond', { cause: error });
    }
    return { status: 'ok' };
  });
};
