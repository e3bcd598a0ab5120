import { expect, it } from 'vitest';

import { buildSnapshotJson } from '../test/builders';
import { startDatabaseProxy } from '../test/database-proxy';
import { getDatabaseUrl, runQuery } from '../test/test-database';
import { countStatuses, startSignedInClient, startTestServer } from '../test/test-server';

it('starts several servers at once on an unmigrated database', async () => {
  const servers = await Promise.all([startTestServer(), startTestServer(), startTestServer()]);

  expect(await countStatuses(3, (index) => servers[index].requestCode())).toEqual({ 204: 3 });
});

it('names DATABASE_URL when PostgreSQL is unreachable at start', async () => {
  const proxy = await startDatabaseProxy(getDatabaseUrl());
  proxy.stop();

  await expect(startTestServer({ DATABASE_URL: proxy.url })).rejects.toThrow('DATABASE_URL: connect ECONNREFUSED');
});

it('names PORT when the port is in use', async () => {
  const { port } = new URL((await startTestServer()).url);

  await expect(startTestServer({ PORT: port })).rejects.toThrow(`PORT ${port}: listen EADDRINUSE`);
});

it('passes the health check while PostgreSQL responds', async () => {
  const server = await startTestServer();

  expect(await server.sendRequest('GET', '/health')).toMatchObject({ status: 200, body: { status: 'ok' } });
});

it('fails the health check while PostgreSQL is down', async () => {
  const proxy = await startDatabaseProxy(getDatabaseUrl());
  const server = await startTestServer({ DATABASE_URL: proxy.url });

  proxy.stop();

  expect(await server.sendRequest('GET', '/health')).toMatchObject({
    status: 503,
    body: { code: 'database_unavailable' },
  });
});

it('responds to a valid token with 500, not 401, while PostgreSQL is down', async () => {
  const proxy = await startDatabaseProxy(getDatabaseUrl());
  const server = await startTestServer({ DATABASE_URL: proxy.url });
  const client = await server.signIn();

  proxy.stop();

  expect(await client.getSnapshot()).toMatchObject({
    status: 500,
    body: { code: 'internal_error', message: 'Internal server error' },
  });
});

it('serves requests again after PostgreSQL restarts', async () => {
  const proxy = await startDatabaseProxy(getDatabaseUrl());
  const server = await startTestServer({ DATABASE_URL: proxy.url });
  const client = await server.signIn();

  proxy.stop();
  await expect.poll(() => server.logLines.join()).toContain('An idle PostgreSQL connection was closed');
  await proxy.restart();

  expect((await client.putSnapshot()).status).toBe(200);
});

it.each(['/snapshot', '/snapshot/meta', '/health', '/unknown', '/%'])('forbids caching of GET %s', async (path) => {
  const client = await startSignedInClient();
  await client.putSnapshot();

  expect((await client.sendRequest('GET', path)).headers.get('cache-control')).toBe('no-store');
});

it.each([
  ['an unknown route', '/unknown', '{}', 404, 'route_not_found'],
  ['a malformed URL', '/%', '{}', 400, 'invalid_request'],
  ['malformed JSON', '/auth/verify', '{', 400, 'invalid_request'],
  ['a sign-in body over 4 KB', '/auth/verify', '{}'.padEnd(4_097), 413, 'payload_too_large'],
])('responds to %s in the error format', async (_description, path, body, status, code) => {
  const server = await startTestServer();

  const response = await server.sendRequest('POST', path, { 'content-type': 'application/json' }, body);

  expect(response).toMatchObject({ status, body: { code, message: expect.any(String) } });
});

it.each([
  ['https://app.example.com', 'https://app.example.com'],
  ['https://other.example.com', null],
])('responds to a preflight from %s with the allowed origin %s', async (origin, expected) => {
  const server = await startTestServer({ CORS_ORIGIN: 'https://app.example.com' });

  const response = await server.sendRequest('OPTIONS', '/snapshot', { origin, 'access-control-request-method': 'PUT' });

  expect(response.headers.get('access-control-allow-origin')).toBe(expected);
});

it('logs requests without the address, code, token or Snapshot content', async () => {
  const server = await startTestServer();
  const code = await server.obtainCode();
  const client = server.createClient((await server.verifyCode(code)).body.token);

  await client.putSnapshot();
  await client.putSnapshot(buildSnapshotJson().replace('"Airport"', 'Airport'));

  const log = server.logLines.join();
  expect(log).toContain('"url":"/snapshot"');
  expect(log).not.toMatch(new RegExp(`comic@|"${code}\\b|${client.token}|Airport`));
});

it("logs a failed query's cause without its parameters or row", async () => {
  const server = await startTestServer();
  await runQuery('ALTER TABLE users ADD CONSTRAINT always_fails CHECK (false)');

  await server.verifyCode(await server.obtainCode());

  const log = server.logLines.join();
  expect(log).toContain('always_fails');
  expect(log).not.toContain('comic@example.com');
});
