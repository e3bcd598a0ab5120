import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

const SERVER_DIRECTORY = path.join(__dirname, '../../apps/server');
const WARNING_LOG_LEVEL = 40;

type ServerProcess = ChildProcessByStdio<null, Readable, null>;

/** Runs the backup server from its source. `environment` must have `DATABASE_URL` and `SMTP_URL`. */
export function spawnServer(environment: Record<string, string>): ServerProcess {
  return spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      MAIL_FROM: 'Setlight <sign-in@setlight.test>',
      AUTH_SECRET: randomBytes(32).toString('hex'),
      ...environment,
    },
  });
}

/** Resolves to the server's URL once it listens. Its warnings and errors go to stderr until it exits. */
export function waitUntilListening(serverProcess: ServerProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    serverProcess.once('exit', (exitCode) => reject(new Error(`The server did not start: exit code ${exitCode}`)));
    createInterface({ input: serverProcess.stdout }).on('line', (line) => {
      const entry: { level: number; msg?: string } = JSON.parse(line);
      if (entry.level >= WARNING_LOG_LEVEL) console.error(line);
      const url = entry.msg?.match(/^Server listening at (\S+)/)?.[1];
      if (url) resolve(url);
    });
  });
}
