import { expect, it } from 'vitest';

import { buildSnapshotJson, RECORD_ID } from '../../test/builders';
import { countStatuses, startSignedInClient, startTestServer } from '../../test/test-server';

const EMPTY_SNAPSHOT_JSON = buildSnapshotJson({ jokes: [] });

it.each(['"REVISION"', 'W/"REVISION"'])('replaces the Snapshot with If-Match: %s', async (template) => {
  const client = await startSignedInClient();
  const { revision } = (await client.putSnapshot()).body;

  await client.putSnapshot(EMPTY_SNAPSHOT_JSON, { 'if-match': template.replace('REVISION', revision) });

  expect((await client.getSnapshot()).text).toBe(EMPTY_SNAPSHOT_JSON);
});

it('replaces the Snapshot with no precondition', async () => {
  const client = await startSignedInClient();
  await client.putSnapshot();

  await client.putSnapshot(EMPTY_SNAPSHOT_JSON);

  expect((await client.getSnapshot()).text).toBe(EMPTY_SNAPSHOT_JSON);
});

it.each([
  [{ 'if-none-match': '*' }, 412],
  [{ 'if-match': `"${RECORD_ID}"` }, 412],
  [{ 'if-match': '"not-a-uuid"' }, 412],
  [{ 'if-match': RECORD_ID }, 400],
  [{ 'if-match': '' }, 400],
  [{ 'if-none-match': `"${RECORD_ID}"` }, 400],
  [{ 'if-match': `"${RECORD_ID}"`, 'if-none-match': '*' }, 400],
])('keeps the stored Snapshot when it refuses %j with %i', async (headers, expectedStatus) => {
  const client = await startSignedInClient();
  await client.putSnapshot();

  const response = await client.putSnapshot(EMPTY_SNAPSHOT_JSON, headers);

  expect(response.status).toBe(expectedStatus);
  expect((await client.getSnapshot()).text).toBe(buildSnapshotJson());
});

it('refuses If-Match when no Snapshot is stored', async () => {
  const client = await startSignedInClient();

  const response = await client.putSnapshot(EMPTY_SNAPSHOT_JSON, { 'if-match': `"${RECORD_ID}"` });

  expect(response).toMatchObject({ status: 412, body: { code: 'revision_mismatch' } });
});

it('accepts one of two concurrent first uploads', async () => {
  const client = await startSignedInClient();

  const statusCounts = await countStatuses(2, () => client.putSnapshot(EMPTY_SNAPSHOT_JSON, { 'if-none-match': '*' }));

  expect(statusCounts).toEqual({ 200: 1, 412: 1 });
});

it('accepts one of two concurrent uploads with the same revision, through two servers', async () => {
  const firstClient = await startSignedInClient();
  const secondServer = await startTestServer();
  const clients = [firstClient, secondServer.createClient(firstClient.token)];
  const headers = { 'if-match': `"${(await firstClient.putSnapshot()).body.revision}"` };

  const statusCounts = await countStatuses(2, (index) => clients[index].putSnapshot(EMPTY_SNAPSHOT_JSON, headers));

  expect(statusCounts).toEqual({ 200: 1, 412: 1 });
});
