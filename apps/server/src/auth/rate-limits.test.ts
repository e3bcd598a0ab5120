import { expect, it } from 'vitest';

import { getClientKey } from './rate-limits';
import { runQuery } from '../../test/test-database';
import { countStatuses, startTestServer } from '../../test/test-server';

function advanceCountersOneHour() {
  return runQuery('UPDATE rate_limits SET expire = expire - 3600000');
}

it('allows an address 5 codes an hour across servers', async () => {
  const servers = [await startTestServer(), await startTestServer()];

  expect(await countStatuses(8, (index) => servers[index % 2].requestCode())).toEqual({ 204: 5, 429: 3 });
});

it('sends the remaining window as Retry-After', async () => {
  const server = await startTestServer();
  await countStatuses(5, () => server.requestCode());

  const response = await server.requestCode();

  expect(Math.ceil(Number(response.headers.get('retry-after')) / 60)).toBe(60);
});

it('allows an address 10 codes a day', async () => {
  const server = await startTestServer();
  await countStatuses(5, () => server.requestCode());
  await advanceCountersOneHour();
  await countStatuses(4, () => server.requestCode());
  await advanceCountersOneHour();

  expect(await countStatuses(2, () => server.requestCode())).toEqual({ 204: 1, 429: 1 });
});

it('does not count refused requests against the daily limit', async () => {
  const server = await startTestServer();
  await countStatuses(20, () => server.requestCode());
  await advanceCountersOneHour();

  expect(await countStatuses(5, () => server.requestCode())).toEqual({ 204: 5 });
});

it('does not count codes that SMTP failed to send', async () => {
  const server = await startTestServer();
  server.inbox.isAvailable = false;
  await countStatuses(5, () => server.requestCode());
  server.inbox.isAvailable = true;

  expect((await server.requestCode()).status).toBe(204);
});

it.each([
  ['', { 204: 60, 429: 1 }],
  ['loopback', { 204: 61 }],
])(
  'with TRUST_PROXY=%j, answers code requests with 61 X-Forwarded-For values with %j',
  async (trustProxy, expected) => {
    const server = await startTestServer({ TRUST_PROXY: trustProxy });

    const statusCounts = await countStatuses(61, (index) =>
      server.requestCode(`comic${index}@example.com`, { 'x-forwarded-for': `192.0.2.${index}` }),
    );

    expect(statusCounts).toEqual(expected);
  },
);

it('allows a client 300 verifications an hour', async () => {
  const server = await startTestServer();

  expect(await countStatuses(301, () => server.verifyCode('000000'))).toEqual({ 400: 300, 429: 1 });
});

it.each([
  ['192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '192.0.2.1'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2::'],
])('counts the client %s as %s', (ip, expected) => {
  expect(getClientKey(ip)).toBe(expected);
});
