import { buildSnapshotDocument, readSnapshotFixture } from '@test/snapshot-fixture';

import { readSnapshotFile } from './snapshot-file';

const snapshot = readSnapshotFixture();
const json = JSON.stringify(snapshot, null, 2);

it.each([
  ['a byte order mark', `\ufeff${json}`],
  ['CRLF line endings', json.replaceAll('\n', '\r\n')],
])('reads a file saved with %s', async (_name, content) => {
  expect(await readSnapshotFile(buildSnapshotDocument(content))).toEqual(snapshot);
});

it.each([
  ['an empty file', '', 'notSnapshot'],
  ['a CSV file', 'title,notes\nAirport bit,TSA', 'notSnapshot'],
  ['a file saved as Latin-1', Buffer.from(json, 'latin1'), 'notUtf8'],
  ['other JSON', '{"jokes":[]}', 'notSnapshot'],
  ['a truncated file', json.slice(0, 500), 'truncatedSnapshot'],
  ['an item without its joke', JSON.stringify({ ...snapshot, jokes: [] }), 'invalidSnapshot'],
  ['a newer version with another structure', '{"schemaVersion":2,"records":{}}', 'newerSchema'],
])('refuses %s', async (_name, content, reason) => {
  await expect(readSnapshotFile(buildSnapshotDocument(content))).rejects.toMatchObject({ reason });
});

it('refuses a file over 128 MB without reading it', async () => {
  const document = { name: 'video.mov', sizeBytes: 128 * 1024 * 1024 + 1, readBytes: jest.fn() };

  await expect(readSnapshotFile(document)).rejects.toMatchObject({ reason: 'fileTooLarge' });

  expect(document.readBytes).not.toHaveBeenCalled();
});
