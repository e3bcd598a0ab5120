import { formatLocation, suggestVenues, resolveVenue } from './venue';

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

describe('resolveVenue', () => {
  const venues = [
    { venueName: 'Laugh Cellar', city: 'Red Deer', state: 'AB' },
    { venueName: 'The Attic', city: 'Calgary', state: 'AB' },
    { venueName: 'The Attic', city: 'Austin', state: 'TX' },
  ];

  it('completes a name that one known venue has', () => {
    const venue = resolveVenue(venues, { venueName: 'laugh cellar ', city: '', state: '' });

    expect(venue).toEqual({ venueName: 'Laugh Cellar', city: 'Red Deer', state: 'AB' });
  });

  it.each([
    ['an unknown name', { venueName: 'Laugh', city: '', state: '' }],
    ['an ambiguous name', { venueName: 'The Attic', city: '', state: '' }],
    ['a name with a city', { venueName: 'Laugh Cellar', city: 'Banff', state: '' }],
    ['a name with a state', { venueName: 'Laugh Cellar', city: '', state: 'TX' }],
  ])('does not change %s', (_description, enteredVenue) => {
    expect(resolveVenue(venues, enteredVenue)).toBe(enteredVenue);
  });
});
