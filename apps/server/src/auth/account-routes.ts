import type { FastifyPluginAsync } from 'fastify';

import { requireSession } from './require-session';
import { revokeToken } from './tokens';
import { deleteUser } from './users';
import type { Database } from '../database/database';

export const accountRoutes: FastifyPluginAsync<{ database: Database }> = async (app, { database }) => {
  requireSession(app, database);

  // HTTP clients send a default Content-Type with an empty body, which Fastify's parsers refuse.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);

  app.post('/auth/sign-out', async (request, reply) => {
    await revokeToken(database, request.session.tokenHash);
    return reply.code(204).send();
  });

  app.delete('/account', async (request, reply) => {
    await deleteUser(database, request.session.userId);
    return reply.code(204).send();
  });
};
