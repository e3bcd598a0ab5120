import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { accountRoutes } from './auth/account-routes';
import { signInRoutes } from './auth/sign-in-routes';
import type { Config } from './config';
import { openDatabase } from './database/database';
import { ApiError, sendError, serializeError } from './errors';
import { healthRoutes } from './health-routes';
import { createMailer } from './mail/mailer';
import { snapshotRoutes } from './snapshots/snapshot-routes';

const DEFAULT_BODY_LIMIT_BYTES = 4_096;
const REQUEST_TIMEOUT_MS = 120_000;
const NO_STORE_HEADERS = { 'cache-control': 'no-store' };

export async function buildApp(config: Config, logStream: NodeJS.WritableStream): Promise<FastifyInstance> {
  const app = fastify({
    logger: { stream: logStream, serializers: { err: serializeError } },
    trustProxy: config.TRUST_PROXY,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    // Routing errors bypass the error handler and the hooks.
    frameworkErrors: (error, request, reply) => sendError(error, request, reply.headers(NO_STORE_HEADERS)),
  });
  const database = openDatabase(config.DATABASE_URL, app.log);
  app.addHook('onClose', () => database.$client.end());

  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async (request) => {
    throw new ApiError('route_not_found', `No route matches ${request.method} ${request.url}`);
  });
  app.addHook('onSend', async (_request, reply) => {
    reply.headers(NO_STORE_HEADERS);
    // A connection that is kept alive would delay the shutdown.
    if (!app.server.listening) reply.header('connection', 'close');
  });

  await app.register(fastifyCors, {
    origin: config.CORS_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['ETag', 'Retry-After'],
  });
  await app.register(fastifyCompress, { encodings: ['gzip'], requestEncodings: ['gzip', 'identity'] });

  await app.register(healthRoutes, { database });
  await app.register(signInRoutes, { database, mailer: createMailer(config), authSecret: config.AUTH_SECRET });
  await app.register(accountRoutes, { database });
  await app.register(snapshotRoutes, { database });
  return app;
}
