import { expect, it } from 'vitest';

import { buildInvalidCode } from '../../test/builders';
import { runQuery } from '../../test/test-database';
import { countStatuses, startTestServer } from '../../test/test-server';

const INVALID_CODE = { status: 400, body: { code: 'invalid_code' } };

it('mails a six-digit code to the normalized address', async () => {
  const server = await startTestServer();

  await server.requestCode(' Me+sets@Example.co.uk ');

  expect(server.inbox.messages).toEqual([
    { recipient: 'me+sets@example.co.uk', source: expect.stringMatching(/Subject: \d{6} is your Setlight code/) },
  ]);
});

it('exchanges the code for a 32-byte token', async () => {
  const server = await startTestServer();

  const response = await server.verifyCode(await server.obtainCode());

  expect(Buffer.from(response.body.token, 'base64url')).toHaveLength(32);
});

it('signs in to one account regardless of the case of the address', async () => {
  const server = await startTestServer();
  const firstClient = await server.signIn('comic@example.com');
  await firstClient.putSnapshot();

  const secondClient = await server.signIn('COMIC@example.com ');

  expect((await secondClient.getSnapshot()).status).toBe(200);
});

it.each(['known@example.com', 'unknown@example.com'])('responds to a code request for %s with 204', async (email) => {
  const server = await startTestServer();
  await server.signIn('known@example.com');

  expect(await server.requestCode(email)).toMatchObject({ status: 204, text: '' });
});

it.each(['me@', 'me@example.com\r\nBcc: other@example.com'])('refuses the address %j', async (email) => {
  const server = await startTestServer();

  expect(await server.requestCode(email)).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});

it('accepts a code once, even from concurrent requests', async () => {
  const server = await startTestServer();
  const code = await server.obtainCode();

  expect(await countStatuses(4, () => server.verifyCode(code))).toEqual({ 200: 1, 400: 3 });
});

it("refuses another address's code", async () => {
  const server = await startTestServer();
  const code = await server.obtainCode('a@example.com');

  expect(await server.verifyCode(code, 'b@example.com')).toMatchObject(INVALID_CODE);
});

it('refuses a code that a newer one replaced', async () => {
  const server = await startTestServer();
  const replacedCode = await server.obtainCode();
  await server.requestCode();

  expect(await server.verifyCode(replacedCode)).toMatchObject(INVALID_CODE);
});

it.each([
  [9, 200],
  [10, 400],
])('responds to a code that is %i minutes old with %i', async (ageMinutes, expectedStatus) => {
  const server = await startTestServer();
  const code = await server.obtainCode();
  await runQuery(`UPDATE sign_in_codes SET expires_at = expires_at - interval '${ageMinutes} minutes'`);

  expect((await server.verifyCode(code)).status).toBe(expectedStatus);
});

it.each([
  [4, 200],
  [5, 400],
  [20, 400],
])('responds to the valid code after %i concurrent invalid ones with %i', async (attemptCount, expectedStatus) => {
  const server = await startTestServer();
  const code = await server.obtainCode();
  await countStatuses(attemptCount, () => server.verifyCode(buildInvalidCode(code)));

  expect((await server.verifyCode(code)).status).toBe(expectedStatus);
});

it('resets the attempt count for a new code', async () => {
  const server = await startTestServer();
  const code = await server.obtainCode();
  await countStatuses(5, () => server.verifyCode(buildInvalidCode(code)));

  expect((await server.verifyCode(await server.obtainCode())).status).toBe(200);
});

it('responds to 503 when SMTP fails', async () => {
  const server = await startTestServer();
  server.inbox.isAvailable = false;

  expect(await server.requestCode()).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
});

it('keeps the previous code when SMTP fails', async () => {
  const server = await startTestServer();
  const code = await server.obtainCode();
  server.inbox.isAvailable = false;

  await server.requestCode();

  expect((await server.verifyCode(code)).status).toBe(200);
});

it('stores no credential in plain text', async () => {
  const server = await startTestServer();
  const { token } = await server.signIn();
  const code = await server.obtainCode();

  const [row] = await runQuery('SELECT * FROM sign_in_codes, tokens');

  expect(Object.values(row)).not.toContain(code);
  expect(Object.values(row)).not.toContain(token);
});
