import { formatLocation, suggestVenues } from './venue';

const CELLAR = { venueName: 'Laugh Cellar', city: 'Red Deer', state: 'AB' };
const CAFE = { venueName: 'Café Rire', city: 'Montréal', state: 'QC' };

it.each([
  ['Red Deer', 'AB', 'Red Deer, AB'],
  ['Red Deer', '', 'Red Deer'],
  ['', 'AB', 'AB'],
  ['', '', ''],
])('formats city "%s" with state "%s" as "%s"', (city, state, expected) => {
  expect(formatLocation({ city, state })).toBe(expected);
});

it.each([
  ['', [CELLAR, CAFE]],
  ['cell', [CELLAR]],
  ['CAFE ', [CAFE]],
  ['Laugh Cellar', [CELLAR]],
  ['Attic', []],
])('suggests the venues that contain "%s"', (venueName, expected) => {
  expect(suggestVenues([CELLAR, CAFE], { venueName, city: '' })).toEqual(expected);
});

it('suggests nothing once a known venue is entered with its city', () => {
  expect(suggestVenues([CELLAR, CAFE], CELLAR)).toEqual([]);
});

it('suggests at most eight venues', () => {
  const venues = Array.from({ length: 9 }, (_, index) => ({ ...CELLAR, venueName: `Club ${index}` }));

  expect(suggestVenues(venues, { venueName: 'club', city: '' })).toHaveLength(8);
});
