import { assertPortIsFree } from './network';
import { superviseProcess } from './process-group';
import { startMailInbox } from '../backend/mail-inbox';
import { DATABASE_URL, ensureDatabaseExists } from '../backend/postgres';
import { spawnServer, waitUntilListening } from '../backend/server-process';

export const API_PORT = 3000;
export const INBOX_PORT = 1080;

/** Starts the mail inbox and the backup server. Returns false, and starts neither, if PostgreSQL is unavailable. */
export async function startBackend(corsOrigins: string[]): Promise<boolean> {
  try {
    await ensureDatabaseExists();
  } catch (error) {
    console.warn(`Running without the backup server: ${(error as Error).message}`);
    return false;
  }

  await assertPortIsFree(API_PORT, 'the backup server');
  await assertPortIsFree(INBOX_PORT, 'the mail inbox');
  const inbox = await startMailInbox(INBOX_PORT);
  const serverProcess = spawnServer({
    DATABASE_URL,
    SMTP_URL: inbox.smtpUrl,
    // A phone connects over the LAN.
    HOST: '0.0.0.0',
    PORT: String(API_PORT),
    CORS_ORIGIN: corsOrigins.join(','),
  });
  superviseProcess('The backup server', serverProcess);
  await waitUntilListening(serverProcess);
  return true;
}
