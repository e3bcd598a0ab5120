import { execSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { request as startRequest } from 'node:http';
import { fileURLToPath } from 'node:url';

import { beforeAll, expect, it, onTestFinished } from 'vitest';

import { waitUntilListening } from '../../../dev/backend/server-process';
import { buildEnvironment, EMAIL } from '../test/builders';
import { startSmtpServer } from '../test/smtp-server';
import { getDatabaseUrl } from '../test/test-database';

const BUNDLE_PATH = fileURLToPath(new URL('../dist/main.js', import.meta.url));

beforeAll(() => {
  execSync('npm run build', { cwd: new URL('..', import.meta.url), stdio: 'pipe' });
});

async function startBuiltServer() {
  const inbox = await startSmtpServer();
  const env = buildEnvironment({ DATABASE_URL: getDatabaseUrl(), SMTP_URL: inbox.url, PORT: '0' });
  const serverProcess = spawn(process.execPath, [BUNDLE_PATH], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  onTestFinished(() => {
    serverProcess.kill('SIGKILL');
  });
  const logLines: string[] = [];
  serverProcess.stdout.on('data', (line) => logLines.push(String(line)));
  return { serverProcess, logLines, url: await waitUntilListening(serverProcess) };
}

it('exits with a message that names a missing variable', () => {
  const env = buildEnvironment({ AUTH_SECRET: undefined });

  const result = spawnSync(process.execPath, [BUNDLE_PATH], { env, encoding: 'utf8' });

  expect(result).toMatchObject({ status: 1, stderr: 'Invalid configuration: AUTH_SECRET is required\n' });
});

it.each(['SIGTERM', 'SIGINT'] as const)('finishes a request in progress before it exits on %s', async (signal) => {
  const { serverProcess, logLines, url } = await startBuiltServer();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const request = startRequest(`${url}/auth/request-code`, { method: 'POST', headers });
  await once(request, 'continue');

  serverProcess.kill(signal);
  await expect.poll(() => logLines.join()).toContain('Shutting down');
  const [response] = await once(request.end(JSON.stringify({ email: EMAIL })), 'response');

  expect(response.statusCode).toBe(204);
  await expect.poll(() => serverProcess.exitCode).toBe(0);
});
