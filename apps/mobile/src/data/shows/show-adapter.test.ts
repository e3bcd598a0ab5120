import { buildShowInput } from '@test/show-builders';
import { createTestDatabase } from '@test/test-database';

import { showAdapter } from './show-adapter';
import { findShow } from './show-queries';
import { createShow } from './show-repository';

const INPUT_WITHOUT_LOCATION = buildShowInput({ city: '', state: '' });

let database;
let existingShow;

beforeEach(async () => {
  database = await createTestDatabase();
  existingShow = createShow(database, buildShowInput({ city: 'Red Deer' }));
});

it('completes the location of a new show at a known venue', () => {
  const { id } = showAdapter.createRecord(database, INPUT_WITHOUT_LOCATION);

  expect(findShow(database, id).city).toBe('Red Deer');
});

it('completes the location of a show that is renamed to a known venue', () => {
  const { id } = createShow(database, { ...INPUT_WITHOUT_LOCATION, venueName: 'Unnamed venue' });

  showAdapter.updateRecord(database, id, INPUT_WITHOUT_LOCATION);

  expect(findShow(database, id).city).toBe('Red Deer');
});

it('clears the location of a show that is not renamed', () => {
  showAdapter.updateRecord(database, existingShow.id, INPUT_WITHOUT_LOCATION);

  expect(findShow(database, existingShow.id).city).toBe('');
});
