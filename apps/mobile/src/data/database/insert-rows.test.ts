import { createTestDatabase } from '@test/test-database';
import times from 'lodash/times';

import { insertRows } from './insert-rows';
import { deviceState, setLists } from './tables';
import { createRecordTimestamps } from './timestamps';

function buildRow(name: string) {
  return { ...createRecordTimestamps(), id: name, name, lengthMode: 'auto' as const, sortIndex: 0 };
}

it.each(['🎤 Café', '"quoted" \\ \'text\'', 'tab\tand\r\nbreak', 'NUL\0byte', '007', 'null', '{"a": 1}'])(
  'stores the text %j unchanged',
  async (name) => {
    const database = await createTestDatabase();

    insertRows(database, setLists, [buildRow(name)]);

    expect(database.orm.select().from(setLists).get()?.name).toBe(name);
  },
);

it('stores a missing field as null', async () => {
  const database = await createTestDatabase();

  insertRows(database, setLists, [buildRow('Club set')]);

  expect(database.orm.select().from(setLists).get()?.targetLengthSec).toBeNull();
});

it('stores an array in a JSON column', async () => {
  const database = await createTestDatabase();

  insertRows(database, deviceState, [{ key: 'levels', value: [0, 0.25, 1] }]);

  expect(database.orm.select().from(deviceState).get()?.value).toEqual([0, 0.25, 1]);
});

it.each([0, 5_001])('inserts %i rows', async (rowCount) => {
  const database = await createTestDatabase();
  const rows = times(rowCount, (index) => buildRow(`Set ${index}`));

  insertRows(database, setLists, rows);

  expect(database.orm.select().from(setLists).all()).toHaveLength(rowCount);
});
