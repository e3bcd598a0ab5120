import { once } from 'node:events';

import { startMailInbox } from '../../dev/backend/mail-inbox';
import { createTemporaryDatabase } from '../../dev/backend/postgres';
import { spawnServer, waitUntilListening } from '../../dev/backend/server-process';

/** Starts the real server with a database and an SMTP inbox of its own, on free loopback ports. */
export async function startBackend() {
  const database = await createTemporaryDatabase();
  const inbox = await startMailInbox(0);
  const serverProcess = spawnServer({
    DATABASE_URL: database.url,
    SMTP_URL: inbox.smtpUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    TRUST_PROXY: 'loopback',
  });
  const serverExit = once(serverProcess, 'exit');

  async function close() {
    serverProcess.kill();
    await serverExit;
    await inbox.close();
    await database.drop();
  }

  try {
    return { apiUrl: await waitUntilListening(serverProcess), inboxUrl: inbox.webUrl, close };
  } catch (error) {
    await close();
    throw error;
  }
}
