import { searchVenues } from './venue-search';

const VENUES = [
  { venueName: 'Laugh Cellar', city: 'Red Deer', state: 'AB' },
  { venueName: 'Café Rire', city: 'Montréal', state: 'QC' },
];

it.each([
  ['', ['Laugh Cellar', 'Café Rire']],
  [' CAFE ', ['Café Rire']],
  ['montreal', ['Café Rire']],
  ['cellar, red deer', ['Laugh Cellar']],
  ['cellar montreal', []],
])('a search for "%s" finds %j', (searchText, expected) => {
  expect(searchVenues(VENUES, searchText).map((venue) => venue.venueName)).toEqual(expected);
});
