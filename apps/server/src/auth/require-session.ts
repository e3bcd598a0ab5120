import type { FastifyInstance } from 'fastify';

import type { Database } from '../database/database';
import { ApiError } from '../errors';
import { authenticateToken, type Session } from './tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only in a plugin that calls `requireSession`. */
    session: Session;
  }
}

/** Checks the bearer token on every route of the plugin `app`, before the body is read. */
export function requireSession(app: FastifyInstance, database: Database): void {
  app.decorateRequest('session');
  app.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = token && (await authenticateToken(database, token));
    if (!session) {
      throw new ApiError('unauthorized', 'The bearer token is missing, revoked or expired', {
        headers: { 'www-authenticate': 'Bearer' },
      });
    }
    request.session = session;
  });
}
