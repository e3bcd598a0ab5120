import { buildJokeInput } from '@test/builders';
import { readSnapshotFixture } from '@test/snapshot-fixture';
import { createTestDatabase } from '@test/test-database';

import { createJoke } from '@/data/jokes/joke-repository';

import { replaceRecords } from './replace-records';
import { readSnapshotJson } from './snapshot-queries';

const { schemaVersion, exportedAt, deviceId, baseRevisions } = readSnapshotFixture();
const header = { schemaVersion, exportedAt, deviceId, baseRevisions };

it('serializes every field of a Snapshot', async () => {
  const database = await createTestDatabase();
  replaceRecords(database, readSnapshotFixture());

  expect(JSON.parse(readSnapshotJson(database, header))).toEqual(readSnapshotFixture());
});

it('serializes an empty library', async () => {
  const json = readSnapshotJson(await createTestDatabase(), header);

  expect(JSON.parse(json)).toEqual({ ...header, jokes: [], setLists: [], items: [], shows: [], performedJokes: [] });
});

it.each(['🎤 Café', '"quoted" \\', 'tab\tand\r\nbreak', 'NUL\0byte', '007', 'null', '["a"]'])(
  'serializes %j as text',
  async (text) => {
    const database = await createTestDatabase();
    const input = buildJokeInput({ title: text, notes: text, topics: ['Zoo', text] });
    createJoke(database, input);

    expect(JSON.parse(readSnapshotJson(database, header)).jokes).toMatchObject([input]);
  },
);
