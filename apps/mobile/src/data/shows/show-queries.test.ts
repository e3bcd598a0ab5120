import { buildShowInput, createShowWithJokes, FUTURE_TIMESTAMP } from '@test/show-builders';
import { createTestDatabase } from '@test/test-database';

import { deleteSetList } from '@/data/set-lists/set-list-repository';

import { listShows, listVenues } from './show-queries';
import { createShow, deleteShow } from './show-repository';

describe('listShows', () => {
  it('lists the newest show first', async () => {
    const database = await createTestDatabase();
    createShow(database, buildShowInput({ venueName: 'B', performedAt: '2025-02-01T20:00:00Z' }));
    createShow(database, buildShowInput({ venueName: 'C', performedAt: '2025-02-01T19:00:00-07:00' }));
    createShow(database, buildShowInput({ venueName: 'A', performedAt: '2025-01-01T20:00:00Z' }));

    expect(listShows(database).map((show) => show.venueName)).toEqual(['C', 'B', 'A']);
  });

  it.each([
    [1, ['C', 'B']],
    [4, ['C', 'B', 'A']],
  ])('extends a row limit of %i to whole months', async (rowLimit, expected) => {
    const database = await createTestDatabase();
    createShow(database, buildShowInput({ venueName: 'A', performedAt: '2025-01-15T20:00:00Z' }));
    createShow(database, buildShowInput({ venueName: 'B', performedAt: '2025-02-10T20:00:00Z' }));
    createShow(database, buildShowInput({ venueName: 'C', performedAt: '2025-02-20T20:00:00Z' }));

    expect(listShows(database, '', rowLimit).map((show) => show.venueName)).toEqual(expected);
  });

  it.each([
    ['cafe', ['Café Rire']],
    ['MONTREAL', ['Café Rire']],
    ["mo's", ['Mo’s 100%']],
    ['%', ['Mo’s 100%']],
    ['_', []],
    ['rire, montréal ', ['Café Rire']],
    ['rire deer', []],
  ])('matches "%s" to %j', async (searchText, expected) => {
    const database = await createTestDatabase();
    createShow(database, buildShowInput({ venueName: 'Café Rire', city: 'Montréal' }));
    createShow(database, buildShowInput({ venueName: 'Mo’s 100%', city: 'Red Deer' }));

    expect(listShows(database, searchText).map((show) => show.venueName)).toEqual(expected);
  });

  it('keeps the link of a show whose set list is deleted', async () => {
    const database = await createTestDatabase();
    const { setList } = createShowWithJokes(database, ['A']);

    deleteSetList(database, setList.id);

    expect(listShows(database)).toMatchObject([{ setListId: setList.id, setListName: null }]);
  });
});

describe('listVenues', () => {
  it('lists a venue once, as its latest show spells it', async () => {
    const database = await createTestDatabase();
    createShow(database, buildShowInput({ venueName: 'laugh cellar ', performedAt: '2025-01-01T20:00:00Z' }));
    createShow(database, buildShowInput({ venueName: 'Laugh Cellar', performedAt: '2025-03-01T20:00:00Z' }));
    createShow(database, buildShowInput({ venueName: 'LAUGH CELLAR', performedAt: '2025-02-01T20:00:00Z' }));

    expect(listVenues(database)).toEqual([{ venueName: 'Laugh Cellar', city: 'Red Deer', state: 'AB' }]);
  });

  it('lists one name in two cities as two venues, most recent first', async () => {
    const database = await createTestDatabase();
    createShow(database, buildShowInput({ city: 'Calgary', performedAt: '2025-01-01T20:00:00Z' }));
    createShow(database, buildShowInput({ city: 'Red Deer', performedAt: '2025-02-01T20:00:00Z' }));

    expect(listVenues(database).map((venue) => venue.city)).toEqual(['Red Deer', 'Calgary']);
  });

  it('lists a venue with only future shows last', async () => {
    const database = await createTestDatabase();
    createShow(database, buildShowInput({ venueName: 'Future', performedAt: FUTURE_TIMESTAMP }));
    createShow(database, buildShowInput({ venueName: 'Past' }));

    expect(listVenues(database).map((venue) => venue.venueName)).toEqual(['Past', 'Future']);
  });

  it('omits the unnamed venue', async () => {
    const database = await createTestDatabase();
    createShow(database, buildShowInput({ venueName: 'Unnamed venue' }));

    expect(listVenues(database)).toEqual([]);
  });

  it('omits the venue of a deleted show', async () => {
    const database = await createTestDatabase();
    deleteShow(database, createShow(database, buildShowInput()).id);

    expect(listVenues(database)).toEqual([]);
  });
});
