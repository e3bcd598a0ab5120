import { normalizeSearchText } from '@/lib/search-text';

import { getVenueKey, type Venue } from './venue';

/** Returns the venues whose name and city contain every word of `searchText`. */
export function searchVenues(venues: readonly Venue[], searchText: string): Venue[] {
  const searchWords = normalizeSearchText(searchText).split(/[\s,]+/);
  return venues.filter((venue) => searchWords.every((word) => getVenueKey(venue).includes(word)));
}
