import { PassThrough } from 'node:stream';

import { onTestFinished } from 'vitest';

import { buildEnvironment, buildSnapshotJson, EMAIL } from './builders';
import { startSmtpServer } from './smtp-server';
import { getDatabaseUrl } from './test-database';
import { parseConfig } from '../src/config';
import { startServer } from '../src/server';

const JSON_HEADERS = { 'content-type': 'application/json' };

/** Starts a server on a free loopback port for one test. The servers of one test share a database. */
export async function startTestServer(environment = {}) {
  const inbox = await startSmtpServer();
  const logLines: string[] = [];
  const logStream = new PassThrough().on('data', (line) => logLines.push(String(line)));
  const variables = buildEnvironment({
    DATABASE_URL: getDatabaseUrl(),
    SMTP_URL: inbox.url,
    PORT: '0',
    ...environment,
  });
  const app = await startServer(parseConfig(variables), logStream);
  onTestFinished(() => app.close());
  const url = app.listeningOrigin;

  async function sendRequest(method: string, path: string, headers = {}, body?: string | Buffer) {
    const response = await fetch(url + path, { method, headers, body });
    const text = await response.text();
    return { status: response.status, headers: response.headers, text, body: text && JSON.parse(text) };
  }

  function requestCode(email = EMAIL, headers = {}) {
    return sendRequest('POST', '/auth/request-code', { ...JSON_HEADERS, ...headers }, JSON.stringify({ email }));
  }

  async function obtainCode(email = EMAIL) {
    await requestCode(email);
    return inbox.messages.at(-1)!.source.match(/code is (\d{6})\./)![1];
  }

  function verifyCode(code: string, email = EMAIL) {
    return sendRequest('POST', '/auth/verify', JSON_HEADERS, JSON.stringify({ email, code }));
  }

  function createClient(token: string) {
    const authorization = `Bearer ${token}`;
    return {
      token,
      sendRequest: (method: string, path: string, headers = {}) =>
        sendRequest(method, path, { authorization, ...headers }),
      putSnapshot: (body: string | Buffer = buildSnapshotJson(), headers = {}) =>
        sendRequest('PUT', '/snapshot', { authorization, ...JSON_HEADERS, ...headers }, body),
      getSnapshot: (headers = {}) => sendRequest('GET', '/snapshot', { authorization, ...headers }),
    };
  }

  async function signIn(email = EMAIL) {
    const response = await verifyCode(await obtainCode(email), email);
    return createClient(response.body.token);
  }

  return { url, inbox, logLines, sendRequest, requestCode, obtainCode, verifyCode, createClient, signIn };
}

export async function startSignedInClient() {
  const server = await startTestServer();
  return server.signIn();
}

/** Sends the requests concurrently, and returns the number of responses with each status. */
export async function countStatuses(requestCount: number, sendRequest: (index: number) => Promise<{ status: number }>) {
  const responses = await Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
