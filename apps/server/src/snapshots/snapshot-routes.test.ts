import { gzipSync } from 'node:zlib';

import { expect, it } from 'vitest';

import { buildJoke, buildShow, buildSnapshotJson, DEVICE_ID, RECORD_ID, TIMESTAMP } from '../../test/builders';
import { startSignedInClient, startTestServer } from '../../test/test-server';

const MEGABYTE = 1024 * 1024;
const GZIP_HEADERS = { 'content-encoding': 'gzip' };

it.each(['/snapshot', '/snapshot/meta'])('responds to GET %s with 404 before the first upload', async (path) => {
  const client = await startSignedInClient();

  expect(await client.sendRequest('GET', path)).toMatchObject({ status: 404, body: { code: 'snapshot_not_found' } });
});

it('responds to an upload with its meta object', async () => {
  const client = await startSignedInClient();

  const { body } = await client.putSnapshot();

  expect(body).toEqual({
    schemaVersion: 1,
    exportedAt: TIMESTAMP,
    deviceId: DEVICE_ID,
    revision: expect.stringMatching(/^[\da-f-]{36}$/),
  });
});

it("serves the latest upload's meta object", async () => {
  const client = await startSignedInClient();
  await client.putSnapshot();
  const upload = await client.putSnapshot(buildSnapshotJson({ deviceId: RECORD_ID }));

  expect(await client.sendRequest('GET', '/snapshot/meta')).toMatchObject({ status: 200, body: upload.body });
});

it('sends the revision as the ETag', async () => {
  const client = await startSignedInClient();
  const upload = await client.putSnapshot();

  expect((await client.getSnapshot()).headers.get('etag')).toBe(`"${upload.body.revision}"`);
});

it.each([
  [
    '20,000 characters of emoji and right-to-left text',
    buildSnapshotJson({ jokes: [buildJoke({ notes: '🎤שלום'.repeat(4_000) })] }),
  ],
  ['a NUL and a lone surrogate', buildSnapshotJson({ jokes: [buildJoke({ notes: '\u0000\ud83c' })] })],
  ['an unknown field and whitespace', ` ${buildSnapshotJson({ extra: 1 })}\n`],
  ['a newer schemaVersion', buildSnapshotJson({ schemaVersion: 2, jokes: { count: 1 } })],
])('returns a Snapshot with %s as it was uploaded', async (_description, json) => {
  const client = await startSignedInClient();

  await client.putSnapshot(json);

  expect((await client.getSnapshot()).text).toBe(json);
});

it('accepts a gzip upload', async () => {
  const client = await startSignedInClient();

  await client.putSnapshot(gzipSync(buildSnapshotJson()), GZIP_HEADERS);

  expect((await client.getSnapshot()).text).toBe(buildSnapshotJson());
});

it.each([
  ['br, gzip', 'gzip'],
  ['identity', 'identity'],
  ['gzip;q=0', 'identity'],
  ['br', 'identity'],
])('responds to Accept-Encoding: %s with the %s encoding', async (acceptEncoding, expectedEncoding) => {
  const client = await startSignedInClient();
  const json = buildSnapshotJson({ shows: [buildShow({ notes: [...Array(200_000).keys()].join() })] });
  await client.putSnapshot(json);

  const response = await client.getSnapshot({ 'accept-encoding': acceptEncoding });

  expect(response.headers.get('content-encoding') ?? 'identity').toBe(expectedEncoding);
  expect(response.text).toBe(json);
});

it.each([
  ['an invalid Snapshot', buildSnapshotJson({ jokes: null }), {}, 400, 'invalid_snapshot'],
  ['an empty body', '', {}, 400, 'invalid_snapshot'],
  ['truncated gzip', gzipSync(buildSnapshotJson()).subarray(0, 40), GZIP_HEADERS, 400, 'invalid_request'],
  [
    'another content type',
    buildSnapshotJson({ jokes: [] }),
    { 'content-type': 'text/plain' },
    415,
    'unsupported_media_type',
  ],
  ['another content encoding', '{}', { 'content-encoding': 'br' }, 415, 'unsupported_media_type'],
])('keeps the stored Snapshot when it refuses %s', async (_description, body, headers, status, code) => {
  const client = await startSignedInClient();
  await client.putSnapshot();

  const response = await client.putSnapshot(body, headers);

  expect(response).toMatchObject({ status, body: { code } });
  expect((await client.getSnapshot()).text).toBe(buildSnapshotJson());
});

it.each([
  [32 * MEGABYTE, 200],
  [32 * MEGABYTE + 1, 413],
])('responds to a body of %i bytes with %i', async (byteCount, expectedStatus) => {
  const client = await startSignedInClient();

  expect((await client.putSnapshot(buildSnapshotJson().padEnd(byteCount))).status).toBe(expectedStatus);
});

it('refuses a gzip body that expands to 1 GB in bounded memory', async () => {
  const client = await startSignedInClient();
  const body = Buffer.concat(Array(1024).fill(gzipSync(Buffer.alloc(MEGABYTE))));
  const initialPeakKilobytes = process.resourceUsage().maxRSS;

  const response = await client.putSnapshot(body, GZIP_HEADERS);

  expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  expect(process.resourceUsage().maxRSS - initialPeakKilobytes).toBeLessThan(200 * 1024);
});

it("never reads another user's Snapshot", async () => {
  const server = await startTestServer();
  const clientA = await server.signIn('a@example.com');
  const clientB = await server.signIn('b@example.com');
  await clientA.putSnapshot();

  expect((await clientB.getSnapshot()).status).toBe(404);
  expect((await clientB.sendRequest('GET', '/snapshot/meta')).status).toBe(404);
});

it("never writes another user's Snapshot", async () => {
  const server = await startTestServer();
  const clientA = await server.signIn('a@example.com');
  const clientB = await server.signIn('b@example.com');
  const { revision } = (await clientA.putSnapshot()).body;

  await clientB.putSnapshot(buildSnapshotJson({ jokes: [] }), { 'if-match': `"${revision}"` });
  await clientB.putSnapshot(buildSnapshotJson({ jokes: [] }));

  expect((await clientA.getSnapshot()).text).toBe(buildSnapshotJson());
});
