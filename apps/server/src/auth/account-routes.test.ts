import { once } from 'node:events';
import { request as startRequest } from 'node:http';

import { expect, it } from 'vitest';

import { runQuery } from '../../test/test-database';
import { startSignedInClient, startTestServer } from '../../test/test-server';

function backdateTokens(dayCount: number) {
  return runQuery(`UPDATE tokens SET last_used_at = last_used_at - interval '${dayCount} days'`);
}

it.each([
  ['GET', '/snapshot'],
  ['GET', '/snapshot/meta'],
  ['PUT', '/snapshot'],
  ['POST', '/auth/sign-out'],
  ['DELETE', '/account'],
])('responds to %s %s with 401 for an unknown token', async (method, path) => {
  const server = await startTestServer();

  const response = await server.createClient('unknown').sendRequest(method, path);

  expect(response).toMatchObject({ status: 401, body: { code: 'unauthorized' } });
});

it('refuses an upload with no token before its body arrives', async () => {
  const server = await startTestServer();
  const headers = { 'content-type': 'application/json', 'content-length': 1_000_000 };
  const request = startRequest(`${server.url}/snapshot`, { method: 'PUT', headers });

  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();

  expect(response.statusCode).toBe(401);
});

it('expires a token after 180 days without use', async () => {
  const client = await startSignedInClient();
  await backdateTokens(180);

  expect((await client.putSnapshot()).status).toBe(401);
});

it("extends a token's lifetime when it is used", async () => {
  const client = await startSignedInClient();
  await backdateTokens(179);
  await client.getSnapshot();
  await backdateTokens(179);

  expect((await client.putSnapshot()).status).toBe(200);
});

it('revokes only the token that signs out', async () => {
  const server = await startTestServer();
  const phone = await server.signIn();
  const tablet = await server.signIn();

  await phone.sendRequest('POST', '/auth/sign-out');

  expect((await phone.putSnapshot()).status).toBe(401);
  expect((await tablet.putSnapshot()).status).toBe(200);
});

it.each(['application/json', 'application/x-www-form-urlencoded'])('signs out with an empty %s body', async (type) => {
  const client = await startSignedInClient();

  expect((await client.sendRequest('POST', '/auth/sign-out', { 'content-type': type })).status).toBe(204);
});

it('deletes every row of an account', async () => {
  const client = await startSignedInClient();
  await client.putSnapshot();

  const response = await client.sendRequest('DELETE', '/account');

  expect(response.status).toBe(204);
  expect(
    await runQuery('SELECT id FROM users UNION SELECT user_id FROM tokens UNION SELECT user_id FROM snapshots'),
  ).toEqual([]);
});

it('keeps other accounts when one is deleted', async () => {
  const server = await startTestServer();
  const clientA = await server.signIn('a@example.com');
  const clientB = await server.signIn('b@example.com');
  await clientA.putSnapshot();

  await clientB.sendRequest('DELETE', '/account');

  expect((await clientA.getSnapshot()).status).toBe(200);
});
