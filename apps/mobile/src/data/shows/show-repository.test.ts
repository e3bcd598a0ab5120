import { buildShowInput } from '@test/show-builders';
import { createTestDatabase } from '@test/test-database';

import { findShow, findShowDetail, listShows } from './show-queries';
import { createShow, deleteShow, updateShow } from './show-repository';

it('stores a show without the outer spaces of its venue', async () => {
  const database = await createTestDatabase();

  const { id } = createShow(database, buildShowInput({ venueName: ' The Attic ', city: 'Leeds ', state: ' England' }));

  expect(findShow(database, id)).toMatchObject({ venueName: 'The Attic', city: 'Leeds', state: 'England' });
});

it.each([
  ['venueName', '   ', 'A venue is required.'],
  ['venueName', 'x'.repeat(121), '120 characters or fewer'],
  ['city', 'x'.repeat(81), '80 characters or fewer'],
  ['state', 'x'.repeat(41), '40 characters or fewer'],
])('rejects an invalid %s (case %#)', async (fieldName, value, expectedMessage) => {
  const database = await createTestDatabase();

  expect(() => createShow(database, buildShowInput({ [fieldName]: value }))).toThrow(expectedMessage);
});

it('keeps the fields that an update omits', async () => {
  const database = await createTestDatabase();
  const { id } = createShow(database, buildShowInput());
  updateShow(database, id, { durationSec: 612 });

  updateShow(database, id, { notes: 'Full room' });

  expect(findShow(database, id)).toMatchObject({ venueName: 'Laugh Cellar', durationSec: 612, notes: 'Full room' });
});

it('makes a renamed venue searchable', async () => {
  const database = await createTestDatabase();
  const { id } = createShow(database, buildShowInput());

  updateShow(database, id, { venueName: 'The Attic' });

  expect(listShows(database, 'attic')).toMatchObject([{ id }]);
});

it('rejects an update to an unknown show', async () => {
  const database = await createTestDatabase();

  expect(() => updateShow(database, 'unknown', { notes: '' })).toThrow('No show has id unknown');
});

it('omits a deleted show from the list', async () => {
  const database = await createTestDatabase();
  const { id } = createShow(database, buildShowInput());

  deleteShow(database, id);

  expect(listShows(database)).toEqual([]);
});

it('finds no detail for a deleted show', async () => {
  const database = await createTestDatabase();
  const { id } = createShow(database, buildShowInput());

  deleteShow(database, id);

  expect(findShowDetail(database, id)).toBeNull();
});
