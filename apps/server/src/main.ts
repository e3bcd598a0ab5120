import type { FastifyInstance } from 'fastify';

import { parseConfig } from './config';
import { startServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 20_000;

function waitForShutdownSignal(): Promise<unknown> {
  // The listeners stay registered: under npm, Ctrl-C arrives twice.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

async function stopServer(app: FastifyInstance): Promise<void> {
  app.log.info('Shutting down');
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await app.close();
}

try {
  const app = await startServer(parseConfig(process.env), process.stdout);
  await waitForShutdownSignal();
  await stopServer(app);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
